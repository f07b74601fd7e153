// npm runs this in its clone when it installs from a git URL, and then packs what is staged. pnpm runs it after every install.
import { execSync } from "node:child_process";
import { existsSync } from "node:fs";

const byNpm = process.env.npm_config_user_agent?.startsWith("npm/");

// npm comes here twice for one clone.
if (byNpm && !existsSync("build/release")) {
  execSync("npx --yes pnpm@10 install --frozen-lockfile --ignore-scripts", {
    stdio: "inherit",
    env: { ...process.env, CI: "true", NODE_ENV: "development" },
  });
  await import("./stage-release.js");
}
