import { startTestApi } from "../test/testApi.js";
import { HOUR } from "./clock.js";

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());

test("a bearer token names its user until it expires", async () => {
  const user = await api.createUser({ role: "teacher", name: "Test Teacher", expiring: true });
  api.clock.advance(HOUR - 1);
  expect(await api.data(user, "getMe")).toEqual({ id: user.id, username: user.username, name: "Test Teacher", role: "teacher" });
  api.clock.advance(1);
  expect(await api.call(user, "getMe")).toMatchObject({ status: 401, body: { ok: false, code: "unauthorized" } });
});

test("requests that arrive together each get their own token's user", async () => {
  const users = await Promise.all(Array.from({ length: 10 }, () => api.createUser()));
  const callers = users.flatMap((user) => [user, { accessToken: `unknown-${user.id}` }, user]);
  const replies = await Promise.all(callers.map((caller) => api.call(caller, "getMe")));
  expect(replies.map(({ body }) => body.data?.id)).toEqual(callers.map(({ id }) => id));
});

test("no token, an unknown token and a refresh token are refused", async () => {
  const { refreshToken } = await api.createUser();
  for (const user of [null, { accessToken: "unknown" }, { accessToken: refreshToken }]) expect((await api.call(user, "getMe")).status).toBe(401);
});

test("an unknown route is refused as JSON, and its URL stays out of the log", async () => {
  expect(await api.http.get("/private-path?q=private")).toMatchObject({ status: 404, body: { ok: false, code: "not_found" } });
  await api.http.get("/healthz").expect(200);
  expect(api.logged.join()).toContain("GET - 404");
  expect(api.logged.join()).not.toContain("private");
});

test("a body that is broken or too large is refused with the cause", async () => {
  const { accessToken } = await api.createUser({ role: "teacher" });
  const send = async (text) => (await api.http.post("/courses").auth(accessToken, { type: "bearer" }).type("json").send(text)).body;
  expect(await send('{"title": private')).toEqual({ ok: false, code: "invalid_request", error: "The request's body is not valid JSON." });
  expect(await send(JSON.stringify({ title: "x".repeat(70_000) }))).toMatchObject({ code: "too_large" });
  expect((await api.http.get("/courses/%zz").auth(accessToken, { type: "bearer" })).status).toBe(400);
});

test("an unexpected failure is logged without the text that caused it, and the caller learns nothing of it", async () => {
  const teacher = await api.createUser({ role: "teacher" });
  await api.db.$executeRaw`ALTER TABLE "Course" ADD CONSTRAINT "broken" CHECK ("title"::int > 0) NOT VALID`;
  const { status, body } = await api.call(teacher, "createCourse", { body: { title: "private title" } });
  expect([status, body.code]).toEqual([500, "server_error"]);
  expect(api.failures[0].message).toContain("private title");
  expect(api.logged.join()).toMatch(/POST \/courses failed: \w+.* 22P02\n {4}at /);
  expect(JSON.stringify([api.logged, body])).not.toContain("private");
});
