// Runs Node with the given arguments and TEST_POSTGRES_URL, which makes the test harness use a throwaway PostgreSQL.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres } from "./postgresCluster.js";

const postgres = await startPostgres();
const tests = spawn(process.execPath, process.argv.slice(2), { stdio: "inherit", env: { ...process.env, TEST_POSTGRES_URL: postgres.url } });
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => tests.kill(signal));
const [code] = await once(tests, "exit");
process.exit(code ?? 1);
