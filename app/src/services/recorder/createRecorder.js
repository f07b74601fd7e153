import { floorTo, MINUTE_MS } from "@els/core/samples/limits";
import { advanceRange } from "@/database/histogram";
import { closeOpenSession, insertSession } from "@/database/sessions";
import { timeZoneName } from "@/entities/calendar";
import { createQueue } from "@/entities/queue";
import { RecordingError } from "@/entities/recordingError";
import { hasConsent } from "@/entities/settings";
import { STARTING_RANGE } from "@/entities/stress";
import { newId } from "@/services/newId";
import { createStore } from "@/services/store";
import { createLiveStream } from "./liveStream";
import { createSessionWriter } from "./sessionWriter";
import { statusOf } from "./status";

export async function createRecorder({ db, clock, time, settings, ring, feed, background, simulated, lastAccountId }) {
  // On a full disk this fails, and the next Start closes the session instead.
  const interruptedAt = await db.write(["sessions"], closeOpenSession).catch(() => null);
  const store = createStore({
    status: "no-ring",
    session: null,
    ended: interruptedAt === null ? null : { reason: "interrupted", at: interruptedAt },
    learningRange: true,
    backgroundFailed: false,
  });
  const savedListeners = new Set();
  // Starts and ends take turns, so that a double tap opens one session.
  const enqueue = createQueue();
  let writer = null;
  let range = STARTING_RANGE;
  let previewMinute = null;
  let tuning = null;

  const showStatus = () => store.set({ status: statusOf(ring.get(), stream.isFlowing()) });
  const stream = createLiveStream({ clock, time, onSamples: (samples, newestTs) => writer?.add(samples, newestTs), onFlow: showStatus });
  const now = () => (stream.isFlowing() ? time.now() : time.nowAfterSilence());
  const announceSaved = () => [...savedListeners].forEach((listener) => listener());

  function adoptRange(next) {
    range = next;
    store.set({ learningRange: next.learning });
  }

  /** Without a session nothing is scored, but Live still needs the range. If that fails, it keeps the last one. */
  function previewRange() {
    const minute = floorTo(now(), MINUTE_MS);
    if (store.get().session || minute === previewMinute) return;
    previewMinute = minute;
    db.write([], (tx) => advanceRange(tx, minute)).then(adoptRange, () => {});
  }

  function tune(rateHz) {
    tuning = { measuring: hasConsent(settings.get()), rateHz };
    stream.restart(rateHz, time.now());
    return feed.configure(tuning);
  }

  function followSettings() {
    const { samplingRateHz } = settings.get();
    const measuring = hasConsent(settings.get());
    if (!store.get().session && (measuring !== tuning?.measuring || samplingRateHz !== tuning.rateHz)) tune(samplingRateHz);
  }

  function requireReady() {
    if (!hasConsent(settings.get())) throw new RecordingError("no-consent", "Recording needs consent.");
    if (ring.get().link !== "connected") throw new RecordingError("no-ring", "Recording needs a connected ring.");
  }

  async function open() {
    if (store.get().session) return;
    requireReady();
    const { samplingRateHz } = settings.get();
    time.restart();
    await tune(samplingRateHz);
    requireReady();
    const session = { id: newId(), startedAt: time.now(), samplingRateHz };
    const row = { ...session, deviceId: ring.get().device.id, timeZone: timeZoneName(), simulated, ownerId: lastAccountId() };
    const inserted = db.write(["sessions"], async (tx) => {
      await closeOpenSession(tx);
      await insertSession(tx, row);
    });
    // Readings count from now on. Their saves queue up behind the session's row.
    stream.restart(samplingRateHz, session.startedAt);
    writer = createSessionWriter({ db, session, onRange: adoptRange, onSaved: announceSaved, onFailed: () => end("storage") });
    store.set({ session, backgroundFailed: false });
    try {
      await inserted;
    } catch (cause) {
      writer = null;
      store.set({ session: null });
      throw new RecordingError("storage", "The session could not be stored.", { cause });
    }
    store.set({ ended: null });
    background.start().catch(() => store.set({ backgroundFailed: true }));
  }

  /** Without a `reason` the user stopped it, and it ends now. Otherwise it ends at its last sample. */
  function end(reason) {
    if (!writer) return enqueue(() => {});
    stream.flush();
    const closing = writer;
    const stoppedAt = now();
    writer = null;
    return enqueue(async () => {
      const complete = await closing.save();
      const endedAt = await db.write(["sessions"], (tx) => closeOpenSession(tx, complete && !reason ? stoppedAt : 0)).catch(() => null);
      const cause = complete && endedAt !== null ? reason : "storage";
      store.set({ session: null, ended: cause ? { reason: cause, at: endedAt ?? stoppedAt } : null });
      followSettings();
      announceSaved();
      // A service that won't stop only leaves its notification behind.
      background.stop().catch(() => {});
    });
  }

  async function stop() {
    await enqueue(() => {});
    await end(null);
  }

  feed.onReading((reading) => {
    if (!hasConsent(settings.get())) return;
    stream.add(reading);
    previewRange();
  });

  let { wear } = ring.get();
  ring.subscribe(() => {
    const state = ring.get();
    const takenOff = state.wear !== wear && state.wear !== "on-finger";
    wear = state.wear;
    if (takenOff || state.link !== "connected") stream.pause();
    if (state.link === "disconnected" && writer) end(state.error === "ring-lost" ? "ring-lost" : "disconnected");
    showStatus();
  });

  let consented = hasConsent(settings.get());
  settings.subscribe(() => {
    const withdrawn = consented && !hasConsent(settings.get());
    consented = hasConsent(settings.get());
    if (withdrawn) {
      end(null);
      stream.clear();
      ring.disconnect();
    }
    followSettings();
  });

  db.onChange((topics) => {
    if (!topics.includes("sessions")) return;
    previewMinute = null;
    previewRange();
  });

  followSettings();
  previewRange();

  return {
    get: store.get,
    subscribe: store.subscribe,
    start: () => enqueue(open),
    stop,
    dismissEnded: () => store.set({ ended: null }),
    onSaved(listener) {
      savedListeners.add(listener);
      return () => savedListeners.delete(listener);
    },
    /** The running session's time, which a change of the phone's clock doesn't move. */
    now,
    liveView: (columns) => stream.view(range, columns),
    /** Forgets what is only in memory. */
    clear() {
      stream.clear();
      store.set({ ended: null });
    },
  };
}
