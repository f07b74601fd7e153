import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DEMO_STUDY_CODE as code } from "@els/core/sync/studyCode";
import { openNodeSqlite } from "@test/nodeSqlite";
import { withRealServer } from "@test/realServer";
import { startSyncingPhone } from "@test/syncingPhone";
import { DEFAULT_SETTINGS } from "@/entities/settings";
import { createLocalData } from "./localData";

const server = withRealServer({ demo: true });

const localDataOf = (phone, clearFiles = () => {}) => createLocalData({ ...phone, sync: phone.study, clearFiles });

async function filledTables({ db }) {
  const filled = [];
  for (const { name } of await db.all("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    if (await db.first(`SELECT 1 FROM ${name}`)) filled.push(name);
  }
  return filled;
}

test("deleting during a recording leaves nothing, and the app records again", async () => {
  const user = await server.createUser();
  const phone = await startSyncingPhone(server, { user, code });
  const clearFiles = jest.fn();
  const localData = localDataOf(phone, clearFiles);
  await phone.startRecording();
  await phone.pass(10_000);
  await phone.logMood();
  await phone.db.write([], (tx) =>
    tx.exec(`CREATE TABLE added_later AS SELECT 1 AS value;
      INSERT INTO courses (ref, account_id, id, member, rank, read_up_to, json) VALUES (99, 'another account', 'course', 1, 0, 0, '{}');
      INSERT INTO outbox (course, item_id, action, written_at, fields_json) VALUES (99, 'item', 'create', 0, '{}');
      INSERT INTO drafts VALUES (99, 'comment', 0, '{}');`),
  );
  expect(await localData.countLosses()).toEqual({ records: { sessions: 1, moodEntries: 1 }, work: { posts: 1, drafts: 1 } });
  const { ring } = phone.bluetooth.simulator;
  expect(ring.values.mode).not.toBe(0);

  await localData.erase();
  await phone.pass(60_000);
  expect(await filledTables(phone)).toEqual([]);
  expect(phone.settings.get()).toEqual(DEFAULT_SETTINGS);
  expect([phone.account.get().user, phone.account.lastAccountId(), phone.ring.get().device]).toEqual([null, null, null]);
  expect(ring.values.mode).toBe(0);
  expect(clearFiles).toHaveBeenCalled();
  expect(phone.keychain.values.size).toBe(0);

  await phone.settings.giveConsent();
  await phone.record(70_000);
  expect((await phone.samples()).length).toBeGreaterThan(0);
  expect(await phone.study.counts()).toMatchObject({ unowned: { sessions: 1 } });
});

test("nothing is left in the database's file or its log", async () => {
  const folder = mkdtempSync(join(tmpdir(), "els-phone-"));
  const bytesIn = (name) => readFileSync(join(folder, name));
  const [sqlite, unused] = ["used.db", "unused.db"].map((name) => openNodeSqlite(join(folder, name)));
  const user = await server.createUser();
  const phone = await startSyncingPhone(server, { user, code, sqlite, syncEnabled: true });
  const sessionId = await phone.record(3 * 60_000);
  for (let entry = 0; entry < 200; entry++) await phone.logMood();
  await phone.study.syncNow();
  const [{ data }] = await phone.db.all("SELECT data FROM minutes ORDER BY count DESC");
  const secrets = [user.id, user.username, phone.study.get().participant.pseudonym, sessionId, "Private note", data.subarray(100, 132)];
  const findable = () => secrets.filter((secret) => readdirSync(folder).some((name) => bytesIn(name).includes(secret)));
  expect(findable()).toEqual(secrets);

  await localDataOf(phone).erase();
  await phone.pass(60_000);
  expect(findable()).toEqual([]);
  expect(bytesIn("used.db-wal")).toHaveLength(0);
  // Past the 100 bytes of the header, which count the changes, it is the file of a phone that was never used.
  const other = await startSyncingPhone(server, { sqlite: unused });
  await localDataOf(other).erase();
  expect(bytesIn("used.db").subarray(100).equals(bytesIn("unused.db").subarray(100))).toBe(true);
  await Promise.all([phone.db.close(), other.db.close()]);
  rmSync(folder, { recursive: true });
});

test("without a network no token stays either, and the sign-ins still end when one comes", async () => {
  const users = [await server.createUser(), await server.createUser()];
  const statusOf = async ({ accessToken }) => (await fetch(`${server.url}/me`, { headers: { Authorization: `Bearer ${accessToken}` } })).status;
  const phone = await startSyncingPhone(server, { user: users[0], code });
  const mend = phone.line.disturb(/revoke/, () => new Promise(() => {}));
  await phone.signIn(users[1]);
  phone.setOnline(false);

  await localDataOf(phone).erase();
  expect(phone.keychain.values.size).toBe(0);
  expect(await Promise.all(users.map(statusOf))).toEqual([200, 200]);
  mend();
  phone.setOnline(true);
  for (const user of users) while ((await statusOf(user)) !== 401);
  expect(phone.keychain.values.size).toBe(0);
});
