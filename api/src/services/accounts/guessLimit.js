import { refundOne, spendOrRefuse } from "../bucket.js";

/**
 * Runs `guess`, which gives something truthy when it was right, or refuses with 429. Guesses are counted before they are tried, so
 * parallel ones can't slip through; right ones are then taken back. Call it outside a transaction, whose rollback would undo the count.
 */
export async function limitGuesses(db, { limits, now }, guess) {
  const counted = [];
  let wrong = false;
  try {
    for (const limit of limits) {
      await spendOrRefuse(db, limit, { now, reason: "Too many wrong guesses." });
      counted.push(limit);
    }
    const result = await guess();
    wrong = !result;
    return result;
  } finally {
    if (!wrong) for (const limit of counted) await refundOne(db, limit);
  }
}
