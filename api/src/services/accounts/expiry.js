import { later } from "../../clock.js";
import { REFRESH_LIFETIME } from "./signIns.js";

/** Removes the tokens, codes, links and counts that no longer have an effect. */
export async function removeExpired(db, now) {
  const tooOld = { lte: later(now, -REFRESH_LIFETIME) };
  await db.signIn.deleteMany({ where: { refreshedAt: tooOld } });
  await db.tokenPair.deleteMany({ where: { issuedAt: tooOld } });
  for (const table of [db.signInCode, db.teacherInvitation, db.resetLink]) await table.deleteMany({ where: { expiresAt: { lte: now } } });
  await db.guessCount.deleteMany({ where: { drainedAt: { lte: now } } });
}
