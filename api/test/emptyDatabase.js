import { randomUUID } from "node:crypto";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { databaseFolder, openEmbedded } from "../src/database/embedded.js";
import { openPostgres } from "../src/database/postgres.js";
import { createPglite } from "../src/database/syncedPglite.js";

const { dependencies } = createRequire(import.meta.url)("../package.json");
const CACHE = fileURLToPath(new URL("../node_modules/.cache/", import.meta.url));
const TEMPLATE = `${CACHE}pglite-${dependencies["@electric-sql/pglite"]}`;

/** Creating a PGlite takes seconds and copying one doesn't, so tests start from a cached one that has no tables yet. */
async function template() {
  if (!existsSync(TEMPLATE)) {
    mkdirSync(CACHE, { recursive: true });
    const draft = mkdtempSync(`${TEMPLATE}-`);
    await createPglite(databaseFolder(draft));
    if (!existsSync(TEMPLATE)) renameSync(databaseFolder(draft), TEMPLATE);
    rmSync(draft, { recursive: true });
  }
  return TEMPLATE;
}

export async function prepareDataDir(dataDir) {
  if (!existsSync(databaseFolder(dataDir))) cpSync(await template(), databaseFolder(dataDir), { recursive: true });
}

/** The major version of PostgreSQL whose files the embedded database writes. */
export const embeddedFormat = async () => readFileSync(join(await template(), "PG_VERSION"), "utf8").trim();

/** Runs a dump's SQL on a database that no server has opened yet. */
export async function restoreDump({ databaseUrl, dataDir }, sql, log) {
  const engine = await (databaseUrl ? openPostgres(databaseUrl, log) : openEmbedded(dataDir));
  await engine.transaction((tx) => tx.exec(sql)).finally(engine.close);
}

/** Makes a database on the PostgreSQL server at `serverUrl`, and returns its URL. */
export async function createPostgresDatabase(serverUrl) {
  const name = `test_${randomUUID().slice(0, 8)}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`CREATE DATABASE ${name}`).finally(() => client.end());
  return new URL(`/${name}`, serverUrl).href;
}
