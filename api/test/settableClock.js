/** Follows the system's time until it is set or advanced; from then on it stands still between calls. */
export function settableClock(start) {
  let fixed = start === undefined ? null : new Date(start);
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set: (time) => void (fixed = new Date(time)),
    advance: (ms) => void (fixed = new Date(now().getTime() + ms)),
  };
}
