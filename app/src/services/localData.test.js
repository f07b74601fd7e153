import { DEMO_STUDY_CODE as code } from "@els/core/sync/studyCode";
import { withRealServer } from "@test/realServer";
import { startSyncingPhone } from "@test/syncingPhone";
import { DEFAULT_SETTINGS } from "@/entities/settings";
import { TOKENS_KEY } from "./auth/tokens";
import { createLocalData } from "./localData";

const server = withRealServer({ demo: true });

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
  const localData = createLocalData({ ...phone, sync: phone.study, clearFiles });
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
  expect(phone.keychain.values.has(TOKENS_KEY)).toBe(false);

  await phone.settings.giveConsent();
  await phone.record(70_000);
  expect((await phone.samples()).length).toBeGreaterThan(0);
  expect(await phone.study.counts()).toMatchObject({ unowned: { sessions: 1 } });
});
