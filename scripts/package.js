// Writes the release's tarball to dist/.
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import "./stage-release.js";

const { name, version } = JSON.parse(readFileSync("package.json"));
execSync("pnpm pack --pack-destination dist", { stdio: ["ignore", "ignore", "inherit"] });
console.log(`Wrote ${resolve("dist", `${name}-${version}.tgz`)}`);
