import { NO_PARTICIPATION, readParticipation, withholdRecords, writeParticipation } from "@/database/participations";
import { DEFAULT_SETTINGS } from "@/entities/settings";
import { RECOMMENDATIONS, RECORD_TOPICS } from "@/entities/syncRules";

const { studyCode, syncEnabled, syncEda, syncMood, syncContext } = DEFAULT_SETTINGS;
const UNDECIDED = { studyCode, syncEnabled, syncEda, syncMood, syncContext };

/** Keeps in `store` what the server last said of the account's study. Its methods must not overlap. */
export function createParticipation({ db, clock, settings, store }) {
  async function save(changes, { topics = [], alongWith } = {}) {
    await db.write(topics, async (tx) => {
      await alongWith?.(tx, store.get().accountId);
      await writeParticipation(tx, { ...store.get(), ...changes });
    });
    store.set(changes);
  }

  return {
    /** One person's choice of what to sync is not the next one's. */
    async load(accountId) {
      const { syncAccountId } = settings.get();
      if (accountId && accountId !== syncAccountId) await settings.update({ syncAccountId: accountId, ...(syncAccountId && UNDECIDED) });
      store.set({ accountId, ...(accountId ? await db.read((tx) => readParticipation(tx, accountId)) : NO_PARTICIPATION) });
    },

    /** Takes in a reply of the server. A deletion that is news to this phone switches sync off and withholds all that it has. */
    async adopt({ participant, deletion }) {
      if (deletion && deletion.at > (store.get().deletionStamp ?? -Infinity)) {
        // In this order, a kill in between leaves the deletion to be learnt again.
        await settings.update({ syncEnabled: false });
        const deleted = { participant, deletionStamp: deletion.at, deletedAt: clock.now() - deletion.agoMs, lastSyncAt: null };
        await save(deleted, { topics: [...RECORD_TOPICS, RECOMMENDATIONS], alongWith: withholdRecords });
      }
      if (JSON.stringify(participant) !== JSON.stringify(store.get().participant)) await save({ participant });
      if (participant && participant.studyCode !== settings.get().studyCode) await settings.update({ studyCode: participant.studyCode });
    },

    noteSync: () => save({ lastSyncAt: clock.now() }),
  };
}
