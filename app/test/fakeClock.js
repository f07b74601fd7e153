/** Lets every pending promise chain run, database writes included. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A clock that moves only when told to. */
export function createFakeClock(start = Date.parse("2027-01-12T08:15:00Z")) {
  const timers = new Set();
  let elapsed = 0;
  let offset = start;

  function schedule(ms, callback, canFreeze) {
    const timer = { due: elapsed + Math.max(0, ms), callback, canFreeze };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function nextDue(limit) {
    let next = null;
    for (const timer of timers) {
      if (timer.due <= limit && !(timer.canFreeze && clock.timersFrozen) && (!next || timer.due < next.due)) next = timer;
    }
    return next;
  }

  const clock = {
    // Whole milliseconds, like Date.now(), although the simulated ring sets fractional timers.
    now: () => Math.floor(offset + elapsed),
    monotonic: () => elapsed,
    after: (ms, callback) => schedule(ms, callback, true),

    /** As on a locked iPhone: time passes, but the app's timers don't fire. */
    timersFrozen: false,
    /** The world's clock, for a simulated ring or network: it neither freezes nor jumps. */
    outside: { now: () => start + elapsed, monotonic: () => elapsed, after: (ms, callback) => schedule(ms, callback, false) },
    /** Someone changes the phone's clock. */
    jump(ms) {
      offset += ms;
    },
    async advance(ms) {
      const end = elapsed + ms;
      await settle();
      for (let timer = nextDue(end); timer; timer = nextDue(end)) {
        timers.delete(timer);
        elapsed = Math.max(elapsed, timer.due);
        timer.callback();
        await settle();
      }
      elapsed = end;
    },
  };
  return clock;
}
