import { floorTo, slotMs } from "@els/core/samples/limits";
import { createLiveTrace } from "@/entities/liveTrace";
import { createSampler } from "@/entities/sampler";
import { startStopwatch } from "@/entities/sessionTime";

const SILENCE_MS = 3000;

/** Turns readings into samples, keeps the last five minutes for Live, and notices silence. `onFlow` hears when the stream starts or stops. */
export function createLiveStream({ clock, time, onSamples, onFlow }) {
  const trace = createLiveTrace();
  let sampler = null;
  let since = 0;
  let sinceReading = null;
  let cancelWatch = null;

  const isFlowing = () => sinceReading !== null && sinceReading() < SILENCE_MS;

  function pass(samples, newestReadingTs) {
    trace.append(samples);
    onSamples(samples, newestReadingTs);
  }

  /** Makes every slot final, since no reading will follow soon. */
  function flush() {
    if (sampler) pass(sampler.takeAll(), Infinity);
  }

  function pause() {
    if (!sinceReading) return;
    cancelWatch();
    sinceReading = null;
    flush();
    onFlow();
  }

  function watch() {
    cancelWatch = clock.after(SILENCE_MS - sinceReading(), () => (isFlowing() ? watch() : pause()));
  }

  return {
    isFlowing,
    flush,
    pause,
    /** Samples afresh, at `rateHz`, from the time `from` on. */
    restart(rateHz, from) {
      flush();
      since = floorTo(from, slotMs(rateHz));
      trace.dropFrom(since);
      sampler = createSampler(rateHz, from);
    },
    clear() {
      pause();
      trace.dropFrom(-Infinity);
    },
    add(reading) {
      if (!sampler.add(reading)) return;
      const resumed = sinceReading === null;
      sinceReading = startStopwatch(clock);
      pass(sampler.takeFinal(), reading.ts);
      if (!resumed) return;
      watch();
      onFlow();
    },
    view: (range, columns) => trace.view({ now: time.now(), provisional: sampler.provisional(), since, range, columns, isCurrent: isFlowing() }),
  };
}
