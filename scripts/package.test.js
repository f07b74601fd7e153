// Installs the release in an empty folder, both ways, and uses it there. The git URL installs the last commit.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { postForm, signInClient } from "../api/test/signInClient.js";

const ROOT = new URL("..", import.meta.url);
const NAME = "emotion-learning-study";
// As in an operator's shell: without what pnpm sets for its scripts.
const fromPnpm =
  /^(npm_(config_(user_agent|verify|overrides|npm_global|_jsr)|command|execpath|lifecycle_|package_)|pnpm_|NODE_PATH|NODE_TEST|DATA_DIR|DATABASE_URL)/i;
const env = { ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !fromPnpm.test(name))), PORT: "0" };

const run = (cwd, program, ...args) => execFileSync(program, args, { cwd, env, encoding: "utf8" });
const linkIn = (output) => output.match(/http\S+/)?.[0];

/** Runs `work` with the address that the command prints, then stops it as a service manager would. */
async function whileRunning(cwd, command, work) {
  const server = spawn(join(cwd, "node_modules/.bin", NAME), [command], { cwd, env, stdio: ["ignore", "pipe", "inherit"] });
  const exited = once(server, "exit");
  const started = new Promise((resolve) => server.stdout.on("data", (text) => linkIn(String(text)) && resolve(linkIn(String(text)))));
  try {
    await work(await Promise.race([started, exited.then(() => assert.fail(`${command} did not start`))]));
  } finally {
    server.kill();
  }
  assert.deepEqual(await exited, [0, null]);
}

async function getText(url) {
  const response = await fetch(url);
  assert.equal(response.status, 200, url);
  return response.text();
}

async function installAndUse(t, source) {
  const cwd = mkdtempSync(join(tmpdir(), "els-install-"));
  t.after(() => rmSync(cwd, { recursive: true }));
  run(cwd, "npm", "install", "--prefix", cwd, "--no-audit", "--no-fund", source);
  const npx = (...args) => run(cwd, "npx", "--no", "--", NAME, ...args);
  assert.match(npx("--help"), /demo[^]*serve[^]*invite-teacher[^]*reset-password/);

  await whileRunning(cwd, "demo", async (url) => {
    const html = await getText(url);
    assert.match(html, /els-demo/);
    const bundle = await getText(url + html.match(/<script src="([^"]+)"/)[1]);
    const assets = [...bundle.matchAll(/"(\/assets\/[^"]+\.(?:ttf|wasm|png))"/g)].map(([, path]) => path);
    assert.ok(assets.length > 0);
    for (const path of [...assets, "/auth/assets/page.css", "/auth/assets/fonts/source-sans-3-latin-400-normal.woff2"]) await getText(url + path);

    const { access_token: token } = await signInClient(url).signIn({ demoAccount: "demo-teacher" });
    assert.match(await (await fetch(`${url}/courses`, { headers: { authorization: `Bearer ${token}` } })).text(), /"role":"teacher"/);
  });

  await whileRunning(cwd, "serve", async (url) => {
    assert.doesNotMatch(await getText(url), /els-demo/);
    const account = { name: "Test Teacher", username: "test-teacher", password: "a test password" };
    await postForm(linkIn(npx("invite-teacher")), account);
    const app = signInClient(url);
    assert.equal((await app.me(await app.signIn(account))).role, "teacher");
  });
  assert.match(npx("reset-password", "test-teacher"), /\/auth\/reset\?token=/);
}

test("the tarball installs and runs", (t) => installAndUse(t, run(fileURLToPath(ROOT), "pnpm", "package").match(/^Wrote (.+)$/m)[1]));

test("the git URL installs and runs", (t) =>
  installAndUse(t, `git+${ROOT.href.replace(/\/$/, "")}#${run(fileURLToPath(ROOT), "git", "rev-parse", "HEAD").trim()}`));
