import Database from "better-sqlite3";

/** As on an iPhone, where every number binds as REAL and text ends at a NUL. Android and the web bind whole numbers as INTEGER. */
function bindable(value) {
  if (typeof value === "boolean") return Number(value);
  if (typeof value === "string") return value.includes("\0") ? value.slice(0, value.indexOf("\0")) : value;
  // An empty blob has no address, which SQLite takes for NULL.
  return value?.byteLength === 0 ? null : (value ?? null);
}

/** Blobs arrive as plain Uint8Arrays. A Buffer has more methods, and its `slice` doesn't copy. */
function withPlainBlobs(row) {
  for (const name in row) if (Buffer.isBuffer(row[name])) row[name] = new Uint8Array(row[name].buffer, row[name].byteOffset, row[name].length);
  return row;
}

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
    getAllAsync: async (sql, params) => prepared(sql).all(params.map(bindable)).map(withPlainBlobs),
    getFirstAsync: async (sql, params) => withPlainBlobs(prepared(sql).get(params.map(bindable)) ?? null),
    async runAsync(sql, params) {
      const { changes, lastInsertRowid } = prepared(sql).run(params.map(bindable));
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    closeAsync: async () => void raw.close(),
  };
}
