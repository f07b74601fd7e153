import { randomUUID } from "node:crypto";
import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { databaseFolder } from "../src/database/embedded.js";
import { createPglite } from "../src/database/syncedPglite.js";

const { dependencies } = createRequire(import.meta.url)("../package.json");
const CACHE = fileURLToPath(new URL("../node_modules/.cache/", import.meta.url));
const TEMPLATE = `${CACHE}pglite-${dependencies["@electric-sql/pglite"]}`;

/** Creating a PGlite takes seconds and copying one doesn't, so tests start from a cached one that has no tables yet. */
export async function prepareDataDir(dataDir) {
  if (!existsSync(TEMPLATE)) {
    mkdirSync(CACHE, { recursive: true });
    const draft = mkdtempSync(`${TEMPLATE}-`);
    await createPglite(databaseFolder(draft));
    if (!existsSync(TEMPLATE)) renameSync(databaseFolder(draft), TEMPLATE);
    rmSync(draft, { recursive: true });
  }
  if (!existsSync(databaseFolder(dataDir))) cpSync(TEMPLATE, databaseFolder(dataDir), { recursive: true });
}

/** Makes a database on the PostgreSQL server at `serverUrl`, and returns its URL. */
export async function createPostgresDatabase(serverUrl) {
  const name = `test_${randomUUID().slice(0, 8)}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`CREATE DATABASE ${name}`).finally(() => client.end());
  return new URL(`/${name}`, serverUrl).href;
}
