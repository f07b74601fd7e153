import { startStopwatch } from "@/entities/sessionTime";

const RETRY_MS = 5000;
const GIVE_UP_MS = 120_000;

/** Calls `attempt` every 5 s, and `giveUp` after 2 minutes, until stopped. */
export function startRetries({ clock, attempt, giveUp }) {
  const elapsed = startStopwatch(clock);
  const cancelDeadline = clock.after(GIVE_UP_MS, giveUp);
  let cancelNext = clock.after(RETRY_MS, function retry() {
    cancelNext = clock.after(RETRY_MS, retry);
    attempt();
  });

  return {
    /** A locked iPhone runs no timers, so whoever is woken asks the clock. */
    isOverdue: () => elapsed() > GIVE_UP_MS,
    stop() {
      cancelDeadline();
      cancelNext();
    },
  };
}
