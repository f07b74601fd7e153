/** Follows the system's time until it is set or advanced; from then on it stands still. It notes pauses in `slept` and skips them. */
export function settableClock(start) {
  let fixed = start === undefined ? null : new Date(start);
  const now = () => new Date(fixed ?? Date.now());
  const slept = [];
  return {
    now,
    slept,
    sleep: async (ms) => void slept.push(ms),
    set: (time) => void (fixed = new Date(time)),
    advance: (ms) => void (fixed = new Date(now().getTime() + ms)),
  };
}
