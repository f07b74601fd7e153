import { postForm, signInClient } from "../../test/signInClient.js";
import { startTestApi } from "../../test/testApi.js";
import { createTestCourse } from "../../test/testCourse.js";
import { DAY } from "../clock.js";
import { TEXTS } from "../pages/texts.js";
import { inviteTeacher } from "../services/accounts/invitations.js";
import { issueReset } from "../services/accounts/resetLinks.js";

let api, app, course;
let count = 0;
const newAccount = (fields) => ({ code: course.joinCode, name: "Test Student", username: `test-${count++}`, password: "a test password", ...fields });
const tryToRegister = async (form) => (await app.begin({ prompt: "create" })).submit(form);
const showing = (key) => ({ status: 400, text: expect.stringContaining(TEXTS.en[key].replaceAll("'", "&#39;")) });

beforeAll(async () => {
  api = await startTestApi();
  app = signInClient(api.url);
  course = await createTestCourse(api, []);
});
afterAll(() => api.close());

describe("registering", () => {
  test("with a join code, however typed, makes a student of that course", async () => {
    const code = ` ${course.joinCode.toLowerCase().replace("-", "").replace(/(..)/g, "$1 – ")}`;
    const tokens = await app.register(newAccount({ code, name: "  Test   Student ", role: "teacher" }));
    expect(await app.me(tokens)).toMatchObject({ name: "Test Student", role: "student" });
    expect(await api.data({ accessToken: tokens.access_token }, "getCourse", { params: { courseId: course.id } })).toMatchObject({ role: "student" });
  });

  test("ignores a username's case, and how a keyboard composes umlauts", async () => {
    await app.register(newAccount({ username: "Test-Prüfung", password: "große Prüfung".normalize("NFD") }));
    expect(await app.me(await app.signIn({ username: " TEST-PRÜFUNG ".normalize("NFD"), password: "große Prüfung" }))).not.toBeNull();
    expect(await tryToRegister(newAccount({ username: "test-prüfung" }))).toMatchObject(showing("usernameTaken"));
  });

  test.each([
    [{ code: "" }, "codeMissing"],
    [{ code: "ZZZZ-ZZZZ" }, "codeUnknown"],
    [{ code: "\0" }, "codeUnknown"],
    [{ name: " " }, "nameInvalid"],
    [{ name: "Test\0" }, "nameInvalid"],
    [{ name: "x".repeat(81) }, "nameInvalid"],
    [{ username: "two words" }, "usernameInvalid"],
    [{ password: "too short" }, "passwordShort"],
    [{ password: "ü".repeat(37) }, "passwordLong"],
    [{ username: "test-same-twice", password: "Test-same-twice" }, "passwordIsUsername"],
  ])("with %j says %s and makes no account", async (fields, problem) => {
    const before = await api.db.user.count();
    expect(await tryToRegister(newAccount(fields))).toMatchObject(showing(problem));
    expect(await api.db.user.count()).toBe(before);
  });

  test("keeps what was typed as text, except the password", async () => {
    const { text } = await tryToRegister(newAccount({ code: "wrong", name: '"><b>Test' }));
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;Test"');
    expect(text).not.toContain("a test password");
  });
});

