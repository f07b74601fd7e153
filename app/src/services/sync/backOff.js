import { MINUTE_MS } from "@els/core/samples/limits";
import { startStopwatch } from "@/entities/sessionTime";
import { RETRY_DELAYS_MS } from "@/entities/syncRules";

/** Counts failed runs and times the next. `onChange` gets `{ reason: "busy" | "failure", until }`, or null when nothing waits. */
export function createBackOff({ clock, onDue, onChange }) {
  let failures = 0;
  let wait = null;

  function endWait() {
    wait?.cancel();
    wait = null;
    onChange(null);
  }

  function startWait(reason, ms) {
    endWait();
    const elapsed = startStopwatch(clock);
    const started = { reason, fired: false, isOver: () => started.fired || elapsed() >= ms };
    started.cancel = clock.after(ms, () => {
      started.fired = true;
      onDue();
    });
    wait = started;
    onChange({ reason, until: clock.now() + ms });
  }

  function reset() {
    failures = 0;
    endWait();
  }

  return {
    reset,
    /** For callers that stand in for a frozen timer. */
    isDue: () => wait?.isOver() ?? false,
    /** Why the next run is not due yet, or null. */
    pending: () => (wait && !wait.isOver() ? wait.reason : null),
    /** A 429 uses up no retry. */
    busy: (ms) => startWait("busy", ms ?? MINUTE_MS),

    /** Returns whether a retry is left. A try before its time, as when the app is opened, uses up none. */
    fail() {
      if (wait && !wait.isOver()) return true;
      if (failures === RETRY_DELAYS_MS.length) {
        reset();
        return false;
      }
      startWait("failure", RETRY_DELAYS_MS[failures++]);
      return true;
    },
  };
}
