// The /auth half of the route × role table. These routes go by the secret in the request, whoever's bearer token comes with it.
import { CLIENT_ID, OAUTH_PATHS, PHONE_REDIRECT_URI } from "@els/core/api/oauth";
import { signInClient } from "../test/signInClient.js";
import { startTestApi } from "../test/testApi.js";
import { createTestCourse } from "../test/testCourse.js";
import { authRouter, INVITATION_PATH, RESET_PATH } from "./controllers/auth.js";
import { inviteTeacher } from "./services/accounts/invitations.js";
import { issueReset } from "./services/accounts/resetLinks.js";

const PASSWORD = "a test password";
const REFUSED = { status: 400, gains: null };
const NO_SUCH_LINK = { status: 404, gains: null };
const FORM = { status: 200, gains: null };

let api, app, course;
beforeAll(async () => {
  api = await startTestApi();
  app = signInClient(api.url);
  course = await createTestCourse(api, ["Test Caller"]);
});
afterAll(() => api.close());

let accounts = 0;
const newAccount = () => ({ code: course.joinCode, name: "Test Owner", username: `test-${accounts++}`, password: PASSWORD });
const signedInAs = async (account) => (await app.signIn(account).then(app.me, () => null))?.role ?? null;

async function newOwner() {
  const account = newAccount();
  const tokens = await app.register(account);
  return { account, tokens, id: (await app.me(tokens)).id };
}

// Each of these takes `secret`, which gives the right secret or another in its place, and returns the request with `gains(response)`:
// what the caller has got out of it.

const authorizing = (parameters, formOf) => async (secret) => {
  const attempt = await app.begin(parameters);
  const gains = async (response) => (response.status === 303 ? (await app.me(await attempt.finish(response))).name : null);
  return { url: attempt.pageUrl, form: await formOf?.(secret), gains };
};
const signingIn = authorizing({}, async (secret) => ({ ...(await newOwner()).account, password: secret(PASSWORD) }));
const registering = authorizing({ prompt: "create" }, (secret) => ({ ...newAccount(), code: secret(course.joinCode) }));

async function invited(secret) {
  const form = newAccount();
  return { url: `${api.url}${INVITATION_PATH}?code=${secret(await inviteTeacher(api.db, api.clock.now()))}`, form, gains: () => signedInAs(form) };
}

async function resetting(secret) {
  const { account, id } = await newOwner();
  const form = { ...account, password: "a new test password" };
  const token = await issueReset(api.db, { userId: id, now: api.clock.now() });
  return { url: `${api.url}${RESET_PATH}?token=${secret(token)}`, form, gains: () => signedInAs(form) };
}

const asking = (path, form) => ({
  url: api.url + path,
  form: { client_id: CLIENT_ID, ...form },
  gains: async (response) => (await app.me(await response.json()))?.name ?? null,
});

const redeeming = (path) => async (secret) => {
  const attempt = await app.begin({});
  const code = new URL((await attempt.submit((await newOwner()).account)).headers.get("location")).searchParams.get("code");
  return asking(path, { grant_type: "authorization_code", code: secret(code), code_verifier: attempt.verifier, redirect_uri: PHONE_REDIRECT_URI });
};

const refreshing = (path) => async (secret) =>
  asking(path, { grant_type: "refresh_token", refresh_token: secret((await newOwner()).tokens.refresh_token) });

async function revoking(secret) {
  const { tokens } = await newOwner();
  return { ...asking(OAUTH_PATHS.revoke, { token: secret(tokens.refresh_token) }), gains: async () => ((await app.me(tokens)) ? null : "sign-out") };
}

/** `[method, path, request, outcome with the secret, outcome without]` */
const ROWS = [
  ["GET", OAUTH_PATHS.authorize, authorizing({}), FORM, FORM],
  ["POST", OAUTH_PATHS.authorize, signingIn, { status: 303, gains: "Test Owner" }, REFUSED],
  ["POST", OAUTH_PATHS.authorize, registering, { status: 303, gains: "Test Owner" }, REFUSED],
  ["GET", INVITATION_PATH, invited, FORM, NO_SUCH_LINK],
  ["POST", INVITATION_PATH, invited, { status: 200, gains: "teacher" }, NO_SUCH_LINK],
  ["GET", RESET_PATH, resetting, FORM, NO_SUCH_LINK],
  ["POST", RESET_PATH, resetting, { status: 200, gains: "student" }, NO_SUCH_LINK],
  ...[OAUTH_PATHS.token, OAUTH_PATHS.refresh].flatMap((path) =>
    [redeeming, refreshing].map((grant) => ["POST", path, grant(path), { status: 200, gains: "Test Owner" }, REFUSED]),
  ),
  ["POST", OAUTH_PATHS.revoke, revoking, { status: 200, gains: "sign-out" }, { status: 200, gains: null }],
];

test("every route has a row", () => {
  const mounted = authRouter(api).stack.flatMap(({ route }) => Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`));
  expect(new Set(ROWS.map(([method, path]) => `${method} ${path}`))).toEqual(new Set(mounted));
});

test.each(ROWS)("%s %s (row %#)", async (method, _path, requestOf, withSecret, withoutSecret) => {
  for (const caller of [null, course.students[0], course.teacher]) {
    const headers = caller ? { authorization: `Bearer ${caller.accessToken}` } : {};
    async function outcomeOf(secret) {
      const { url, form, gains } = await requestOf(secret);
      const response = await fetch(url, { method, headers, body: method === "POST" ? new URLSearchParams(form) : null, redirect: "manual" });
      return { status: response.status, gains: await gains(response) };
    }
    expect(await outcomeOf(() => "not-the-secret")).toEqual(withoutSecret);
    expect(await outcomeOf((right) => right)).toEqual(withSecret);
    if (caller) expect(await app.me({ access_token: caller.accessToken })).toMatchObject({ id: caller.id, role: caller.role });
  }
});
