import { createConnection } from "./connection";
import { migrate } from "./migrations";

// secure_delete overwrites deleted health data instead of leaving it in free pages. The web build ignores WAL.
const PRAGMAS = "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;";

/** Takes an open expo-sqlite database and returns the migrated, queued connection. */
export async function openDatabase(sqlite) {
  await sqlite.execAsync(PRAGMAS);
  const db = createConnection(sqlite);
  await migrate(db);
  return db;
}
