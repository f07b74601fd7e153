import { availableParallelism } from "node:os";
import { ApiError } from "@els/core/api/errors";
import Tinypool from "tinypool";

const MAX_WAITING = 1000;

/** bcrypt on worker threads, so that a hall which signs in doesn't hold up other requests. */
export function createPasswords({ passwordCost: cost }) {
  const pool = new Tinypool({
    filename: new URL("passwordWorker.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.min(4, Math.max(1, availableParallelism() - 1)),
    idleTimeout: 60_000,
  });

  function run(name, task) {
    if (pool.queueSize < MAX_WAITING) return pool.run(task, { name });
    throw Object.assign(new ApiError("rate_limited", "Too many sign-ins at once."), { retryAfterSeconds: 30 });
  }

  // Checking this takes as long as a real hash, so the time doesn't tell whether an account exists.
  const unmatchable = `$2b$${String(cost).padStart(2, "0")}$${".".repeat(53)}`;

  return {
    hash: (password) => run("hash", { password, cost }),
    matches: (password, passwordHash) => run("compare", { password, passwordHash: passwordHash ?? unmatchable }),
    close: () => pool.destroy(),
  };
}
