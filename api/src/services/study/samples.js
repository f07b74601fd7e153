import { ApiError } from "@els/core/api/errors";
import { MAX_BATCH_SAMPLES } from "@els/core/samples/limits";
import { InvalidMinuteError, mergeMinutes, packMinute, unpackMinute } from "@els/core/samples/packedMinute";

const unknownSession = () => new ApiError("session_unknown", "You have no session with this id and rate. Upload the session first.");

function unpackBatch({ minutes, samplingRateHz }) {
  let total = 0;
  const unpacked = minutes.map(({ startTs, data }, index) => {
    const bytes = Buffer.from(data, "base64");
    try {
      const samples = unpackMinute(bytes, samplingRateHz);
      total += samples.offsets.length;
      if (total > MAX_BATCH_SAMPLES) throw new ApiError("too_large", `A batch may hold ${MAX_BATCH_SAMPLES} samples.`);
      return { startAt: new Date(startTs), bytes, samples };
    } catch (error) {
      throw error instanceof InvalidMinuteError ? new ApiError("invalid_request", `body.minutes.${index}: ${error.message}`) : error;
    }
  });
  return { minutes: unpacked, total };
}

const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);
const totalsOf = ({ edas, levels }) => ({ count: edas.length, edaSum: sumOf(edas), stressSum: sumOf(levels) });

/** The usual batch takes this one statement. The lock makes a deletion wait, or finds the session gone. */
async function insertNewMinutes(db, userId, { sessionId, samplingRateHz }, minutes) {
  let from = 1;
  const rows = minutes.map(({ startAt, bytes, samples }) => {
    from += bytes.length;
    return { seconds: startAt / 1000, ...totalsOf(samples), from: from - bytes.length, length: bytes.length };
  });
  const [session] = await db.$queryRaw`
    WITH session AS (
      SELECT s.key FROM "Participant" p JOIN "StudySession" s ON s."participantId" = p.id
      WHERE p."userId" = ${userId}::uuid AND s.id = ${sessionId}::uuid AND s."samplingRateHz" = ${samplingRateHz}::int FOR KEY SHARE OF s
    ), inserted AS (
      INSERT INTO "SampleMinute" ("startAt", "sessionKey", count, "edaSum", "stressSum", data)
      SELECT to_timestamp(r.seconds), session.key, r.count, r."edaSum", r."stressSum", substr(${Buffer.concat(minutes.map(({ bytes }) => bytes))}::bytea, r.from, r.length)
      FROM session, json_to_recordset(${JSON.stringify(rows)}::text::json)
        AS r(seconds bigint, count int, "edaSum" int, "stressSum" int, "from" int, length int)
      ON CONFLICT DO NOTHING RETURNING 1
    ) SELECT key, (SELECT count(*)::int FROM inserted) AS inserted FROM session`;
  if (!session) throw unknownSession();
  return session;
}

/** Adds to stored minutes the samples that they lack. Where both have a slot, the stored sample stays. */
function mergeIntoStored(db, sessionKey, rateHz, minutes) {
  return db.$transaction(async (tx) => {
    const [session] = await tx.$queryRaw`SELECT key FROM "StudySession" WHERE key = ${sessionKey}::int FOR NO KEY UPDATE`;
    if (!session) throw unknownSession();
    const sent = new Map(minutes.map(({ startAt, samples }) => [startAt.getTime(), samples]));
    const stored = await tx.sampleMinute.findMany({ where: { sessionKey, startAt: { in: minutes.map(({ startAt }) => startAt) } } });
    for (const { startAt, count, data } of stored) {
      const merged = mergeMinutes(unpackMinute(data, rateHz), sent.get(startAt.getTime()));
      if (merged.offsets.length === count) continue;
      await tx.sampleMinute.updateMany({ where: { sessionKey, startAt }, data: { ...totalsOf(merged), data: packMinute(merged, rateHz) } });
    }
  });
}

export async function storeSamples(db, userId, batch) {
  const { minutes, total } = unpackBatch(batch);
  const { key, inserted } = await insertNewMinutes(db, userId, batch, minutes);
  if (inserted < minutes.length) await mergeIntoStored(db, key, batch.samplingRateHz, minutes);
  return { sessionId: batch.sessionId, received: total };
}
