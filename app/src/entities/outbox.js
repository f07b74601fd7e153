// An entry is one write that waits for its receipt: "create", "edit", "delete" or "meToo". Lists of entries are oldest first.
// `maybeArrived` is set from the moment of sending until the server refuses it. Such an entry is repeated until it has its receipt,
// since the first attempt could still land after whatever replaced it.

export const isReplaceable = (entry) => !entry.maybeArrived || entry.failure !== null;
export const creationAmong = (entries) => entries.find((entry) => entry.action === "create");

/**
 * The entry to send now. One that failed holds back only the later writes to its item and the replies to an item not yet created.
 * One whose `seq` is in `stuck` also holds back its siblings, so that versions of a submission keep their order.
 */
export function nextEntry(entries, stuck = new Set()) {
  const waiting = new Set();
  const notCreated = new Set();
  for (const entry of entries) {
    const isStuck = stuck.has(entry.seq);
    if (!entry.failure && !isStuck && !waiting.has(entry.itemId) && !notCreated.has(entry.parentId)) return entry;
    waiting.add(entry.itemId);
    if (entry.action === "create") notCreated.add(entry.itemId);
    if (isStuck && entry.parentId) notCreated.add(entry.parentId);
  }
  return null;
}

const isDeletion = (entry) => entry.action === "delete";

/** Those of an item's entries that a deletion among them makes pointless. */
export const overtakenByDeletion = (entries) => (entries.some(isDeletion) ? entries.filter((entry) => !isDeletion(entry)) : []);

const ALREADY_GONE = ["item_not_found", "item_deleted"];

/** Which of an item's `entries` a refusal of the first makes pointless. If none, that entry has failed and waits for the user. */
export function settledByRefusal(entries, code) {
  const [refused] = entries;
  if (code === "data_deleted" || refused.action === "meToo") return [refused];
  if (isDeletion(refused)) return ALREADY_GONE.includes(code) ? [refused] : [];
  const neverCreated = refused.action === "create" && !refused.maybeArrived;
  return neverCreated && entries.some(isDeletion) ? entries : overtakenByDeletion(entries);
}
