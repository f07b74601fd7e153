import { MINUTE } from "./clock.js";
import { removeExpired } from "./services/accounts/expiry.js";

export const HOUSEKEEPING_MS = 10 * MINUTE;

/** Tidies the database on a timer. Returns the function that stops it. */
export function startHousekeeping({ database, clock, log }) {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running
      .then(() => removeExpired(database.db, clock.now()))
      .then(database.tidy)
      .catch((error) => log.failure("Housekeeping", error));
  }, HOUSEKEEPING_MS);
  return () => (clearInterval(timer), running);
}
