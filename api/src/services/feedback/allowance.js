// What an account may add to the disk. It weighs bytes, since a teacher's thousand replies take less room than one long transcript can.
import { spendOrRefuse } from "../bucket.js";

const KB = 1024;
/** In KB: 64 MB at once, then about 8 MB a day. */
const ALLOWANCE = { burst: 64 * KB, refillMs: 10_000 };
/** For the rows and index entries of a write, however short its text. */
const KB_PER_WRITE = 1;

/** The size of what an item says. */
export const bytesOf = ({ title, body }, passages = []) => Buffer.byteLength(`${title ?? ""}${body}${JSON.stringify(passages)}`);

/** Counts a write that stores `bytes` more, or refuses it with 429. It is part of the write's transaction, so a refused write costs nothing. */
export function spendAllowance({ tx, viewer, now }, bytes) {
  const units = KB_PER_WRITE + Math.ceil(Math.max(0, bytes) / KB);
  return spendOrRefuse(tx, { key: ["posting", viewer.id], ...ALLOWANCE }, { now, units, reason: "This account has posted too much." });
}
