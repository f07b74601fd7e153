import { claimRecords, NO_PARTICIPATION } from "@/database/participations";
import { countInState, countUnowned, countUnsynced, replaceState } from "@/database/syncStates";
import { RECORD_TOPICS } from "@/entities/syncRules";
import { createStore } from "@/services/store";
import { createParticipation } from "./participation";
import { createRecommendations } from "./recommendations";
import { createRunner } from "./runner";
import { startTriggers } from "./triggers";

// A semester's samples take the server a while to remove.
const DELETION_TIMEOUT_MS = 60_000;
const DELETION_ROUTES = { study: "deleteStudyData", all: "deleteAllData" };

/**
 * Sync and server-side deletion. It is a store of what holds for the account that is or was last signed in:
 * - `participant`: `{ id, pseudonym, studyTitle, studyCode }` or null
 * - `lastSyncAt`, `deletedAt`: Unix ms or null
 * - `running`, and `wait`: `{ reason: "busy" | "failure", until }` or null
 */
export async function createSync({ feedback, foreground, recorder, ...parts }) {
  const { db, settings, account, backend } = parts;
  const store = createStore({ accountId: null, ...NO_PARTICIPATION, running: false, wait: null });
  const participation = createParticipation({ ...parts, store });
  const runner = createRunner({ ...parts, store, participation });
  const loadAccount = () => participation.load(account.lastAccountId());
  await loadAccount();
  const stopTriggers = startTriggers({ ...parts, foreground, recorder, runner, loadAccount });

  const call = (route, options) => backend.call(store.get().accountId, route, options);

  return {
    get: store.get,
    subscribe: store.subscribe,
    /** Asks the server for the account's study and its latest deletion. */
    refresh: runner.check,
    /** Resolves when nothing runs or waits to. */
    idle: runner.idle,

    /** Each is `{ sessions, moodEntries }`. Reload them on the topics "sessions" and "mood". */
    counts: () =>
      db.read(async (tx) => ({
        queued: await countInState(tx, "queued"),
        failed: await countInState(tx, "failed"),
        unowned: await countUnowned(tx),
      })),
    countUnsynced: () => db.read(countUnsynced),

    /** Also the retry button: what has failed is queued again, with three new retries. */
    async syncNow() {
      if (runner.backOff.pending() !== "busy") runner.backOff.reset();
      await db.write(RECORD_TOPICS, (tx) => replaceState(tx, "failed", "queued"));
      await runner.request();
    },

    /** Codes: study_code_unknown, rate_limited and the backend's. */
    join: (code) => runner.exclusively(async () => participation.adopt(await call("joinStudy", { body: { code } }))),

    /** The user confirms that what was recorded before any sign-in is theirs. */
    async claim() {
      await runner.exclusively(() => db.write(RECORD_TOPICS, (tx) => claimRecords(tx, store.get())));
      runner.request();
    },

    recommendations: createRecommendations(parts),

    countServerData: () => call("countMyData"),

    /** `choice` is "study" or "all". Either switches sync off. */
    deleteServerData: (choice) =>
      runner.exclusively(async () => {
        await participation.adopt(await call(DELETION_ROUTES[choice], { timeoutMs: DELETION_TIMEOUT_MS }));
        if (choice === "all") await feedback.erase(store.get().accountId);
      }),

    /** For "delete all local data", which empties the tables: stops uploading and forgets the account's study. */
    erase: () =>
      runner.exclusively(async () => {
        await settings.update({ syncEnabled: false, studyCode: null, syncAccountId: null });
        store.set({ accountId: null, ...NO_PARTICIPATION });
      }),

    stop() {
      stopTriggers();
      runner.backOff.reset();
      runner.interrupt();
    },
  };
}
