import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { createPostgresDatabase } from "./emptyDatabase.js";

const DEBIAN = "/usr/lib/postgresql";

/** The path of a PostgreSQL program. Debian keeps them off the PATH. */
export function postgresProgram(name) {
  const newest = existsSync(DEBIAN) && Math.max(...readdirSync(DEBIAN).map(Number));
  return newest ? join(DEBIAN, String(newest), "bin", name) : name;
}

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** Starts a throwaway PostgreSQL with its default durability. `createDatabase()` gives the URL of a new, empty database. */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), "els-postgres-"));
  const options = { cwd: folder, env: { ...process.env, PGDATA: join(folder, "data") } };
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) {
    [options.uid, options.gid] = ["-u", "-g"].map((flag) => Number(execFileSync("id", [flag, "nobody"])));
    chownSync(folder, options.uid, options.gid);
  }
  const run = (name, ...args) => promisify(execFile)(postgresProgram(name), args, options);
  const port = await freePort();
  // A zone other than UTC, as at a university, shows times that lose theirs.
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c timezone=Europe/Berlin`;
  const start = () => run("pg_ctl", "start", "--wait", "--log", join(folder, "log"), "-o", settings);
  const crash = () => run("pg_ctl", "stop", "--mode=immediate");

  function stop() {
    process.off("exit", stop);
    if (existsSync(join(folder, "data/postmaster.pid"))) execFileSync(postgresProgram("pg_ctl"), ["stop", "--mode=immediate"], options);
    rmSync(folder, { recursive: true, force: true });
  }
  process.on("exit", stop);

  await run("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync");
  await start();
  const url = `postgresql://postgres@127.0.0.1:${port}/postgres`;
  return { url, createDatabase: () => createPostgresDatabase(url), crash, start, stop };
}
