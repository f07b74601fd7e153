import { ApiError } from "@els/core/api/errors";
import { hashOf } from "./secrets.js";

// A limit is `{ key, burst, refillMs }`: `burst` wrong guesses at once, then one for every `refillMs`. Its one row holds the time at
// which all counted guesses are forgotten, so that counting is a single statement that several processes can share.

const rowKey = ({ key }) => hashOf(JSON.stringify(key));

/** How long until this limit allows another guess. */
export async function waitMs(db, limit, now) {
  const row = await db.guessCount.findUnique({ where: { key: rowKey(limit) } });
  return row ? Math.max(0, row.drainedAt - now - (limit.burst - 1) * limit.refillMs) : 0;
}

/** Counts a guess, unless the limit is used up. Returns whether it did. */
export async function countGuess(db, limit, now) {
  const step = `${limit.refillMs} milliseconds`;
  const full = new Date(now.getTime() + (limit.burst - 1) * limit.refillMs).toISOString();
  const counted = await db.$executeRaw`
    INSERT INTO "GuessCount" AS g VALUES (${rowKey(limit)}, ${now.toISOString()}::timestamptz + ${step}::interval)
    ON CONFLICT ("key") DO UPDATE SET "drainedAt" = GREATEST(g."drainedAt" + ${step}::interval, EXCLUDED."drainedAt")
    WHERE g."drainedAt" <= ${full}::timestamptz`;
  return counted === 1;
}

function uncountGuess(db, limit) {
  return db.$executeRaw`UPDATE "GuessCount" SET "drainedAt" = "drainedAt" - ${`${limit.refillMs} milliseconds`}::interval WHERE "key" = ${rowKey(limit)}`;
}

/**
 * Runs `guess`, which gives something truthy when it was right, or refuses with 429. Guesses are counted before they are tried, so
 * parallel ones can't slip through; right ones are then taken back. Call it outside a transaction, whose rollback would undo the count.
 */
export async function limitGuesses(db, { limits, now }, guess) {
  const counted = [];
  let wrong = false;
  try {
    for (const limit of limits) {
      if (!(await countGuess(db, limit, now))) {
        const retryAfterSeconds = Math.max(1, Math.ceil((await waitMs(db, limit, now)) / 1000));
        throw Object.assign(new ApiError("rate_limited", `Too many wrong guesses. Try again in ${retryAfterSeconds} s.`), { retryAfterSeconds });
      }
      counted.push(limit);
    }
    const result = await guess();
    wrong = !result;
    return result;
  } finally {
    if (!wrong) for (const limit of counted) await uncountGuess(db, limit);
  }
}
