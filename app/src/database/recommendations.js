/** The account's last list from the server, or null if it never had one. */
export async function readRecommendations(tx, accountId) {
  const row = await tx.first("SELECT list_json FROM recommendations WHERE account_id = ?", [accountId]);
  return row ? JSON.parse(row.list_json) : null;
}

export const writeRecommendations = (tx, accountId, list) =>
  tx.run("INSERT OR REPLACE INTO recommendations VALUES (?, ?)", [accountId, JSON.stringify(list)]);
