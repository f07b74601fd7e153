import { ApiError } from "@els/core/api/errors";
import { MAX_BATCH_SAMPLES } from "@els/core/samples/limits";
import { InvalidMinuteError, mergeMinutes, packMinute, totalsOfPacked, unpackMinute } from "@els/core/samples/packedMinute";

const unknownSession = () => new ApiError("session_unknown", "You have no session with this id and rate. Upload the session first.");

/** Checks each minute, and gives it as `{ startTs, bytes, count, edaSum, stressSum }`. */
function readBatch({ minutes, samplingRateHz }) {
  let total = 0;
  return minutes.map(({ startTs, data }, index) => {
    const bytes = Buffer.from(data, "base64");
    try {
      const totals = totalsOfPacked(bytes, samplingRateHz);
      total += totals.count;
      if (total > MAX_BATCH_SAMPLES) throw new ApiError("too_large", `A batch may hold ${MAX_BATCH_SAMPLES} samples.`);
      return { startTs, bytes, ...totals };
    } catch (error) {
      throw error instanceof InvalidMinuteError ? new ApiError("invalid_request", `body.minutes.${index}: ${error.message}`) : error;
    }
  });
}

// The lock makes a deletion wait, or finds the session gone. The minutes' bytes travel as one value, since an array would be sent as hex.
const INSERT_MINUTES = {
  name: "insert-minutes",
  text: `
    WITH session AS (
      SELECT s.key FROM "StudySession" s
      WHERE s."participantId" = (SELECT id FROM "Participant" WHERE "userId" = $1::uuid) AND s.id = $2::uuid AND s."samplingRateHz" = $3::int
      FOR KEY SHARE
    ), inserted AS (
      INSERT INTO "SampleMinute" ("startAt", "sessionKey", count, "edaSum", "stressSum", data)
      SELECT to_timestamp(r.seconds), session.key, r.count, r."edaSum", r."stressSum", substr($4::bytea, r.from, r.length)
      FROM session, json_to_recordset($5::text::json) AS r(seconds bigint, count int, "edaSum" int, "stressSum" int, "from" int, length int)
      ON CONFLICT DO NOTHING RETURNING 1
    ) SELECT key, (SELECT count(*)::int FROM inserted) AS inserted FROM session`,
};

/** The usual batch takes this one statement. */
async function insertNewMinutes(runPrepared, userId, { sessionId, samplingRateHz }, minutes) {
  let from = 1;
  const rows = minutes.map(({ startTs, bytes: { length }, count, edaSum, stressSum }) => {
    from += length;
    return { seconds: startTs / 1000, count, edaSum, stressSum, from: from - length, length };
  });
  const bytes = Buffer.concat(minutes.map((minute) => minute.bytes));
  const [session] = await runPrepared(INSERT_MINUTES, [userId, sessionId, samplingRateHz, bytes, JSON.stringify(rows)]);
  if (!session) throw unknownSession();
  return session;
}

/** Adds to stored minutes the samples that they lack. Where both have a slot, the stored sample stays. */
function mergeIntoStored(db, sessionKey, rateHz, minutes) {
  return db.$transaction(async (tx) => {
    const [session] = await tx.$queryRaw`SELECT key FROM "StudySession" WHERE key = ${sessionKey}::int FOR NO KEY UPDATE`;
    if (!session) throw unknownSession();
    const sent = new Map(minutes.map(({ startTs, bytes }) => [startTs, bytes]));
    const stored = await tx.sampleMinute.findMany({ where: { sessionKey, startAt: { in: minutes.map(({ startTs }) => new Date(startTs)) } } });
    for (const { startAt, count, data } of stored) {
      const merged = mergeMinutes(unpackMinute(data, rateHz), unpackMinute(sent.get(startAt.getTime()), rateHz));
      if (merged.offsets.length === count) continue;
      const bytes = packMinute(merged, rateHz);
      await tx.sampleMinute.updateMany({ where: { sessionKey, startAt }, data: { ...totalsOfPacked(bytes, rateHz), data: bytes } });
    }
  });
}

export async function storeSamples({ db, runPrepared, user, body: batch }) {
  const minutes = readBatch(batch);
  const { key, inserted } = await insertNewMinutes(runPrepared, user.id, batch, minutes);
  if (inserted < minutes.length) await mergeIntoStored(db, key, batch.samplingRateHz, minutes);
  return { sessionId: batch.sessionId, received: minutes.reduce((sum, { count }) => sum + count, 0) };
}
