import { createRoutine } from "@/services/feedback/routine";
import { claimNext, deliver } from "./delivery";

const STRIKES = 3;

/** Empties one account's outbox, one entry at a time. Call `run()` on the result whenever there may be something to send. */
export function createSender(session) {
  const serverErrors = new Map();

  async function drain() {
    // An entry that crashes the server again and again stays pending, but must not hold up a submission behind it.
    const stuck = new Set();
    let setback = null;
    for (let entry; session.isOnline() && (entry = await claimNext(session, stuck));) {
      try {
        await deliver(session, entry);
      } catch (error) {
        if (error.code !== "server_error") throw error;
        serverErrors.set(entry.seq, (serverErrors.get(entry.seq) ?? 0) + 1);
        if (serverErrors.get(entry.seq) < STRIKES) throw error;
        stuck.add(entry.seq);
        setback = error;
      }
    }
    if (setback) throw setback;
  }

  return createRoutine(session, drain, { retries: true });
}
