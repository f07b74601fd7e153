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
