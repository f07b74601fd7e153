import fc from "fast-check";
import { postForm, signInClient } from "../../test/signInClient.js";
import { startTestApi } from "../../test/testApi.js";
import { createTestCourse } from "../../test/testCourse.js";
import { DAY, HOUR, MINUTE } from "../clock.js";
import { removeExpired } from "../services/accounts/expiry.js";

const LOGIN = { username: "test-student", password: "a test password" };
const REFUSED = { error: "invalid_grant", status: 400 };
let api, app;

beforeAll(async () => {
  api = await startTestApi();
  app = signInClient(api.url);
  await app.register({ ...LOGIN, name: "Test Student", code: (await createTestCourse(api, [])).joinCode });
});
afterAll(() => api.close());

describe("the code", () => {
  test.each(["emotion-learning-study://signed-in", "http://127.0.0.1:PORT/signed-in", "http://localhost:PORT/signed-in"])(
    "goes to %s",
    async (uri) => {
      const redirectUri = uri.replace("PORT", api.config.port);
      const attempt = await signInClient(api.url, { redirectUri }).begin({});
      const response = await attempt.submit(LOGIN);
      expect(response.headers.get("location").split("?")[0]).toBe(redirectUri);
      expect(response.headers.has("set-cookie")).toBe(false);
      const tokens = await attempt.finish(response);
      expect(tokens.expires_in).toBeCloseTo(3600, -2);
      expect(await app.me(tokens)).toMatchObject({ username: "test-student", name: "Test Student", role: "student" });
    },
  );

  test.each([
    { redirect_uri: "https://elsewhere.example/signed-in" },
    { redirect_uri: "emotion-learning-study://signed-in/more" },
    { client_id: "another" },
    { code_challenge: "" },
    { code_challenge_method: "plain" },
    { response_type: "token" },
    { state: "" },
  ])("is not issued for %j", async (parameters) => {
    const attempt = await app.begin(parameters);
    expect(await (await fetch(attempt.pageUrl)).text()).not.toContain("<form");
    expect(await attempt.submit(LOGIN)).toMatchObject({ status: 400, text: expect.stringContaining(`${Object.keys(parameters)[0]}:`) });
  });

  test("works once, within five minutes, and only with its verifier and address", async () => {
    const issue = async () => {
      const attempt = await app.begin({});
      const response = await attempt.submit(LOGIN);
      return (wrong) => attempt.finish(response, wrong);
    };
    const twice = await issue();
    expect((await Promise.allSettled([twice(), twice()])).map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
    await expect((await issue())({ verifier: "v".repeat(43) })).rejects.toMatchObject(REFUSED);
    await expect((await issue())({ redirectUri: `${api.url}/signed-in` })).rejects.toMatchObject({ status: 400 });
    const tooLate = await issue();
    api.clock.advance(5 * MINUTE);
    await expect(tooLate()).rejects.toMatchObject(REFUSED);
  });
});

describe("refreshing", () => {
  test("replaces an expired access token, until the sign-in has rested for 90 days", async () => {
    const first = await app.signIn(LOGIN);
    api.clock.advance(HOUR);
    expect(await app.me(first)).toBeNull();
    api.clock.advance(89 * DAY);
    await removeExpired(api.db, api.clock.now());
    const second = await app.refresh(first);
    expect(second.refresh_token).not.toBe(first.refresh_token);
    expect(await app.me(second)).not.toBeNull();
    api.clock.advance(90 * DAY);
    await expect(app.refresh(second)).rejects.toMatchObject(REFUSED);
    await removeExpired(api.db, api.clock.now());
    expect([await api.db.signIn.count(), await api.db.tokenPair.count()]).toEqual([0, 0]);
  });

  test("survives any pattern of lost replies and of requests that arrive out of order", () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.record({ attempts: fc.integer({ min: 1, max: 3 }), heard: fc.nat() }), { maxLength: 5 }), async (rounds) => {
        let tokens = await app.signIn(LOGIN);
        for (const { attempts, heard } of rounds) {
          tokens = (await Promise.all(Array.from({ length: attempts }, () => app.refresh(tokens))))[heard % attempts];
        }
        expect(await app.me(tokens)).not.toBeNull();
      }),
      { seed: 3, numRuns: 10 },
    ));

  test.each(["an older token", "the token of a lost reply"])("with %s ends that sign-in, and no other", async (which) => {
    const [first, otherDevice] = [await app.signIn(LOGIN), await app.signIn(LOGIN)];
    const lost = await app.refresh(first);
    const newest = await app.refresh(await app.refresh(first));
    await expect(app.refresh(which === "an older token" ? first : lost)).rejects.toMatchObject(REFUSED);
    expect(await app.me(newest)).toBeNull();
    await expect(app.refresh(newest)).rejects.toMatchObject(REFUSED);
    expect(await app.me(otherDevice)).not.toBeNull();
  });

  test("is not refused when the database fails", async () => {
    const tokens = await app.signIn(LOGIN);
    await api.db.$executeRaw`ALTER TABLE "TokenPair" RENAME TO "Away"`;
    const { status } = await postForm(`${api.url}/auth/refresh`, { grant_type: "refresh_token", client_id: "els-app", ...tokens });
    await api.db.$executeRaw`ALTER TABLE "Away" RENAME TO "TokenPair"`;
    expect(status).toBe(500);
    expect(await app.me(await app.refresh(tokens))).not.toBeNull();
  });
});

test.each(["refresh_token", "access_token"])("signing out with the %s revokes both, and can be repeated", async (kind) => {
  const tokens = await app.refresh(await app.signIn(LOGIN));
  await app.revoke(tokens[kind]);
  await app.revoke(tokens[kind]);
  expect(await app.me(tokens)).toBeNull();
  await expect(app.refresh(tokens)).rejects.toMatchObject(REFUSED);
});

test("malformed requests for tokens are told why", async () => {
  const form = (text) => api.http.post("/auth/token").type("form").send(text);
  expect((await api.http.post("/auth/refresh").send({ refresh_token: "x" })).body.error_description).toMatch(/urlencoded/);
  expect((await form("client_id=els-app&grant_type=refresh_token&refresh_token=a&refresh_token=b")).body.error).toBe("invalid_request");
  expect((await form(`client_id=els-app&grant_type=password&${new URLSearchParams(LOGIN)}`)).body.error).toBe("invalid_client");
  expect((await form(`code=${"x".repeat(9000)}`)).status).toBe(413);
});

test("no password, code or token is stored or logged as it is", async () => {
  const attempt = await app.begin({});
  const code = new URL((await attempt.submit(LOGIN)).headers.get("location")).searchParams.get("code");
  const tokens = await app.signIn(LOGIN);
  const tables = await Promise.all(["user", "signIn", "tokenPair", "signInCode"].map((table) => api.db[table].findMany()));
  for (const secret of [LOGIN.password, code, tokens.access_token, tokens.refresh_token])
    expect(JSON.stringify([tables, api.logged])).not.toContain(secret);
});
