/** Empties whatever tables the database has, so that a new one cannot be forgotten. */
export async function emptyAllTables(tx) {
  const tables = await tx.all("SELECT name FROM sqlite_master WHERE type = 'table'");
  await tx.exec("PRAGMA defer_foreign_keys = ON");
  for (const { name } of tables) await tx.run(`DELETE FROM "${name}"`);
}

/** Free pages still show how much there was, and the write-ahead log what it was. Call it outside a transaction. */
export const dropDeletedPages = (tx) => tx.exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)");
