import { randomUUID } from "node:crypto";
import { hashOf } from "../src/services/accounts/secrets.js";
import { startSignIn } from "../src/services/accounts/signIns.js";

const NEVER = new Date("2200-01-01");

/**
 * Signs in the user of that name, who is made first if need be. The access token outlives any move of the clock, unless
 * `expiring` asks for the real lifetime.
 */
export async function signedInUser(
  db,
  now,
  { role = "student", username = `test-${randomUUID().slice(0, 8)}`, name = `Test ${role}`, expiring } = {},
) {
  const user = await db.user.upsert({
    where: { username },
    create: { username, name, role, createdAt: now },
    update: {},
    select: { id: true, username: true, name: true, role: true },
  });
  const tokens = await startSignIn(db, { userId: user.id, now });
  if (!expiring) await db.tokenPair.update({ where: { accessHash: hashOf(tokens.accessToken) }, data: { accessExpiresAt: NEVER } });
  return { ...user, ...tokens };
}
