import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathOf } from "@els/core/api/route";
import { routes } from "@els/core/api/routes";
import supertest from "supertest";
import { readConfig } from "../src/config.js";
import { startServer } from "../src/index.js";
import { createLog } from "../src/log.js";
import { createPostgresDatabase, prepareDataDir, restoreDump } from "./emptyDatabase.js";
import { settableClock } from "./settableClock.js";
import { signedInUser } from "./signedInUser.js";

/**
 * Starts the server in this process on a fresh database: PGlite, or PostgreSQL under `test:postgres`. Its clock stands at `now`.
 * `restore` is a dump to start from. Other options override the config. Start one per file; `createUser` keeps tests apart.
 */
export async function startTestApi({ now = "2026-10-19T08:00:00Z", restore, ...overrides } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "els-api-"));
  const postgres = process.env.TEST_POSTGRES_URL;
  const databaseUrl = postgres ? await createPostgresDatabase(postgres) : await prepareDataDir(dataDir);
  const clock = settableClock(now);
  const logged = [];
  const failures = [];
  const { info, failure } = createLog((line) => logged.push(line));
  const log = { info, failure: (what, error) => (failures.push(error), failure(what, error)) };

  const config = { ...readConfig({ PORT: "0", DATA_DIR: dataDir }), databaseUrl, webDir: join(dataDir, "web"), passwordCost: 4, ...overrides };
  if (restore) await restoreDump(config, restore, log);
  const server = await startServer(config, { clock, log });
  const http = supertest(`http://127.0.0.1:${server.config.port}`);

  /** Calls a route by name as `user` (null when signed out). Resolves to supertest's response. */
  function call(user, name, { body, ...parts } = {}) {
    const request = http[routes[name].method.toLowerCase()](pathOf(routes[name], parts));
    return (user ? request.auth(user.accessToken, { type: "bearer" }) : request).send(body);
  }

  /** Like `call`, but resolves to the reply's checked `data` and throws on a refusal. */
  async function data(user, name, parts) {
    const { status, body } = await call(user, name, parts);
    if (!body.ok) throw new Error(`${name} answered ${status} ${body.code}: ${status === 500 ? failures.at(-1)?.message : body.error}`);
    routes[name].reply?.parse(body.data);
    return body.data;
  }

  return {
    ...server,
    clock,
    logged,
    failures,
    http,
    call,
    data,
    createUser: (options) => signedInUser(server.db, clock.now(), options),
    async close() {
      await server.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}
