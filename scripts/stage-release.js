// Puts what a release ships into build/release: the server, the web build, and the libraries exactly as they are installed here.
// So installing it needs no registry and no install script, and runs the very versions that were tested.
import { cpSync, existsSync, readFileSync, realpathSync, rmSync } from "node:fs";
import { basename, dirname, join, relative } from "node:path";
import { fileURLToPath } from "node:url";
import { generatedClientFolder } from "../api/src/database/generateClient.js";
import "./build-web.js";

const root = realpathSync(fileURLToPath(new URL("..", import.meta.url)));
const release = join(root, "build/release");

const NOT_RUN = /^node_modules$|\.(test\.js|d\.[cm]?ts|map)$/;
const copy = (from, to) => cpSync(from, to, { recursive: true, filter: (path) => path === from || !NOT_RUN.test(basename(path)) });

/** Where Node would find the package `name` from `folder`. */
function lookUp(name, folder, exists) {
  const candidate = join(folder, "node_modules", name);
  if (exists(candidate)) return candidate;
  return dirname(folder) === folder ? null : lookUp(name, dirname(folder), exists);
}

/** Lays pnpm's linked packages out as plain folders, which is all that a tarball can hold. A second version is nested. */
function copyDependencies(source, target) {
  // A Map's loop also visits what is added during it.
  const placed = new Map([[target, source]]);
  for (const [to, from] of placed) {
    for (const name of Object.keys(JSON.parse(readFileSync(join(from, "package.json"))).dependencies ?? {})) {
      const wanted = realpathSync(lookUp(name, from, existsSync));
      const visible = lookUp(name, to, (path) => placed.has(path));
      if (placed.get(visible) === wanted) continue;
      const place = join(visible ? to : target, "node_modules", name);
      placed.set(place, wanted);
      copy(wanted, place);
    }
  }
}

rmSync(release, { recursive: true, force: true });
for (const part of ["api/package.json", "api/src", "api/prisma", relative(root, generatedClientFolder())])
  copy(join(root, part), join(release, part));
cpSync(join(root, "build/web"), join(release, "build/web"), { recursive: true });
copyDependencies(join(root, "api"), join(release, "api"));