describe("an invitation", () => {
  const linkOf = (code) => `${api.url}/auth/invitation?code=${code}`;

  test("makes one teacher, even when two use it at once", async () => {
    const code = await inviteTeacher(api.db, api.clock.now());
    const forms = [newAccount({ code }), newAccount({ code })];
    const statuses = (await Promise.all(forms.map(tryToRegister))).map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([303, 400]);
    expect(await app.me(await app.signIn(forms[statuses.indexOf(303)]))).toMatchObject({ role: "teacher" });
    await expect(app.signIn(forms[statuses.indexOf(400)])).rejects.toThrow("400");
  });

  test("works as a link, and is not used up by a visit or a refused form", async () => {
    const link = linkOf(await inviteTeacher(api.db, api.clock.now()));
    const form = newAccount();
    expect((await fetch(link)).status).toBe(200);
    expect(await postForm(link, { ...form, username: course.teacher.username })).toMatchObject(showing("usernameTaken"));
    expect((await postForm(link, form)).text).toContain(TEXTS.en.registered);
    expect(await app.me(await app.signIn(form))).toMatchObject({ role: "teacher" });
    expect((await fetch(link)).status).toBe(404);
  });

  test("tells the slower of two who post its link that it is used", async () => {
    const link = linkOf(await inviteTeacher(api.db, api.clock.now()));
    const pages = await Promise.all([postForm(link, newAccount()), postForm(link, newAccount())]);
    expect(pages.map(({ text }) => text.includes(TEXTS.en.linkUsed)).sort()).toEqual([false, true]);
  });

  test("expires", async () => {
    const code = await inviteTeacher(api.db, api.clock.now());
    api.clock.advance(14 * DAY);
    expect(await tryToRegister(newAccount({ code }))).toMatchObject(showing("codeUnknown"));
  });
});

describe("a reset link", () => {
  const linkFor = async ({ id }) => `${api.url}/auth/reset?token=${await issueReset(api.db, { userId: id, now: api.clock.now() })}`;

  test("sets the password once, signs every device out, and lifts the limit on guesses", async () => {
    const account = newAccount();
    const tokens = await app.register(account);
    const attempt = await app.begin({});
    for (let guess = 0; guess < 8; guess++) await attempt.submit({ ...account, password: "forgotten" });
    expect((await attempt.submit(account)).status).toBe(429);

    const link = await linkFor(await app.me(tokens));
    expect(await postForm(link, { password: "short" })).toMatchObject(showing("passwordShort"));
    expect((await postForm(link, { password: "a new test password" })).status).toBe(200);
    expect((await postForm(link, { password: "a third test password" })).status).toBe(404);
    expect(await app.me(tokens)).toBeNull();
    expect(await attempt.submit(account)).toMatchObject(showing("wrongPassword"));
    expect((await attempt.submit({ ...account, password: "a new test password" })).status).toBe(303);
  });

  test("takes no password that registering would refuse", async () => {
    const user = await api.createUser();
    expect(await postForm(await linkFor(user), { username: "test-other", password: user.username })).toMatchObject(showing("passwordIsUsername"));
  });

  test("ends with a newer one, or after a day", async () => {
    const user = await api.createUser();
    const [older, newer] = [await linkFor(user), await linkFor(user)];
    expect([(await fetch(older)).status, (await fetch(newer)).status]).toEqual([404, 200]);
    api.clock.advance(DAY);
    expect((await fetch(newer)).status).toBe(404);
  });
});

test("the language is the app's, else the browser's", async () => {
  const languageOf = async (parameters, browser) => {
    const response = await fetch((await app.begin(parameters)).pageUrl, { headers: { "accept-language": browser } });
    return (await response.text()).match(/<html lang="(\w+)"/)[1];
  };
  expect(await languageOf({ ui_locales: "fr de-AT en" }, "en")).toBe("de");
  expect(await languageOf({}, "de-DE,en;q=0.5")).toBe("de");
  expect(await languageOf({ ui_locales: "fr" }, "fr")).toBe("en");
  expect(Object.keys(TEXTS.de)).toEqual(Object.keys(TEXTS.en));
});

test("outside the demo, no one gets in without a password", async () => {
  await api.createUser({ username: "demo-teacher", role: "teacher" });
  const attempt = await app.begin({});
  expect(await (await fetch(attempt.pageUrl)).text()).not.toMatch(/demo/i);
  expect((await attempt.submit({ demoAccount: "demo-teacher" })).status).toBe(400);
  expect(await attempt.submit({ username: "demo-teacher", password: "anything" })).toMatchObject(showing("wrongPassword"));
});

test("without TRUST_PROXY, a guesser can't claim another address", async () => {
  const attempt = await app.begin({});
  const statuses = [];
  for (let n = 0; n < 9; n++) statuses.push((await attempt.submit({ username: "test-nobody", password: "a guess" }, `198.51.100.${n}`)).status);
  expect(statuses).toEqual([...Array(8).fill(400), 429]);
});
