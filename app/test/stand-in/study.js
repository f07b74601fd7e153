import { randomUUID } from "node:crypto";
import { ApiError } from "@els/core/api/errors";
import { normaliseJoinCode } from "@els/core/feedback/joinCode";
import { samplesOfMinute, unpackMinute } from "@els/core/samples/packedMinute";
import { DEMO_STUDY_CODE } from "@els/core/sync/studyCode";

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Sync and deletion for the demo's study. It counts what it is sent and keeps no values. `feedback` is the user's share of the courses. */
export function createStudyHandlers(feedback) {
  const participants = new Map();
  const deletions = new Map();

  function describe({ user, now }) {
    const { id } = participants.get(user.id) ?? {};
    const at = deletions.get(user.id);
    return {
      participant: id ? { id, pseudonym: `P-${id.slice(-12)}`, studyTitle: "Demo study", studyCode: DEMO_STUDY_CODE } : null,
      deletion: at ? { at, agoMs: Date.parse(now) - at } : null,
    };
  }

  const storing =
    (kind) =>
    ({ user, body, now }) => {
      const participant = participants.get(user.id);
      if (participant?.id !== body.participantId) throw new ApiError("not_participating");
      const deletedAt = (deletions.get(user.id) ?? -Infinity) + body.sentAt - Date.parse(now);
      const outcomes = body.records.map(({ id, ts, startedAt }) => ({ id, outcome: (ts ?? startedAt) < deletedAt ? "before_deletion" : "stored" }));
      for (const { id, outcome } of outcomes) if (outcome === "stored" && !participant[kind].has(id)) participant[kind].set(id, new Set());
      return { outcomes };
    };

  function deleteStudyData(request) {
    participants.delete(request.user.id);
    deletions.set(request.user.id, Date.parse(request.now));
    return describe(request);
  }

  return {
    getParticipation: describe,
    joinStudy(request) {
      if (normaliseJoinCode(request.body.code) !== normaliseJoinCode(DEMO_STUDY_CODE)) throw new ApiError("study_code_unknown");
      if (!participants.has(request.user.id)) participants.set(request.user.id, { id: randomUUID(), sessions: new Map(), moodEntries: new Map() });
      return describe(request);
    },
    uploadSessions: storing("sessions"),
    uploadMoodEntries: storing("moodEntries"),
    uploadSamples({ user, body: { sessionId, samplingRateHz, minutes } }) {
      const slots = participants.get(user.id)?.sessions.get(sessionId);
      if (!slots) throw new ApiError("session_unknown");
      const samples = minutes.flatMap(({ startTs, data }) => samplesOfMinute(startTs, unpackMinute(Buffer.from(data, "base64"), samplingRateHz)));
      for (const { ts } of samples) slots.add(ts);
      return { sessionId, received: samples.length };
    },
    // It keeps no values, so no rule has enough data.
    listRecommendations: () => ({ recommendations: [] }),
    countMyData({ user }) {
      const { sessions = new Map(), moodEntries = new Map() } = participants.get(user.id) ?? {};
      const samples = sum([...sessions.values()].map((slots) => slots.size));
      return { sessions: sessions.size, samples, moodEntries: moodEntries.size, ...feedback.count(user) };
    },
    deleteStudyData,
    deleteAllData(request) {
      feedback.erase(request.user);
      return deleteStudyData(request);
    },
  };
}
