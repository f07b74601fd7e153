import { signInClient } from "../../../test/signInClient.js";
import { startTestApi } from "../../../test/testApi.js";
import { createTestCourse } from "../../../test/testCourse.js";
import { DAY, MINUTE } from "../../clock.js";
import { limitGuesses } from "./guessLimit.js";
import { guessCode, guessPassword, PAUSE_MS } from "./guessPolicy.js";

const HALL = "192.0.2.1";
let api, app, course;
const account = (username, fields) => ({ code: course.joinCode, name: "Test Student", username, password: "a test password", ...fields });
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const tally = (responses) => responses.reduce((sums, { status }) => ({ ...sums, [status]: (sums[status] ?? 0) + 1 }), {});

beforeAll(async () => {
  api = await startTestApi({ trustProxy: ["loopback"] });
  app = signInClient(api.url);
  course = await createTestCourse(api, []);
});
beforeEach(() => {
  api.clock.advance(DAY);
  api.clock.slept.length = 0;
});
afterAll(() => api.close());

test("students register and sign in from an address where someone is guessing", async () => {
  await app.register(account("test-victim"), HALL);
  const [signIn, register] = [await app.begin({}), await app.begin({ prompt: "create" })];
  expect(tally(await times(12, (n) => signIn.submit(account("test-victim", { password: `guess ${n}` }), HALL)))).toEqual({ 400: 8, 429: 4 });
  expect(tally(await times(12, (n) => register.submit(account("test-guesser", { code: `GUESS${n}` }), HALL)))).toEqual({ 400: 10, 429: 2 });
  await times(5, (n) => register.submit(account(`test-guesser-${n}`, { code: `GUESS${n}` }), HALL));

  await times(3, (n) => app.register(account(`test-student-${n}`), HALL));
  const users = await times(3, async (n) => app.me(await app.signIn(account(`test-student-${n}`), HALL)));
  expect(new Set(users.map(({ id }) => id)).size).toBe(3);
  expect(await api.db.membership.count({ where: { courseId: course.id, role: "student" } })).toBe(4);
});

test("the limits let 300 students through at once from that address", async () => {
  const studentAt = (n) => ({ address: HALL, username: `test-hall-${n}`, passwordHash: "hash" });
  await times(25, (n) => guessCode(api, studentAt(n), () => null));
  const guesses = await times(300, (n) => (n % 2 ? guessCode : guessPassword)(api, studentAt(n), () => "right"));
  expect(guesses).toEqual(Array(300).fill("right"));
});

test("guessing codes under ever new names makes every answer to that address wait, right or wrong", async () => {
  const register = await app.begin({ prompt: "create" });
  for (let n = 0; n < 25; n++) await register.submit(account(`test-name-${n}`, { code: `GUESS${n}` }), `2001:db8::${n + 1}`);
  await app.register(account("test-neighbour"), "2001:db8::ffff");
  await app.register(account("test-elsewhere"), "2001:db8:1::1");
  expect(api.clock.slept).toEqual(Array(6).fill(PAUSE_MS));
});

test("a password's guesser waits, while its owner gets in from elsewhere", async () => {
  const owner = account("test-owner");
  await app.register(owner);
  const signIn = await app.begin({});
  await times(10, () => signIn.submit({ ...owner, password: "a guess" }, HALL));

  const refusal = await signIn.submit(owner, HALL);
  expect([refusal.status, refusal.headers.get("retry-after")]).toEqual([429, "300"]);
  expect(refusal.text).toContain("try again in 5 minutes");
  expect((await signIn.submit(owner, "192.0.2.2")).status).toBe(303);
  api.clock.advance(5 * MINUTE);
  expect((await signIn.submit(owner, HALL)).status).toBe(303);
});

test("guessing one password from many addresses is limited too, whether or not the account exists", async () => {
  const signIn = await app.begin({});
  expect(tally(await times(42, (n) => signIn.submit(account("test-nobody"), `198.51.100.${n}`)))).toEqual({ 400: 40, 429: 2 });
});

test("right guesses and failures of our own cost nothing", async () => {
  const guess = (work) => limitGuesses(api.db, { now: api.clock.now(), limits: [{ key: ["test"], burst: 1, refillMs: MINUTE }] }, work);
  expect(await guess(() => "right")).toBe("right");
  await expect(guess(() => Promise.reject(new Error("broken")))).rejects.toThrow("broken");
  expect(await guess(() => null)).toBeNull();
  await expect(guess(() => "right")).rejects.toMatchObject({ code: "rate_limited", retryAfterSeconds: 60 });
});
