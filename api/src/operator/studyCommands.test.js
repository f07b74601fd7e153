import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { signInClient } from "../../test/signInClient.js";
import { startTestApi } from "../../test/testApi.js";
import { createTestStudy } from "../../test/testStudy.js";
import { COMMANDS, runCommand } from "./commands.js";

let api, cwd;
beforeAll(async () => {
  api = await startTestApi();
  cwd = mkdtempSync(join(tmpdir(), "els-operator-"));
});
afterAll(async () => {
  await api.close();
  rmSync(cwd, { recursive: true });
});

function operator(name, ...args) {
  const { usage } = COMMANDS.find((command) => command.usage.split(" ")[0] === name);
  return runCommand({ usage, args, cwd }, { ...api, database: { db: api.db } });
}
const codeIn = (output) => output.split("\n").at(-1);

let accounts = 0;
const register = (code) =>
  signInClient(api.url).register({ code, name: "Test Student", username: `test-${accounts++}`, password: "a test password" });
const refusalToJoin = async (code) => (await api.call(await api.createUser(), "joinStudy", { body: { code } })).body.code;

test("list-studies shows each study's code, state and counts", async () => {
  expect(await operator("list-studies")).toMatch(/no study yet/);
  const closed = codeIn(await operator("create-study", " Pilot "));
  await operator("close-study-code", closed);
  api.clock.advance(1);
  const study = await createTestStudy(api);
  const [participant] = [await study.enrol(), await study.enrol()];
  await participant.addSession();
  for (let count = 0; count < 3; count++) await participant.addMood();

  expect((await operator("list-studies")).split("\n")).toEqual([
    `${closed}\tclosed\tPilot\tparticipants: 0, sessions: 0, mood entries: 0`,
    `${study.code.slice(0, 5)}-${study.code.slice(5)}\topen\tTest study\tparticipants: 2, sessions: 1, mood entries: 3`,
  ]);
});

test("a closed code admits no one, while its participants go on syncing and the study can be exported", async () => {
  const study = await createTestStudy(api);
  const participant = await study.enrol();
  await register(study.code);
  await operator("close-study-code", study.code.toLowerCase());

  await expect(register(study.code)).rejects.toThrow("400");
  expect(await refusalToJoin(study.code)).toBe("study_code_unknown");
  await participant.addMood();
  expect(await operator("export-study", study.code, "closed")).toContain("mood.csv\trows: 1");
});

test("a renewed code replaces the old one, and those who came in by the old one don't learn it", async () => {
  const study = await createTestStudy(api);
  const { user } = await study.enrol();
  const before = await api.data(user, "getParticipation");
  await operator("close-study-code", study.code);
  const code = codeIn(await operator("renew-study-code", study.code));

  await expect(register(study.code)).rejects.toThrow("400");
  expect(await refusalToJoin(study.code)).toBe("study_code_unknown");
  expect(await api.data(user, "getParticipation")).toEqual(before);
  const { access_token: accessToken } = await register(code);
  expect((await api.data({ accessToken }, "getParticipation")).participant).toMatchObject({ studyTitle: "Test study", studyCode: code });
});

test("mistakes are named, and leave no folder behind", async () => {
  const code = codeIn(await operator("create-study", "Mistakes"));
  await operator("export-study", code, "taken");
  const before = readdirSync(cwd);
  await expect(operator("create-study", " ")).rejects.toThrow("Give the study a title");
  for (const name of ["close-study-code", "renew-study-code", "export-study"])
    await expect(operator(name, "WRONG", "new")).rejects.toThrow("No study");
  await expect(operator("export-study", code, "taken")).rejects.toThrow("exists already");
  await expect(operator("export-study", code, "taken/mood.csv/new")).rejects.toThrow("Cannot write");
  expect(readdirSync(cwd)).toEqual(before);
});
