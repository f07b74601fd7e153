/** Empties whatever tables the database has, so that a new one cannot be forgotten. */
export async function emptyAllTables(tx) {
  const tables = await tx.all("SELECT name FROM sqlite_master WHERE type = 'table'");
  await tx.exec("PRAGMA defer_foreign_keys = ON");
  for (const { name } of tables) await tx.run(`DELETE FROM "${name}"`);
}

/** The write-ahead log still holds the pages as they were before a deletion. Call it outside a transaction. */
export const truncateLog = (tx) => tx.exec("PRAGMA wal_checkpoint(TRUNCATE)");
