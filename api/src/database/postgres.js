import { PrismaPg } from "@prisma/adapter-pg";
import pg from "pg";
import { OperatorError } from "../operatorError.js";

export function openPostgres(url, log) {
  const pool = new pg.Pool({
    connectionString: url,
    max: 10,
    connectionTimeoutMillis: 30_000,
    // A new connection is slow until it has read the catalogue and planned its statements.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    // Prisma sends and reads times without a zone.
    onConnect: (client) => client.query("SET TIME ZONE 'UTC'"),
  });
  pool.on("error", (error) => log.failure("An idle database connection", error));

  async function transaction(work) {
    const client = await pool.connect().catch((error) => {
      throw new OperatorError(`Cannot reach the database of DATABASE_URL: ${error.message || error.code}`);
    });
    try {
      await client.query("BEGIN");
      await work({ query: (sql, values) => client.query(sql, values), exec: (script) => client.query(script) });
      await client.query("COMMIT");
    } finally {
      // Closing the connection rolls back whatever is still open.
      client.release(true);
    }
  }

  const runPrepared = async (statement, values) => (await pool.query({ ...statement, values })).rows;

  return { adapter: new PrismaPg(pool), runPrepared, transaction, tidy: async () => {}, close: () => pool.end() };
}
