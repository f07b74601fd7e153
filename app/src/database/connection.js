import { createQueue } from "@/entities/queue";

/**
 * Puts an expo-sqlite database behind one queue. A read therefore never sees half a write, and no
 * caller meets a lock. Inside `read` and `write`, query through `tx`: the outer object would wait for itself.
 */
export function createConnection(sqlite) {
  const listeners = new Set();
  const enqueue = createQueue();

  const tx = {
    all: (sql, params = []) => sqlite.getAllAsync(sql, params),
    first: (sql, params = []) => sqlite.getFirstAsync(sql, params),
    run: (sql, params = []) => sqlite.runAsync(sql, params),
    exec: (sql) => sqlite.execAsync(sql),
  };

  const read = (work) => enqueue(() => work(tx));

  async function inTransaction(work) {
    await tx.exec("BEGIN IMMEDIATE");
    try {
      const result = await work(tx);
      await tx.exec("COMMIT");
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back by itself, and a second rollback fails.
      await tx.exec("ROLLBACK").catch(() => {});
      throw error;
    }
  }

  return {
    read,
    all: (sql, params) => read(() => tx.all(sql, params)),
    first: (sql, params) => read(() => tx.first(sql, params)),

    /** Runs `work` as one transaction, then tells listeners which `topics` changed. */
    async write(topics, work) {
      const result = await read(() => inTransaction(work));
      if (topics.length) listeners.forEach((listener) => listener(topics));
      return result;
    },

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => read(() => sqlite.closeAsync()),
  };
}
