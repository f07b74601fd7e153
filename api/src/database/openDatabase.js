import { OperatorError } from "../operatorError.js";
import { migrate } from "./migrate.js";
import { PrismaClient } from "./prisma.js";

// Prisma's own limits of 2 and 5 s would refuse a hall that posts at once.
const TRANSACTION_LIMITS = { maxWait: 60_000, timeout: 60_000 };

// Each engine is loaded only when it is used.
async function openEngine({ databaseUrl, dataDir }, log) {
  return databaseUrl ? (await import("./postgres.js")).openPostgres(databaseUrl, log) : (await import("./embedded.js")).openEmbedded(dataDir);
}

/** Anyone can sign in to a demo, so a database is one or the other for life. */
async function claim(tx, demo, eitherKind) {
  await tx.query(`INSERT INTO "Installation" VALUES (1, $1) ON CONFLICT DO NOTHING`, [demo]);
  const { rows } = await tx.query(`SELECT "demo" FROM "Installation"`);
  if (eitherKind || rows[0].demo === demo) return;
  throw new OperatorError(
    demo
      ? "This data belongs to a real server, so the demo won't open it. Choose another DATA_DIR."
      : "This data belongs to the demo, so a real server won't open it. Choose another DATA_DIR.",
  );
}

/**
 * Opens and migrates the database. With `eitherKind`, it may be a demo's or a real server's.
 *
 * `db` is the Prisma client. `runPrepared({ name, text }, values)` goes straight to the driver, outside any transaction, and resolves to
 * the rows. It is for the statements that a hall runs thousands of times, where Prisma and planning cost more than the work.
 */
export async function openDatabase(config, log, { eitherKind } = {}) {
  const engine = await openEngine(config, log);
  try {
    await engine.transaction(async (tx) => {
      await migrate(tx);
      await claim(tx, config.demo, eitherKind);
    });
  } catch (error) {
    await engine.close();
    throw error;
  }
  const db = new PrismaClient({ adapter: engine.adapter, transactionOptions: TRANSACTION_LIMITS });
  return { db, runPrepared: engine.runPrepared, tidy: engine.tidy, copyTo: engine.copyTo, close: () => db.$disconnect().finally(engine.close) };
}
