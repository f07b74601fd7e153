import { EDA_UNITS_PER_MICRO_S, floorTo, MINUTE_MS, slotMs } from "@els/core/samples/limits";
import { insertSession } from "@/database/sessions";
import { newId } from "@/services/newId";
import { createSessionWriter } from "@/services/recorder/sessionWriter";

/** Stores a finished session through the recorder's writer, without a ring. `microS(seconds)` gives each sample, or null for a gap. */
export async function storeSession(db, { startedAt, minutes, rateHz = 1, microS, ownerId }) {
  const endedAt = startedAt + minutes * MINUTE_MS;
  const session = { id: newId(), deviceId: "test", startedAt, endedAt, samplingRateHz: rateHz, timeZone: "Europe/Berlin", ownerId };
  await db.write([], (tx) => insertSession(tx, session));
  const writer = createSessionWriter({ db, session, onRange() {}, onSaved() {}, onFailed() {} });
  for (let from = floorTo(startedAt, MINUTE_MS); from < endedAt; from += MINUTE_MS) {
    const samples = [];
    for (let ts = Math.max(from, startedAt); ts < Math.min(from + MINUTE_MS, endedAt); ts += slotMs(rateHz)) {
      const value = microS((ts - startedAt) / 1000);
      if (value !== null) samples.push({ ts, eda: Math.round(value * EDA_UNITS_PER_MICRO_S) });
    }
    writer.add(samples, from);
    if (!(await writer.save())) throw new Error("The session could not be stored.");
  }
  return session;
}
