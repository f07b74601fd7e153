/** Services take time only from a clock, so that tests can move it. */
export const systemClock = {
  /** Unix milliseconds. Jumps when the phone's clock is changed. */
  now: () => Date.now(),
  /** Milliseconds from an arbitrary start. Never jumps, but may stand still while the phone sleeps. */
  monotonic: () => performance.now(),
  /** Returns a function that cancels the call. */
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
