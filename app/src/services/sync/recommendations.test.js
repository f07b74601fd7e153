import { DEMO_STUDY_CODE as code } from "@els/core/sync/studyCode";
import { withRealServer } from "@test/realServer";
import { startSyncingPhone } from "@test/syncingPhone";
import { createLocalData } from "@/services/localData";

const server = withRealServer({ demo: true });

async function phoneWithAdvice() {
  const user = await server.createUser();
  const phone = await startSyncingPhone(server, { user, code, syncEda: true, syncMood: true, syncContext: true });
  for (let entry = 0; entry < 5; entry++) {
    await phone.logMood();
    await phone.journal.saveMood({ valence: 5, arousal: 3, activity: "group-work", place: "campus" });
  }
  await phone.switch({ syncEnabled: true });
  return { phone, user, accountId: user.id, ...phone.study.recommendations };
}

test("recommendations are cached for their account, and a deletion empties them", async () => {
  const { phone, accountId, cached, refresh } = await phoneWithAdvice();
  await refresh(accountId, "de");
  phone.setOnline(false);
  await expect(refresh(accountId, "de")).rejects.toMatchObject({ code: "offline" });
  expect(await cached(accountId)).toMatchObject([{ text: expect.stringContaining("Gruppenarbeit") }]);
  expect(await cached("another account")).toBeNull();

  phone.setOnline(true);
  await phone.study.deleteServerData("study");
  expect(await cached(accountId)).toEqual([]);
});

test.each([
  ["on this phone", ({ phone }) => phone.study.deleteServerData("all"), []],
  ["on this phone, which then joins again", ({ phone }) => phone.study.deleteServerData("study").then(() => phone.study.join(code)), []],
  [
    "on a second phone",
    async ({ phone, user }) => {
      const second = await startSyncingPhone(server, { user: await server.createUser(user), code });
      await second.study.deleteServerData("study");
      await phone.study.refresh();
    },
    [],
  ],
  ["of all local data", ({ phone }) => createLocalData({ ...phone, sync: phone.study, clearFiles() {} }).erase(), null],
])("a reply that is under way during a deletion %s does not refill the cache", async (_, erase, left) => {
  const { phone, user, accountId, cached, refresh } = await phoneWithAdvice();
  const gate = phone.line.hold(/^GET \/recommendations/, { afterServer: true });
  const refreshing = refresh(accountId, "en").catch((error) => expect(error.code).toBe("aborted"));
  await gate.reached;
  await erase({ phone, user });
  gate.release();
  await refreshing;
  expect(await cached(accountId)).toEqual(left);
});
