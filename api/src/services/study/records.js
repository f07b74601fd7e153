import { ApiError } from "@els/core/api/errors";

const instantOf = (ts) => (ts === null ? null : new Date(ts).toISOString());
// PostgreSQL stores neither NUL nor half a character, and one odd note must not hold up a phone's uploads.
const storable = (note) => note?.toWellFormed().replaceAll("\0", "\ufffd");

/** Holds the participant until the transaction ends: a deletion then either waits and removes the batch too, or has come first. */
async function lockParticipant(tx, userId, participantId) {
  const [participant] = await tx.$queryRaw`
    SELECT p.id, p."studyId", e."erasedAt" FROM "Participant" p LEFT JOIN "StudyErasure" e USING ("userId")
    WHERE p."userId" = ${userId}::uuid AND p.id = ${participantId}::uuid FOR NO KEY UPDATE OF p`;
  if (!participant) throw new ApiError("not_participating", "This participant is not yours, or was deleted. Join a study first.");
  return participant;
}

function storeRecords({ db, user, body, now }, { tsOf, refusalOf = () => null, upsert }) {
  return db.$transaction(async (tx) => {
    const participant = await lockParticipant(tx, user.id, body.participantId);
    const clockError = now - body.sentAt;
    const isErased = (record) => participant.erasedAt !== null && tsOf(record) + clockError < participant.erasedAt;
    const outcomes = body.records.map((record) => ({
      id: record.id,
      outcome: isErased(record) ? "before_deletion" : (refusalOf(record) ?? "stored"),
    }));
    const accepted = body.records.filter((_, index) => outcomes[index].outcome === "stored");
    await upsert(tx, participant, accepted);
    return { outcomes };
  });
}

function upsertSessions(tx, participant, sessions) {
  const rows = sessions.map(({ context, startedAt, endedAt, ...session }) => ({
    ...session,
    startedAt: instantOf(startedAt),
    endedAt: instantOf(endedAt),
    note: storable(context?.note),
  }));
  return tx.$executeRaw`
    INSERT INTO "StudySession" AS s ("participantId", "studyId", id, revision, "startedAt", "endedAt", "samplingRateHz", "timeZone", simulated, note)
    SELECT ${participant.id}::uuid, ${participant.studyId}::uuid, r.* FROM json_to_recordset(${JSON.stringify(rows)}::text::json)
      AS r(id uuid, revision int, "startedAt" timestamptz, "endedAt" timestamptz, "samplingRateHz" int, "timeZone" text, simulated boolean, note text)
    ON CONFLICT ("participantId", id) DO UPDATE SET revision = excluded.revision, "endedAt" = excluded."endedAt", note = COALESCE(excluded.note, s.note)
    WHERE excluded.revision >= s.revision`;
}

function upsertMoodEntries(tx, participant, entries) {
  const rows = entries.map(({ context, ts, ...entry }) => ({ ...entry, ...context, at: instantOf(ts), note: storable(context?.note) }));
  return tx.$executeRaw`
    INSERT INTO "MoodEntry" AS m ("participantId", "studyId", id, revision, at, "sessionId", valence, arousal, activity, place, note)
    SELECT ${participant.id}::uuid, ${participant.studyId}::uuid, r.* FROM json_to_recordset(${JSON.stringify(rows)}::text::json)
      AS r(id uuid, revision int, at timestamptz, "sessionId" uuid, valence int, arousal int, activity text, place text, note text)
    ON CONFLICT ("participantId", id) DO UPDATE SET
      revision = excluded.revision, at = excluded.at, valence = excluded.valence, arousal = excluded.arousal,
      "sessionId" = COALESCE(excluded."sessionId", CASE WHEN excluded.at = m.at THEN m."sessionId" END),
      activity = COALESCE(excluded.activity, m.activity), place = COALESCE(excluded.place, m.place), note = COALESCE(excluded.note, m.note)
    WHERE excluded.revision >= m.revision`;
}

export const storeSessions = (call) =>
  storeRecords(call, {
    tsOf: (session) => session.startedAt,
    refusalOf: (session) => (session.simulated && !call.config.demo ? "simulated" : null),
    upsert: upsertSessions,
  });

export const storeMoodEntries = (call) => storeRecords(call, { tsOf: (entry) => entry.ts, upsert: upsertMoodEntries });
