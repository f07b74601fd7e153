import { randomUUID } from "node:crypto";
import { floorTo, MINUTE_MS, slotMs } from "@els/core/samples/limits";
import { emptyMinute, packMinute, samplesOfMinute, unpackMinute } from "@els/core/samples/packedMinute";
import { createStudy } from "../src/services/study/studies.js";

/** `count` samples from the session's start, one in each slot. */
export const samplesOf = ({ startedAt, samplingRateHz }, count) =>
  Array.from({ length: count }, (_, index) => ({
    ts: startedAt + index * slotMs(samplingRateHz),
    edaMicroS: (30_000 + ((index * 37) % 900)) / 10_000,
    stressLevel: (index >> 4) % 101,
  }));

/** The body of POST /sync/samples for samples `{ ts, edaMicroS, stressLevel }` in time order. */
export function sampleBatch({ id, samplingRateHz }, samples) {
  const minutes = new Map();
  for (const { ts, edaMicroS, stressLevel } of samples) {
    const startTs = floorTo(ts, MINUTE_MS);
    if (!minutes.has(startTs)) minutes.set(startTs, emptyMinute());
    const { offsets, edas, levels } = minutes.get(startTs);
    offsets.push(ts - startTs);
    edas.push(Math.round(edaMicroS * 10_000));
    levels.push(stressLevel);
  }
  const packed = ([startTs, minute]) => ({ startTs, data: Buffer.from(packMinute(minute, samplingRateHz)).toString("base64") });
  return { sessionId: id, samplingRateHz, minutes: [...minutes].map(packed) };
}

/** Shorthands for one participant's uploads. New records are dated now by the server's clock. */
function participantOf(api, user, { id, pseudonym }) {
  const now = () => api.clock.now().getTime();
  const batchOf = (records) => ({ participantId: id, sentAt: now(), records });
  const newRecord = (fields) => ({ id: randomUUID(), revision: 1, ...fields });
  const newSession = (fields) =>
    newRecord({ startedAt: floorTo(now() + 999, 1000), endedAt: null, samplingRateHz: 10, timeZone: "Europe/Berlin", simulated: false, ...fields });
  const newMood = (fields) => newRecord({ ts: now(), sessionId: null, valence: 2, arousal: 4, ...fields });
  const add = (route, record) => api.data(user, route, { body: batchOf([record]) }).then(() => record);

  return {
    ...{ id, pseudonym, user, batchOf, newSession, newMood },
    addSession: (fields) => add("uploadSessions", newSession(fields)),
    addMood: (fields) => add("uploadMoodEntries", newMood(fields)),
    async addSamples(session, samples) {
      for (let start = 0; start < samples.length; start += 5000)
        await api.data(user, "uploadSamples", { body: sampleBatch(session, samples.slice(start, start + 5000)) });
    },
    storedMinutes: (session) =>
      api.db.sampleMinute.findMany({ where: { session: { participantId: id, id: session.id } }, orderBy: { startAt: "asc" } }),
    async storedSamples(session) {
      const minutes = await this.storedMinutes(session);
      return minutes.flatMap(({ startAt, data }) => samplesOfMinute(startAt.getTime(), unpackMinute(data, session.samplingRateHz)));
    },
  };
}

export const enrolIn = async (api, code, user) => participantOf(api, user, (await api.data(user, "joinStudy", { body: { code } })).participant);

/** A new study. `enrol(user?)` has that user, or a new one, join it. */
export async function createTestStudy(api) {
  const study = await createStudy(api.db, { title: "Test study", now: api.clock.now() });
  return { ...study, enrol: async (user) => enrolIn(api, study.code, user ?? (await api.createUser())) };
}
