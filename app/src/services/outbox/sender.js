import { createRoutine } from "@/services/feedback/routine";
import { claimNext, deliver } from "./delivery";

const STRIKES = 3;

/** Empties one account's outbox, one entry at a time. `onAnswered(entries)` follows each run that got a receipt or a refusal. */
export function createSender(session, onAnswered) {
  const serverErrors = new Map();

  async function drain(answered) {
    // An entry that crashes the server again and again stays pending, but must not hold up a submission behind it.
    const stuck = new Set();
    let setback = null;
    for (let entry; session.isOnline() && (entry = await claimNext(session, stuck));) {
      try {
        await deliver(session, entry);
        answered.push(entry);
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

  function send() {
    const answered = [];
    return drain(answered).finally(() => answered.length && onAnswered(answered));
  }

  return createRoutine(session, send, { retries: true });
}
