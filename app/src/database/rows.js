// Old SQLite builds take at most 999 parameters in a statement.
const MAX_PARAMETERS = 999;

/** Takes a JSON array as its one parameter. */
export const AMONG = "IN (SELECT value FROM json_each(?))";

/** "(?, ?), (?, ?)" for two rows of two values. */
export const placeholdersFor = (rows) => rows.map((row) => `(${row.map(() => "?").join(", ")})`).join(", ");

/** Writes many rows in few statements, since each one is a trip to a native thread. `sqlOf` takes the text that follows VALUES. */
export async function writeRows(tx, sqlOf, rows) {
  const perStatement = Math.floor(MAX_PARAMETERS / (rows[0]?.length ?? 1));
  for (let start = 0; start < rows.length; start += perStatement) {
    const part = rows.slice(start, start + perStatement);
    await tx.run(sqlOf(placeholdersFor(part)), part.flat());
  }
}
