const MAX_AHEAD_MS = 30_000;
const MAX_BEHIND_MS = 600_000;
const JITTER_MS = 1000;

/** Returns a function that tells the time since this call. Either clock can fall short: one can be set back, the other stops in sleep. */
export function startStopwatch(clock) {
  const wall = clock.now();
  const monotonic = clock.monotonic();
  return () => Math.max(clock.now() - wall, clock.monotonic() - monotonic);
}

/**
 * The time that samples are dated in: the phone's clock at the start, carried on by the monotonic clock.
 * When the phone's clock pulls ahead, either someone changed it or the phone slept. The ring's dates tell which.
 */
export function createSessionTime(clock) {
  const wallOffset = () => clock.now() - clock.monotonic();
  let offset = wallOffset();
  let knownWallOffset = offset;

  const now = () => Math.round(clock.monotonic() + offset);

  /** `slept(lead)` decides whether the phone clock's new lead is time that really passed. */
  function reconcile(slept) {
    const lead = wallOffset() - knownWallOffset;
    if (Math.abs(lead) < JITTER_MS) return;
    if (lead > 0 && slept(lead)) offset += lead;
    knownWallOffset += lead;
  }

  return {
    now,
    restart() {
      offset = knownWallOffset = wallOffset();
    },
    /** For a time stamp during a silence, which the phone may have slept through. */
    nowAfterSilence: () => now() + Math.max(0, Math.round(wallOffset() - knownWallOffset)),
    /** After a silence there is no reading to ask, and sleep is far likelier than a changed clock. */
    resume: () => reconcile(() => true),
    /** Whether a reading dated `ts` is believable. If not, the ring's clock needs setting. */
    admits(ts) {
      reconcile((lead) => ts < now() - MAX_BEHIND_MS || ts > now() + lead / 2);
      const ahead = ts - now();
      return ahead <= MAX_AHEAD_MS && ahead >= -MAX_BEHIND_MS;
    },
  };
}
