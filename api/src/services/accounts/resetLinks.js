import { HOUR, later } from "../../clock.js";
import { FormError, parseForm, resetForm } from "./credentials.js";
import { hashOf, newSecret } from "./secrets.js";

export const RESET_HOURS = 24;

/** The secret of a one-time link. It replaces the user's earlier one. */
export async function issueReset(db, { userId, now }) {
  const secret = newSecret();
  const link = { hash: hashOf(secret), expiresAt: later(now, RESET_HOURS * HOUR) };
  await db.resetLink.upsert({ where: { userId }, create: { userId, ...link }, update: link });
  return secret;
}

export const findReset = (db, { secret, now }) =>
  db.resetLink.findUnique({ where: { hash: hashOf(secret), expiresAt: { gt: now } }, include: { user: true } });

/** Also signs the user out everywhere, since someone else may have known the old password. Throws FormError. */
export async function resetPassword({ db, passwords }, { hash, userId, user }, form) {
  const passwordHash = await passwords.hash(parseForm(resetForm, { ...form, username: user.username }).password);
  await db.$transaction(async (tx) => {
    if ((await tx.resetLink.deleteMany({ where: { hash } })).count === 0) throw new FormError({ form: "linkUsed" });
    await tx.user.update({ where: { id: userId }, data: { passwordHash } });
    await tx.signInCode.deleteMany({ where: { userId } });
    await tx.signIn.deleteMany({ where: { userId } });
  });
}
