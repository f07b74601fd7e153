// Opens the database of each release so far. test/releases/write.js adds one. Replies and exports may gain fields, and lose none.
import { readdirSync, readFileSync } from "node:fs";
import { embeddedFormat } from "../test/emptyDatabase.js";
import { exportedTables } from "../test/exportedTables.js";
import { signInClient } from "../test/signInClient.js";
import { startTestApi } from "../test/testApi.js";
import { INVITATION_PATH, RESET_PATH } from "./controllers/auth.js";

const RELEASES = new URL("../test/releases/", import.meta.url);

describe.each(readdirSync(RELEASES).filter((name) => /^\d/.test(name)))("the database of release %s", (release) => {
  const read = (name) => readFileSync(new URL(`${release}/${name}`, RELEASES), "utf8");
  const expected = JSON.parse(read("expected.json"));
  let api;
  beforeAll(async () => (api = await startTestApi({ now: expected.now, restore: read("database.sql") })));
  afterAll(() => api.close());

  // Before the calls, since the last of them upload.
  test("gives the researcher the same data", async () => {
    expect(await exportedTables(api.db, expected.studyId)).toMatchObject(expected.tables);
  });

  test.each(expected.calls)("answers $name's $route as before (call $#)", async ({ accessToken, route, parts, reply }) => {
    expect((await api.call({ accessToken }, route, parts)).body).toMatchObject(reply);
  });

  test("keeps passwords, sign-ins and open links", async () => {
    const { login, refreshToken, invitation, resetToken } = expected.secrets;
    const app = signInClient(api.url);
    for (const tokens of [await app.signIn(login), await app.refresh({ refresh_token: refreshToken })])
      expect(await app.me(tokens)).toMatchObject({ username: login.username });
    for (const link of [`${INVITATION_PATH}?code=${invitation}`, `${RESET_PATH}?token=${resetToken}`]) await api.http.get(link).expect(200);
  });

  // A dump hides this: PostgreSQL can't open the folder of another major version, so a PGlite that brings one needs a conversion.
  test("lies in a folder that today's embedded database can open", async () => {
    expect(await embeddedFormat()).toBe(expected.embeddedFormat);
  });
});
