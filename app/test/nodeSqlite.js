import Database from "better-sqlite3";

// better-sqlite3 binds every number as REAL; expo-sqlite binds whole numbers and booleans as INTEGER.
const bindable = (value) => (Number.isSafeInteger(value) || typeof value === "boolean" ? BigInt(value) : value);

/** Real SQLite behind expo-sqlite's async interface. `raw` is the better-sqlite3 handle. */
export function openNodeSqlite(path = ":memory:") {
  const raw = new Database(path);
  const statements = new Map();

  function prepared(sql) {
    if (!statements.has(sql)) statements.set(sql, raw.prepare(sql));
    return statements.get(sql);
  }

  return {
    raw,
    execAsync: async (sql) => void raw.exec(sql),
    getAllAsync: async (sql, params) => prepared(sql).all(params.map(bindable)),
    getFirstAsync: async (sql, params) => prepared(sql).get(params.map(bindable)) ?? null,
    async runAsync(sql, params) {
      const { changes, lastInsertRowid } = prepared(sql).run(params.map(bindable));
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    closeAsync: async () => void raw.close(),
  };
}
