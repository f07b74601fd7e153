import { dropDeletedPages, emptyAllTables } from "@/database/allTables";
import { countUnsentWork } from "@/database/courses";

/** "Delete all local data". It works offline, and can be repeated after a failure. */
export function createLocalData({ db, settings, account, feedback, sync, eraseRecordings, clearFiles }) {
  return {
    /** What exists only here: `{ records: { sessions, moodEntries }, work: { posts, drafts } }`, of every account. */
    countLosses: async () => ({ records: await sync.countUnsynced(), work: await db.read(countUnsentWork) }),

    async erase() {
      // Signing out comes first, so that nothing is fetched into the emptied tables.
      await account.forget();
      await sync.erase();
      await eraseRecordings();
      await feedback.erase();
      clearFiles();
      await db.write([], emptyAllTables);
      await db.read(dropDeletedPages);
      settings.restoreDefaults();
    },
  };
}
