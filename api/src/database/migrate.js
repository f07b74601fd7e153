import { readdirSync, readFileSync } from "node:fs";
import { OperatorError } from "../operatorError.js";

const FOLDER = new URL("../../prisma/migrations/", import.meta.url);

/**
 * Applies the committed SQL, all or nothing. Prisma's own tool isn't used because it downloads a binary.
 * `tx` is an open transaction with `query(sql, values)` and `exec(script)`.
 */
export async function migrate(tx) {
  // Processes that start together take turns.
  await tx.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
  await tx.exec(`CREATE TABLE IF NOT EXISTS "_migrations" ("name" TEXT PRIMARY KEY)`);
  const applied = (await tx.query(`SELECT "name" FROM "_migrations"`)).rows.map(({ name }) => name);
  const known = readdirSync(FOLDER).sort();

  const unknown = applied.find((name) => !known.includes(name));
  if (unknown)
    throw new OperatorError(`This database was written by a later release (migration ${unknown}). Install that release, or restore a backup.`);

  for (const name of known.filter((each) => !applied.includes(each))) {
    await tx.exec(readFileSync(new URL(`${name}/migration.sql`, FOLDER), "utf8"));
    await tx.query(`INSERT INTO "_migrations" VALUES ($1)`, [name]);
  }
}
