import { once } from "node:events";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { coursePoster } from "../test/postingLoad.js";
import { runCli, startServerProcess } from "../test/serverProcess.cjs";
import { postForm, signInClient } from "../test/signInClient.js";

const linkIn = (output) => output.match(/http\S+/)[0];
const refusal = (text) => ({ code: 1, stderr: expect.stringContaining(text) });
let server, scratch;

beforeAll(async () => {
  server = await startServerProcess();
  scratch = mkdtempSync(join(tmpdir(), "els-cli-"));
});
afterAll(async () => {
  await server.stop();
  rmSync(scratch, { recursive: true });
});

test("a second server on the same folder is refused, and the first goes on", async () => {
  const course = await coursePoster(server);
  expect(await runCli(["serve"], { DATA_DIR: server.dataDir, PORT: "0" })).toMatchObject(refusal("Another server is using"));
  await course.post(server);
  expect(await course.missingFrom(server)).toEqual([]);
  expect(await server.operator("find-user", course.teacher.username)).toContain("teacher");
});

test("after kill -9 under load it starts again, with every acknowledged item", async () => {
  const course = await coursePoster(server);
  const load = course.startLoad([server]);
  for (let kills = 0; kills < 3; kills++) {
    await load.untilMore(15);
    await server.restart();
  }
  await load.stop();
  expect(await course.missingFrom(server)).toEqual([]);
});

test("when the disk fails it acknowledges nothing, says so and exits, and starts again with what it had", async () => {
  const course = await coursePoster(server);
  await course.post(server);
  await server.breakDisk();
  await expect(course.post(server)).rejects.toThrow("fetch failed");
  await server.restart();
  expect(server.output()).toContain("Check that its disk works");
  expect(await course.missingFrom(server)).toEqual([]);
});

test("shutting down finishes an open request and takes no new one", async () => {
  const teacher = await server.createUser({ role: "teacher" });
  const headers = { authorization: `Bearer ${teacher.accessToken}`, "content-type": "application/json", expect: "100-continue" };
  const open = request(`${server.url}/courses`, { method: "POST", headers });
  await once(open, "continue");

  const exited = server.shutDown();
  while (await fetch(`${server.url}/healthz`).catch(() => false));
  const [response] = await once(open.end(JSON.stringify({ title: "Sent during shutdown" })), "response");
  expect(await json(response)).toMatchObject({ ok: true });
  await exited;
  await server.start();
  expect(await server.sql(`SELECT 1 FROM "Course" WHERE "title" = 'Sent during shutdown'`)).toHaveLength(1);
});

test("the operator's commands work while the server runs, and after it was killed", async () => {
  const account = { name: "Test Teacher", username: "test-invited", password: "a test password" };
  expect((await postForm(linkIn(await server.operator("invite-teacher")), account)).status).toBe(200);
  await expect(server.operator("reset-password", "test-unknown")).rejects.toThrow('No account has the username "test-unknown"');

  await server.kill();
  const link = linkIn(await server.operator("reset-password", "Test-Invited"));
  await server.start();
  await postForm(link, { password: "a new test password" });
  const app = signInClient(server.url);
  expect(await app.me(await app.signIn({ ...account, password: "a new test password" }))).toMatchObject({ role: "teacher" });
});

test("the operator's channel needs the key in the data folder", async () => {
  const file = join(server.dataDir, "operator.json");
  const { port } = JSON.parse(readFileSync(file, "utf8"));
  expect((await fetch(`http://127.0.0.1:${port}`, { method: "POST", body: '{"usage":"invite-teacher"}' })).status).toBe(403);
  expect(statSync(file).mode & 0o077).toBe(0);
});

test("a backup made under load restores everything that was acknowledged before it", async () => {
  const [course, other] = [await coursePoster(server), await coursePoster(server)];
  await course.post(server);
  const load = other.startLoad([server]);
  const backup = join(scratch, "backups/monday");
  await server.operator("backup", backup);
  await load.untilMore(5);
  await load.stop();
  expect(statSync(backup).mode & 0o077).toBe(0);
  await expect(server.operator("backup", backup)).rejects.toThrow("exists already");
  await expect(server.operator("backup", join(server.dataDir, "inside"))).rejects.toThrow("outside");
  await expect(server.operator("backup", join(backup, "postgres/PG_VERSION/below"))).rejects.toThrow(/^Cannot write to/);

  await server.kill();
  rmSync(server.dataDir, { recursive: true });
  cpSync(backup, server.dataDir, { recursive: true });
  await server.start();
  expect(await course.missingFrom(server)).toEqual([]);
  expect(await other.missingFrom(server)).not.toEqual([]);
  await course.post(server);
});

test("a mistyped folder is not backed up as an empty one", async () => {
  const DATA_DIR = join(scratch, "mistyped");
  expect(await runCli(["backup", join(scratch, "empty")], { DATA_DIR })).toMatchObject(refusal("There is no database"));
  expect(existsSync(DATA_DIR)).toBe(false);
});

test("the demo signs in by one tap, keeps its data over a restart, and `serve` refuses that data", async () => {
  const demo = await startServerProcess({ demo: true });
  try {
    const app = signInClient(demo.url);
    const tokens = await app.signIn({ demoAccount: "demo-student-8" });
    const count = () => demo.sql(`SELECT (SELECT count(*) FROM "User")::int AS users, (SELECT count(*) FROM "Item")::int AS items`);
    const before = await count();
    await demo.restart();
    expect(await app.me(tokens)).toMatchObject({ name: "Demo Student 8" });
    expect(await count()).toEqual(before);
    await demo.shutDown();
    expect(await runCli(["serve"], { DATA_DIR: demo.dataDir, PORT: "0" })).toMatchObject(refusal("belongs to the demo"));
  } finally {
    await demo.stop();
  }
  expect(await server.sql(`SELECT 1 FROM "User" WHERE "username" LIKE 'demo%'`)).toEqual([]);
});
