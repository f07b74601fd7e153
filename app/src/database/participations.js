import { writeRecommendations } from "./recommendations";
import { RECORD_KINDS } from "./syncStates";

export const NO_PARTICIPATION = { participant: null, deletionStamp: null, deletedAt: null, lastSyncAt: null };

export async function readParticipation(tx, accountId) {
  const row = await tx.first(
    `SELECT participant_json AS participant, deletion_stamp AS deletionStamp, deleted_at AS deletedAt, last_sync_at AS lastSyncAt
     FROM participations WHERE account_id = ?`,
    [accountId],
  );
  return row ? { ...row, participant: JSON.parse(row.participant) } : NO_PARTICIPATION;
}

export const writeParticipation = (tx, { accountId, participant, deletionStamp, deletedAt, lastSyncAt }) =>
  tx.run("INSERT OR REPLACE INTO participations VALUES (?, ?, ?, ?, ?)", [
    accountId,
    JSON.stringify(participant),
    deletionStamp,
    deletedAt,
    lastSyncAt,
  ]);

/** After a server-side deletion: all that the account has on this phone stays here for good. No date is asked, as clocks can be wrong. */
export async function withholdRecords(tx, accountId) {
  await writeRecommendations(tx, accountId, []);
  for (const { table } of Object.values(RECORD_KINDS))
    await tx.run(`UPDATE ${table} SET withheld = 1, sent_revision = 0, context_revision = 0, sync_state = 'local' WHERE owner_id = ?`, [accountId]);
}

/** Makes what was recorded before any sign-in the account's own. What is older than its last deletion is withheld. */
export async function claimRecords(tx, { accountId, deletedAt }) {
  for (const { table, time } of Object.values(RECORD_KINDS))
    await tx.run(`UPDATE ${table} SET owner_id = ?, withheld = ${time} <= ? WHERE owner_id IS NULL AND NOT example`, [accountId, deletedAt ?? -1]);
}
