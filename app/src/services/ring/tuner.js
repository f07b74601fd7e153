import { createQueue } from "@/entities/queue";

const CLOCK_RETRY_MS = 1000;

/** Keeps the connected ring's mode, rate and clock as the recorder needs them. */
export function createTuner({ clock, time, store }) {
  const enqueue = createQueue();
  let wanted = { measuring: false, rateHz: null };
  let clockSetAt = -Infinity;
  let cancelCalibration = null;

  function setCalibration(ms) {
    cancelCalibration?.();
    cancelCalibration = ms ? clock.after(ms, () => setCalibration(0)) : null;
    store.set({ calibrating: ms > 0 });
  }

  function setClock(link) {
    clockSetAt = clock.monotonic();
    return link.setClock(time.now());
  }

  return {
    wanted: () => wanted,
    want(next) {
      wanted = next;
    },
    apply: (link) =>
      enqueue(async () => {
        await setClock(link);
        if (!wanted.measuring) return;
        const calibrationMs = await link.startMeasuring();
        if (calibrationMs) setCalibration(calibrationMs);
        store.set({ error: (await link.setRate(wanted.rateHz)) ? null : "rate-refused" });
      }),
    /** Waits for `apply`, which would otherwise wake the ring again. */
    standBy: (link) =>
      enqueue(() => {
        setCalibration(0);
        return link.standBy();
      }),
    /** Whether a reading's date can be believed. If not, the ring is told the time. */
    admits(link, { ts }) {
      if (cancelCalibration) setCalibration(0);
      if (time.admits(ts)) return true;
      // If this write fails, the next reading brings another.
      if (clock.monotonic() - clockSetAt >= CLOCK_RETRY_MS) setClock(link).catch(() => {});
      return false;
    },
  };
}
