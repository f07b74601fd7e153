import { MINUTE_MS } from "@els/core/samples/limits";
import { unpackMinute } from "@els/core/samples/packedMinute";
import { DEMO_STUDY_CODE as code } from "@els/core/sync/studyCode";
import { refusing } from "@test/faultyLine";
import { withRealServer } from "@test/realServer";
import { startSyncingPhone } from "@test/syncingPhone";

const UPLOAD = /^POST \/sync/;
const SAMPLES = /^POST \/sync\/samples/;
const ON = { syncEnabled: true };
const server = withRealServer({ demo: true });

async function phoneWithData({ ms = 10_000, user, ...switches } = {}) {
  const owner = user ?? (await server.createUser());
  const phone = await startSyncingPhone(server, { user: owner, code, ...switches });
  const sessionId = await phone.record(ms);
  await phone.logMood();
  return Object.assign(phone, { user: owner, sessionId });
}

async function expectAllOnServer(phone) {
  expect(await phone.study.countServerData()).toMatchObject({ sessions: 1, moodEntries: 1, samples: (await phone.samples()).length });
  expect(await phone.states()).toEqual(["synced", "synced"]);
}

const COMBINATIONS = [...Array(16).keys()].map((bits) => [1, 2, 4, 8].map((bit) => Boolean(bits & bit)));

test.each(COMBINATIONS)("sync %s, EDA %s, mood %s, context %s: only that is sent", async (syncEnabled, syncEda, syncMood, syncContext) => {
  const phone = await phoneWithData({ syncEda, syncMood, syncContext });
  await phone.journal.setSessionNote(phone.sessionId, "Session remark");
  await phone.switch({ syncEnabled });
  const bytes = JSON.stringify(phone.line.sent());
  const [eda, mood] = [syncEnabled && syncEda, syncEnabled && syncMood];
  const holds = [new RegExp(`${phone.sessionId}|minutes`), /valence/, /Session remark/, /Private note|campus|lecture/].map((part) =>
    part.test(bytes),
  );
  expect(holds).toEqual([eda, mood, eda && syncContext, mood && syncContext]);
  expect(await phone.states()).toEqual([eda, mood].map((sent) => (sent ? "synced" : "local")));
});

test("switching sync off stops it mid-run, and on again sends the rest", async () => {
  const phone = await phoneWithData({ ms: 10 * MINUTE_MS });
  const gate = phone.line.hold(SAMPLES);
  await phone.settings.update(ON);
  await gate.reached;
  await phone.switch({ syncEnabled: false });
  gate.release();
  await phone.pass(20 * MINUTE_MS);
  expect(phone.line.sent(SAMPLES)).toHaveLength(1);
  await phone.switch(ON);
  await expectAllOnServer(phone);
});

test("coming to the front syncs, in batches of up to 5,000 samples, and notes the time", async () => {
  const phone = await startSyncingPhone(server, { user: await server.createUser(), code });
  await phone.switch(ON);
  await phone.startRecording();
  await phone.pass(14 * MINUTE_MS);
  phone.foreground.set({ active: false });
  await phone.idle();
  expect(phone.line.sent(UPLOAD)).toHaveLength(0);
  phone.foreground.set({ active: true });
  await phone.idle();

  const countOf = ({ minutes }) => minutes.reduce((sum, { data }) => sum + unpackMinute(Buffer.from(data, "base64"), 10).offsets.length, 0);
  const [first, ...rest] = phone.line.sent(SAMPLES).map(({ body }) => countOf(JSON.parse(body)));
  // Batches end on whole minutes, of 600 samples here.
  expect(first).toBeGreaterThan(5000 - 600);
  expect(first).toBeLessThanOrEqual(5000);
  expect(rest).toEqual([(await phone.samples()).length - first]);
  expect(phone.study.get().lastSyncAt).toBe(phone.clock.now());
});

test("switching content off mid-run keeps it out of the requests that follow", async () => {
  const phone = await phoneWithData({ syncContext: true });
  const gate = phone.line.hold(/^POST \/sync\/sessions/);
  await phone.settings.update(ON);
  await gate.reached;
  await phone.switch({ syncContext: false, syncEda: false });
  gate.release();
  expect(JSON.stringify(phone.line.sent())).not.toMatch(/Private note|minutes/);
  expect(await phone.states()).toEqual(["local", "synced"]);
});

test("deleting a session on the phone leaves the server's copy", async () => {
  const phone = await phoneWithData(ON);
  await phone.study.syncNow();
  const before = await phone.study.countServerData();
  await phone.journal.deleteSession(phone.sessionId);
  await phone.study.syncNow();
  expect([before.sessions, await phone.study.countServerData()]).toEqual([1, before]);
});

test("context follows once it is switched on, and an edited note syncs again", async () => {
  const phone = await phoneWithData();
  const note = async () => (await server.sql(`SELECT note FROM "StudySession" WHERE id = $1::uuid`, phone.sessionId))[0].note;
  await phone.journal.setSessionNote(phone.sessionId, "First");
  await phone.switch(ON);
  expect(await note()).toBeNull();
  await phone.switch({ syncContext: true });
  expect(await note()).toBe("First");
  await phone.journal.setSessionNote(phone.sessionId, "Second");
  await phone.study.syncNow();
  expect(await note()).toBe("Second");
});

