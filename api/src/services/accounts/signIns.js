import { DAY, HOUR, later } from "../../clock.js";
import { hashOf, newSecret } from "./secrets.js";

export const ACCESS_LIFETIME = HOUR;
export const REFRESH_LIFETIME = 90 * DAY;

function newPair(now) {
  const tokens = { accessToken: newSecret(), refreshToken: newSecret() };
  const hashes = { accessHash: hashOf(tokens.accessToken), refreshHash: hashOf(tokens.refreshToken) };
  return { tokens, row: { ...hashes, issuedAt: now, accessExpiresAt: later(now, ACCESS_LIFETIME) } };
}

export async function startSignIn(db, { userId, now }) {
  const { tokens, row } = newPair(now);
  await db.signIn.create({
    data: { userId, lastRefreshHash: row.refreshHash, refreshedAt: now, tokens: { create: { ...row, parentHash: row.refreshHash } } },
    select: { id: true },
  });
  return tokens;
}

export async function findRefreshToken(db, { refreshToken, now }) {
  const pair = await db.tokenPair.findUnique({ where: { refreshHash: hashOf(refreshToken) } });
  return pair && later(pair.issuedAt, REFRESH_LIFETIME) > now ? pair : null;
}

/**
 * A refresh token can be spent again until one of its successors is, because the reply may have been lost. Any older token
 * shows that two parties hold this sign-in, and ends it for both. Returns whether the token was still good.
 */
export async function spendRefreshToken(db, { pair, now }) {
  const { count } = await db.signIn.updateMany({
    where: { id: pair.signInId, lastRefreshHash: { in: [pair.refreshHash, pair.parentHash] } },
    data: { lastRefreshHash: pair.refreshHash, refreshedAt: now },
  });
  if (count === 0) await db.signIn.deleteMany({ where: { id: pair.signInId } });
  return count === 1;
}

export async function continueSignIn(db, { pair, now }) {
  const { tokens, row } = newPair(now);
  await db.tokenPair.create({ data: { ...row, parentHash: pair.refreshHash, signInId: pair.signInId } });
  return tokens;
}

/** Ends the sign-in that a refresh or access token belongs to. */
export async function endSignIn(db, token) {
  const hash = hashOf(token);
  const pair = await db.tokenPair.findFirst({ where: { OR: [{ refreshHash: hash }, { accessHash: hash }] } });
  if (pair) await db.signIn.deleteMany({ where: { id: pair.signInId } });
}

const ACCESS_TOKENS = {
  name: "access-tokens",
  text: `
    SELECT t."accessHash", t."accessExpiresAt", u.id, u.username, u.name, u.role FROM unnest($1::text[]) AS wanted(hash),
      LATERAL (SELECT * FROM "TokenPair" WHERE "accessHash" = wanted.hash LIMIT 1) t,
      LATERAL (SELECT u.* FROM "SignIn" s JOIN "User" u ON u.id = s."userId" WHERE s.id = t."signInId" LIMIT 1) u`,
};

/** The user of each access token, or null where it is unknown or has expired. */
export async function findUsersByAccessTokens(runPrepared, { accessTokens, now }) {
  const hashes = accessTokens.map(hashOf);
  const rows = await runPrepared(ACCESS_TOKENS, [hashes]);
  const users = new Map(rows.map(({ accessHash, accessExpiresAt, ...user }) => [accessHash, accessExpiresAt > now ? user : null]));
  return hashes.map((hash) => users.get(hash) ?? null);
}
