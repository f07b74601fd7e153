import { ApiError } from "@els/core/api/errors";
import { HOUR, later } from "../clock.js";
import { hashOf } from "./accounts/secrets.js";

// A limit is `{ key, burst, refillMs }`: `burst` units at once, then one for every `refillMs`. Its one row holds the time at which all
// spent units are forgotten, so that spending is a single statement that several processes can share.

const rowKey = ({ key }) => hashOf(JSON.stringify(key));
const intervalOf = (limit, units) => `${units * limit.refillMs} milliseconds`;

/** How long until this limit allows `units` more. */
export async function waitMs(db, limit, now, units = 1) {
  const row = await db.guessCount.findUnique({ where: { key: rowKey(limit) } });
  return row ? Math.max(0, row.drainedAt - now - (limit.burst - units) * limit.refillMs) : 0;
}

/** Spends `units`, unless fewer are left. Returns whether it did. */
export async function spend(db, limit, now, units = 1) {
  const step = intervalOf(limit, units);
  const full = later(now, (limit.burst - units) * limit.refillMs).toISOString();
  // Only a clock that was wrong leaves a count this far ahead. It starts afresh, or it would lock its owner out for as long as the error.
  const impossible = later(now, limit.burst * limit.refillMs + HOUR).toISOString();
  const counted = await db.$executeRaw`
    INSERT INTO "GuessCount" AS g VALUES (${rowKey(limit)}, ${now.toISOString()}::timestamptz + ${step}::interval)
    ON CONFLICT ("key") DO UPDATE SET "drainedAt" = GREATEST(
      CASE WHEN g."drainedAt" <= ${full}::timestamptz THEN g."drainedAt" + ${step}::interval END, EXCLUDED."drainedAt")
    WHERE g."drainedAt" <= ${full}::timestamptz OR g."drainedAt" > ${impossible}::timestamptz`;
  return counted === 1;
}

/** Spends `units`, or refuses with a 429 that gives the `reason` and says when they will be there. */
export async function spendOrRefuse(db, limit, { now, units = 1, reason }) {
  if (await spend(db, limit, now, units)) return;
  const retryAfterSeconds = Math.max(1, Math.ceil((await waitMs(db, limit, now, units)) / 1000));
  throw Object.assign(new ApiError("rate_limited", `${reason} Try again in ${retryAfterSeconds} s.`), { retryAfterSeconds });
}

export function refundOne(db, limit) {
  return db.$executeRaw`UPDATE "GuessCount" SET "drainedAt" = "drainedAt" - ${intervalOf(limit, 1)}::interval WHERE "key" = ${rowKey(limit)}`;
}
