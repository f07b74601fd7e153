import { BackendError } from "@/services/backend/errors";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;

/**
 * A job that talks to the backend and never runs twice at once. It is repeated `everyMs` while someone watches and the app is in front,
 * and with `retries` after a failure. It never starts while the server's Retry-After lasts.
 */
export function createRoutine({ clock, foreground, ended }, job, { everyMs, retries = false }) {
  let running = null;
  let following = null;
  let cancelTimer = () => {};
  let watchers = 0;
  let failures = 0;
  let heldUntil = 0;

  const heldMs = () => Math.max(0, heldUntil - clock.monotonic());
  const isWatched = () => watchers > 0 && foreground.get().active;
  const wake = () => void run().catch(() => {});

  function schedule() {
    cancelTimer();
    if (ended.aborted || running) return;
    const retryMs = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    if (retries && failures) cancelTimer = clock.after(Math.max(retryMs, heldMs()), wake);
    else if (isWatched()) cancelTimer = clock.after(Math.max(everyMs, heldMs()), () => isWatched() && wake());
  }

  async function attempt() {
    if (ended.aborted) throw new BackendError("signed_out");
    if (heldMs() > 0) throw new BackendError("rate_limited");
    try {
      await job();
      failures = 0;
    } catch (error) {
      failures++;
      heldUntil = clock.monotonic() + (error.retryAfterMs ?? 0);
      throw error;
    }
  }

  /** Settles with a run that began after this call. */
  function run() {
    if (running) return (following ??= running.catch(() => {}).then(() => ((following = null), run())));
    cancelTimer();
    running = attempt().finally(() => {
      running = null;
      schedule();
    });
    return running;
  }

  const nudge = () => void (running || wake());
  const unsubscribe = foreground.subscribe(() => isWatched() && nudge());
  ended.addEventListener("abort", () => {
    cancelTimer();
    unsubscribe();
  });

  return {
    run,
    /** Like `run`, for a caller that doesn't wait. */
    wake,
    /** Like `wake`, but content with a run that is under way. */
    nudge,
    /** Returns a function that ends the watching. */
    watch() {
      watchers++;
      nudge();
      return () => {
        watchers--;
        schedule();
      };
    },
  };
}