test("90 minutes offline, waiting for Wi-Fi and a 429 use up no retry; failures back off 1, 5 and 15 minutes", async () => {
  const phone = await phoneWithData();
  phone.line.disturb(UPLOAD, refusing(429, "rate_limited", { "Retry-After": "30" }), 1);
  const mend = phone.line.disturb(UPLOAD, refusing(500, "server_error"));
  phone.network.set({ online: false, wifi: false });
  await phone.switch(ON);
  await phone.pass(90 * MINUTE_MS);
  phone.network.set({ online: true });
  await phone.pass(30 * MINUTE_MS);
  expect(phone.line.sent(UPLOAD)).toHaveLength(0);
  phone.network.set({ wifi: true });
  await phone.idle();
  for (const [index, minutes] of [0.5, 1, 5, 15].entries()) {
    await phone.pass(minutes * MINUTE_MS - 1);
    expect([phone.line.sent(UPLOAD).length, await phone.states()]).toEqual([index + 1, ["queued", "queued"]]);
    await phone.pass(1);
  }
  expect(await phone.states()).toEqual(["failed", "failed"]);
  mend();
  await phone.study.syncNow();
  await expectAllOnServer(phone);
});

test("a running session that has failed is queued again once a later run gets through", async () => {
  const phone = await startSyncingPhone(server, { user: await server.createUser(), code, samplingRateHz: 1, ...ON });
  await phone.startRecording();
  const mend = phone.line.disturb(UPLOAD, refusing(500, "server_error"));
  await phone.study.syncNow();
  for (const minutes of [1, 5, 15]) await phone.pass(minutes * MINUTE_MS);
  expect(await phone.states()).toEqual(["failed"]);
  mend();
  for (const active of [false, true]) phone.foreground.set({ active });
  await phone.idle();
  expect(await phone.states()).toEqual(["queued"]);
});

test("a recording syncs after 15 minutes although timers are frozen", async () => {
  const phone = await startSyncingPhone(server, { user: await server.createUser(), code });
  await phone.switch(ON);
  await phone.startRecording();
  phone.clock.timersFrozen = true;
  await phone.pass(14.9 * MINUTE_MS);
  expect(phone.line.sent(UPLOAD)).toHaveLength(0);
  await phone.pass(0.2 * MINUTE_MS);
  expect((await phone.study.countServerData()).samples).toBeGreaterThan(8500);
});

test("after an expired refresh token and a new sign-in, everything uploads once", async () => {
  const phone = await phoneWithData();
  await server.sql(
    `UPDATE "TokenPair" SET "issuedAt" = now() - interval '91 days', "accessExpiresAt" = now() - interval '90 days'
     WHERE "signInId" IN (SELECT id FROM "SignIn" WHERE "userId" = $1::uuid)`,
    phone.user.id,
  );
  await phone.switch(ON);
  expect(phone.account.get()).toEqual({ user: null, expired: true });
  await phone.signIn(await server.createUser({ username: phone.user.username }));
  await phone.pass(0);
  await expectAllOnServer(phone);
  expect(phone.line.sent(SAMPLES)).toHaveLength(1);
});

test("data from before any sign-in waits for a confirmation, and never uploads as the next account's", async () => {
  const phone = await startSyncingPhone(server, {});
  await phone.record(10_000);
  await phone.logMood();
  await phone.signIn(await server.createUser());
  await phone.study.join(code);
  await phone.switch(ON);
  expect(phone.line.sent(UPLOAD)).toHaveLength(0);
  await phone.study.claim().then(phone.idle);
  await expectAllOnServer(phone);

  await phone.switch({ syncContext: true });
  await phone.logMood();
  await phone.signIn(await server.createUser());
  await phone.study.join(code);
  expect(phone.settings.get()).toMatchObject({ syncEnabled: false, syncContext: false });
  await phone.switch(ON);
  expect(await phone.study.countServerData()).toMatchObject({ sessions: 0, moodEntries: 0 });
});

test("nothing comes back after a deletion: no batch under way, running session or second phone with a wrong clock", async () => {
  const phone = await phoneWithData();
  const second = await startSyncingPhone(server, { user: await server.createUser({ username: phone.user.username }), code });
  second.clock.jump(60 * MINUTE_MS);
  await second.logMood();
  second.clock.jump(-60 * MINUTE_MS);
  await phone.startRecording();
  await phone.pass(10_000);
  const gate = phone.line.hold(SAMPLES);
  await phone.settings.update(ON);
  await gate.reached;
  await phone.study.deleteServerData("study");
  expect(phone.settings.get().syncEnabled).toBe(false);
  await phone.switch(ON);
  gate.release();
  await phone.pass(10_000);
  await phone.recorder.stop().then(phone.idle);
  await second.switch(ON);
  expect(second.settings.get().syncEnabled).toBe(false);
  await second.switch(ON);
  expect(await phone.study.countServerData()).toMatchObject({ sessions: 0, samples: 0, moodEntries: 0 });

  await phone.logMood();
  await phone.study.syncNow();
  expect(await phone.study.countServerData()).toMatchObject({ sessions: 0, moodEntries: 1 });
});
