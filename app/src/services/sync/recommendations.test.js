import { DEMO_STUDY_CODE as code } from "@els/core/sync/studyCode";
import { withRealServer } from "@test/realServer";
import { startSyncingPhone } from "@test/syncingPhone";

const server = withRealServer({ demo: true });

test("recommendations are cached for their account, and either deletion empties them", async () => {
  const user = await server.createUser();
  const phone = await startSyncingPhone(server, { user, code, syncEda: true, syncMood: true, syncContext: true });
  for (let entry = 0; entry < 5; entry++) {
    await phone.logMood();
    await phone.journal.saveMood({ valence: 5, arousal: 3, activity: "group-work", place: "campus" });
  }
  await phone.switch({ syncEnabled: true });
  const { accountId } = phone.study.get();
  const { cached, refresh } = phone.study.recommendations;
  await refresh(accountId, "de");
  expect(await cached(accountId)).toMatchObject([{ text: expect.stringContaining("Gruppenarbeit") }]);
  expect(await cached("another account")).toBeNull();

  await phone.study.deleteServerData("study");
  expect(await cached(accountId)).toEqual([]);
  await phone.study.erase();
  expect(await cached(accountId)).toBeNull();
});
