import { createRoutine } from "@/services/feedback/routine";
import { claimNext, deliver, dropIfMoot } from "./delivery";

const STRIKES = 3;

/**
 * Empties one account's outbox, one entry at a time. `onAnswered(entries)` follows each run that got a receipt or a refusal.
 * A refused "me too" leaves no failed item behind, so `onMeTooRefused(code)` reports it.
 */
export function createSender(session, onAnswered, onMeTooRefused) {
  const strikes = new Map();

  // An entry that crashes the server, or is too long for the line, stays pending. But it must not hold up a submission behind it.
  async function isStuck(entry, { code }) {
    if (code !== "server_error" && !(code === "unreachable" && entry.passages)) return false;
    const othersGetThrough = await session.call("getMe").then(Boolean, () => false);
    if (othersGetThrough) strikes.set(entry.seq, (strikes.get(entry.seq) ?? 0) + 1);
    return othersGetThrough && strikes.get(entry.seq) >= STRIKES;
  }

  async function drain(answered) {
    const stuck = new Set();
    let setback = null;
    for (let entry; session.isOnline() && (entry = await claimNext(session, stuck));) {
      try {
        const refusal = await deliver(session, entry);
        answered.push(entry);
        // After a deletion, its going is what the user asked for.
        if (entry.action === "meToo" && refusal && refusal !== "data_deleted") onMeTooRefused(refusal);
      } catch (error) {
        if (!(await isStuck(entry, error))) throw error;
        await dropIfMoot(session, entry);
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
