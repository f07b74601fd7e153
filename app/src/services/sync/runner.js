import { refreshStates, replaceState } from "@/database/syncStates";
import { createQueue } from "@/entities/queue";
import { obstacleOf, RECORD_TOPICS, scopeOf } from "@/entities/syncRules";
import { BackendError } from "@/services/backend/errors";
import { createBackOff } from "./backOff";
import { uploadEverything } from "./upload";

// These say that it is not the time, and nothing of the server.
const FREE_OF_CHARGE = ["aborted", "offline", "signed_out", "storage_locked"];
const SIGNS_OF_DELETION = ["not_participating", "session_unknown"];

/** Runs sync and the user's own acts one at a time, so that a deletion never overlaps an upload on this phone. */
export function createRunner({ db, clock, settings, account, backend, network, store, participation }) {
  const enqueue = createQueue();
  const backOff = createBackOff({ clock, onDue: request, onChange: (wait) => store.set({ wait }) });
  let controller = null;
  let waiting = null;
  let owed = false;
  let acts = 0;

  const obstacle = () => obstacleOf({ settings: settings.get(), user: account.get().user, network: network.get() });
  const scope = () => scopeOf(settings.get(), store.get().accountId);
  const interrupt = () => controller?.abort();

  async function updateStates() {
    if (await db.write([], (tx) => refreshStates(tx, scope()))) await db.write(RECORD_TOPICS, () => {});
  }

  /** Gives `work` a way to the server that `interrupt` cuts. */
  function interruptible(work) {
    controller = new AbortController();
    const { signal } = controller;
    const { accountId } = store.get();
    return work((route, body) => backend.call(accountId, route, { body, signal }));
  }

  const refresh = async (call) => participation.adopt(await call("getParticipation"));

  async function exchange(call) {
    await refresh(call);
    // Sync was switched on again after a deletion. A deletion learnt just now has aborted this call.
    if (!store.get().participant) await participation.adopt(await call("joinStudy", { code: settings.get().studyCode }));
    if (obstacle()) throw new BackendError("aborted");
    const upload = { db, clock, call, scope: scope(), participantId: store.get().participant.id, onProgress: backOff.reset, updateStates };
    await uploadEverything(upload).catch(async (error) => {
      if (SIGNS_OF_DELETION.includes(error.code)) await refresh(call);
      throw error;
    });
    await participation.noteSync();
  }

  async function afterFailure(error) {
    if (obstacle() || FREE_OF_CHARGE.includes(error.code)) return;
    if (error.status === 429) return backOff.busy(error.retryAfterMs);
    if (error.code === "study_code_unknown") return settings.update({ studyCode: null });
    if (backOff.fail()) return;
    owed = false;
    await updateStates();
    await db.write(RECORD_TOPICS, (tx) => replaceState(tx, "queued", "failed"));
  }

  async function run() {
    waiting = null;
    if (acts > 0 || obstacle() || backOff.pending() === "busy") return;
    store.set({ running: true });
    try {
      await updateStates();
      await interruptible(exchange);
      owed = false;
      backOff.reset();
      await db.write(RECORD_TOPICS, (tx) => refreshStates(tx, scope()));
    } catch (error) {
      await afterFailure(error);
    } finally {
      store.set({ running: false });
    }
  }

  /** Resolves when a run that began after this call is over. It never rejects: the store and the records' states tell the outcome. */
  function request() {
    owed = true;
    waiting ??= enqueue(run).catch(() => {});
    return waiting;
  }

  /** Takes up a run that was cut short or had to wait. */
  const resume = () => owed && request();

  return {
    backOff,
    obstacle,
    interrupt,
    request,
    resume,
    updateStates,
    isRunning: () => store.get().running,
    idle: () => enqueue(() => {}),
    /** Asks the server about the study and deletions only, which it may also do while sync is off. */
    check: () => enqueue(() => acts === 0 && interruptible(refresh)).catch(() => {}),

    /** Stops what is under way, and runs `act` before anything else starts. */
    async exclusively(act) {
      acts++;
      interrupt();
      try {
        return await enqueue(act);
      } finally {
        acts--;
        resume();
      }
    },
  };
}
