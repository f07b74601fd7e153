// At each release, `pnpm --filter @els/api keep-release` adds a folder here: a small database as that release wrote it, and what it
// answered from it. src/upgrade.test.js opens every folder. A published release's folder never changes. This needs PostgreSQL's programs.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { embeddedFormat } from "../emptyDatabase.js";
import { exportedTables } from "../exportedTables.js";
import { postgresProgram, startPostgres } from "../postgresCluster.js";
import { startTestApi } from "../testApi.js";
import { tellStory } from "./story.js";

const { version } = JSON.parse(readFileSync(new URL("../../../package.json", import.meta.url)));
const folder = new URL(`${version}/`, import.meta.url);
mkdirSync(folder);

const postgres = await startPostgres();
process.env.TEST_POSTGRES_URL = postgres.url;
const api = await startTestApi();
const { calls, studyId, secrets } = await tellStory(api);

const dump = execFileSync(postgresProgram("pg_dump"), ["--inserts", "--no-owner", api.config.databaseUrl], { encoding: "utf8" });
// Only psql knows the backslash commands.
writeFileSync(new URL("database.sql", folder), dump.replace(/^(?:--.*|\\\w+ .*|)\n/gm, ""));

const { codebook, ...tables } = await exportedTables(api.db, studyId);
const answered = [];
for (const { user, route, ...parts } of calls) {
  const { error, ...reply } = (await api.call(user, route, parts)).body;
  answered.push({ name: user.name, route, accessToken: user.accessToken, parts, reply });
}

const expected = { now: api.clock.now(), embeddedFormat: await embeddedFormat(), secrets, studyId, tables, calls: answered };
writeFileSync(new URL("expected.json", folder), `${JSON.stringify(expected).replaceAll(/(?=\{"(?:name|participant)":"[^"])/g, "\n")}\n`);
await api.close();
postgres.stop();
