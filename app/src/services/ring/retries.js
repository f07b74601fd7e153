import { startStopwatch } from "@/entities/sessionTime";

const RETRY_MS = 5000;
const GIVE_UP_MS = 120_000;
const MOST_HURRIED = 3;

/** Calls `attempt` every 5 s, and `giveUp` after 2 minutes, until stopped. `staysAwake()` says whether timers are sure to run. */
export function startRetries({ clock, staysAwake, attempt, giveUp }) {
  const elapsed = startStopwatch(clock);
  let hurried = [];
  const cancelDeadline = clock.after(GIVE_UP_MS, giveUp);
  let cancelNext = clock.after(RETRY_MS, function retry() {
    cancelNext = clock.after(RETRY_MS, retry);
    attempt();
  });

  return {
    /** A sleeping phone runs no timers, so whoever wakes it asks the clock. That can't tell sleep from a clock set forward; the timer can. */
    isOverdue: () => !staysAwake() && elapsed() > GIVE_UP_MS,
    /** An attempt broke off half-way. Without timers no other would follow, so this makes one now, but never in a tight loop. */
    hurry() {
      hurried = [...hurried.filter((at) => elapsed() - at < RETRY_MS), elapsed()];
      if (hurried.length <= MOST_HURRIED) attempt();
    },
    stop() {
      cancelDeadline();
      cancelNext();
    },
  };
}
