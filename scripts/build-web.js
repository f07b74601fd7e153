// Exports the app's web build to build/web, unless that already holds these sources.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { APP_FOLDER, EXPO_CLI, EXPO_ENV } from "./expo.js";

const root = fileURLToPath(new URL("..", import.meta.url));
const output = join(root, "build/web");
const stamp = join(root, "build/web.sha256");

function addTo(hash, path) {
  if (!statSync(join(root, path)).isDirectory()) return hash.update(path).update(readFileSync(join(root, path)));
  const names = readdirSync(join(root, path)).filter((name) => !/^(\.|node_modules$|android$|ios$)|\.test\.js$/.test(name));
  return names.reduce((sum, name) => addTo(sum, join(path, name)), hash);
}

const sources = ["app", "core/src", "pnpm-lock.yaml"].reduce(addTo, createHash("sha256")).digest("hex");
const upToDate = existsSync(join(output, "index.html")) && existsSync(stamp) && readFileSync(stamp, "utf8") === sources;

if (!upToDate) {
  console.log("Building the web app. The first build takes a minute or two.");
  const { status } = spawnSync(process.execPath, [EXPO_CLI, "export", "--platform", "web", "--output-dir", output], {
    cwd: APP_FOLDER,
    env: { ...EXPO_ENV, BUILD_FOR_WEB: "1" },
    stdio: "inherit",
  });
  if (status !== 0) process.exit(1);
  writeFileSync(stamp, sources);
}
