import { settle } from "@test/fakeClock";
import { dropReply, dropRequest, portal, refusing } from "@test/faultyLine";
import { withRealServer } from "@test/realServer";
import { startTestClass } from "@test/testClass";
import { createMemoryKeychain, startTestPhone } from "@test/testPhone";

const server = withRealServer();
const REFRESH = /^POST \/auth\/refresh/;
const HOUR = 3_600_000;

const getMe = (phone, user = phone.user) => phone.backend.call(user.id, "getMe").catch((error) => error);
const isAccepted = async ({ accessToken }) => (await fetch(`${server.url}/me`, { headers: { Authorization: `Bearer ${accessToken}` } })).ok;
const endSignIns = ({ user }) => server.sql(`DELETE FROM "SignIn" WHERE "userId" = $1::uuid`, user.id);

async function signedInPhone(options) {
  const user = await server.createUser({ expiring: true });
  const phone = await startTestPhone(server, { user, ...options });
  await phone.sync();
  return Object.assign(phone, { user });
}

async function eventually(check) {
  while (!(await check())) await settle();
}

test("five 401s at once cause one refresh, whose tokens outlive a restart", async () => {
  const phone = await signedInPhone();
  await server.advanceClock(2 * HOUR);
  const replies = await Promise.all(Array.from({ length: 5 }, () => getMe(phone)));
  expect(replies.map((reply) => reply.id)).toEqual(Array(5).fill(phone.user.id));
  await phone.restart();
  expect((await getMe(phone)).id).toBe(phone.user.id);
  expect(phone.line.sent(REFRESH)).toHaveLength(1);
});

test("a token that is known to have expired is not sent", async () => {
  const phone = await signedInPhone();
  phone.clock.jump(HOUR);
  await getMe(phone);
  expect(phone.line.sent().slice(-2)).toMatchObject([{ name: "POST /auth/refresh" }, { name: "GET /me" }]);
});

test.each([
  ["gets no answer", dropRequest],
  ["loses its reply", dropReply],
  ["meets a portal", portal],
  ["meets a 500", refusing(500, "server_error")],
  ["meets a proxy's 400", () => new Response("Bad Request", { status: 400 })],
])("a refresh that %s signs nobody out, refuses nothing, and can be repeated", async (_, fault) => {
  const phone = await signedInPhone();
  await server.advanceClock(2 * HOUR);
  phone.line.disturb(REFRESH, fault, 1);
  expect(await getMe(phone)).toMatchObject({ name: "BackendError", refused: false });
  expect((await getMe(phone)).id).toBe(phone.user.id);
});

test("a refused refresh signs out and keeps the queue", async () => {
  const { student, courseId, onServer } = await startTestClass(server);
  await endSignIns(student);
  await student.feedback.post(courseId, { kind: "comment", body: "Kept" });
  await eventually(() => !student.keychain.values.has("tokens"));
  expect(student.account.get()).toEqual({ user: null, expired: true });
  expect(student.account.lastAccountId()).toBe(student.user.id);
  await student.feedback.saveDraft(courseId, "new", "Typed just then");

  await student.signIn(await server.createUser(student.user));
  await student.sync();
  expect(await onServer()).toMatchObject([{ body: "Kept" }]);
  expect(await student.feedback.draft(courseId, "new")).toBe("Typed just then");
});

test("a locked keychain signs nobody out", async () => {
  const phone = await signedInPhone();
  phone.keychain.locked = true;
  await phone.restart();
  expect(await getMe(phone)).toMatchObject({ code: "storage_locked", refused: false });
  phone.keychain.locked = false;
  expect((await getMe(phone)).id).toBe(phone.user.id);
});

test("tokens that were refreshed while the keychain was locked are saved later", async () => {
  const phone = await signedInPhone();
  phone.keychain.locked = true;
  for (let hours = 0; hours < 3; hours++) {
    phone.clock.jump(HOUR);
    await getMe(phone);
  }
  phone.keychain.locked = false;
  await getMe(phone);
  await phone.restart();
  phone.clock.jump(HOUR);
  expect((await getMe(phone)).id).toBe(phone.user.id);
});

test("entries that can never be decrypted block neither a new sign-in, its revocation nor deleting all local data", async () => {
  const phone = await signedInPhone();
  const { keychain } = phone;
  keychain.values.set("revocations", ["old"]);
  keychain.read = () => Promise.reject(new Error("Could not decrypt the value."));
  await phone.restart();
  expect((await getMe(phone)).code).toBe("storage_locked");

  await phone.account.signOut();
  const again = await server.createUser(phone.user);
  await phone.signIn(again);
  expect((await getMe(phone)).id).toBe(phone.user.id);

  await phone.account.forget();
  expect(keychain.values.size).toBe(0);
  await eventually(async () => !(await isAccepted(again)));
});

test("a token left by an earlier install signs nobody in", async () => {
  const { keychain } = await signedInPhone();
  const reinstalled = await startTestPhone(server, { keychain });
  expect(reinstalled.account.get().user).toBeNull();
  expect(reinstalled.account.lastAccountId()).toBeNull();
  expect(keychain.values.has("tokens")).toBe(false);
});

test("a sign-out without a network is revoked once there is one, even after a restart", async () => {
  const phone = await signedInPhone();
  phone.setOnline(false);
  await phone.account.signOut();
  await settle();
  await phone.restart();
  expect(phone.account.get()).toEqual({ user: null, expired: false });
  expect(await isAccepted(phone.user)).toBe(true);
  phone.setOnline(true);
  await eventually(() => phone.keychain.values.size === 0);
  expect(await isAccepted(phone.user)).toBe(false);
});

test("a call that waits for a refresh never goes out as the next account", async () => {
  const phone = await signedInPhone();
  const next = await server.createUser();
  phone.clock.jump(HOUR);
  const gate = phone.line.hold(REFRESH, { afterServer: true });
  const calling = getMe(phone);
  await gate.reached;
  await phone.account.signOut();
  await phone.signIn(next);
  gate.release();
  expect((await calling).code).toBe("signed_out");
  expect((await getMe(phone)).code).toBe("signed_out");
  expect(phone.keychain.values.get("tokens").accessToken).toBe(next.accessToken);
});

test.each([
  ["signing out", (phone) => phone.account.signOut()],
  ["closing the tab", (phone) => (phone.keychain.values.clear(), phone.restart())],
])("in a browser, %s leaves nothing of a course but unsent work", async (_, leave) => {
  const phoneOptions = () => ({ keychain: createMemoryKeychain({ onSharedComputer: true }) });
  const { teacher, student, courseId, joinCode, publish } = await startTestClass(server, { phoneOptions });
  await publish(student, { kind: "comment", body: "Confidential", visibility: "teachers" });
  await teacher.feedback.members(courseId);
  teacher.setOnline(false);
  await teacher.feedback.post(courseId, { kind: "comment", body: "Unsent" });
  await leave(teacher);

  const tables = await teacher.db.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const stored = JSON.stringify(await Promise.all(tables.map(({ name }) => teacher.db.all(`SELECT * FROM ${name}`))));
  for (const secret of ["Confidential", student.user.name, teacher.user.username, joinCode]) expect(stored).not.toContain(secret);
  expect(stored).toContain("Unsent");
});
