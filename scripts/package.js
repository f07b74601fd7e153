// Writes the release's tarball to dist/.
import { execSync } from "node:child_process";
import "./stage-release.js";

const { filename } = JSON.parse(execSync("pnpm pack --pack-destination dist --json", { maxBuffer: Infinity }));
console.log(`Wrote ${filename}`);
