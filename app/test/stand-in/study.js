import { randomUUID } from "node:crypto";
import { ApiError } from "@els/core/api/errors";
import { normaliseJoinCode } from "@els/core/feedback/joinCode";
import { emptyMinute, mergeMinutes, unpackMinute } from "@els/core/samples/packedMinute";
import { DEMO_STUDY_CODE } from "@els/core/sync/studyCode";
import { periodStart, recommendationsFrom } from "../../../api/src/services/recommendations/recommendationsFrom";

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The server's own rules, over what a participant has uploaded. */
function recommend({ sessions, moodEntries }, { language, now }) {
  const inPeriod = (ts) => ts >= periodStart(now) && ts <= now;
  const summariesOf = (minutes) => [...minutes].filter(([ts]) => inPeriod(ts)).map(([ts, { levels }]) => [ts, levels.length, sum(levels)]);
  const recent = {
    sessions: [...sessions.values()]
      .map((session) => ({ ...session, minutes: summariesOf(session.minutes) }))
      .filter(({ minutes }) => minutes.length),
    moods: [...moodEntries.values()].filter(({ ts }) => inPeriod(ts)).map(({ ts, valence, context }) => ({ at: new Date(ts), valence, ...context })),
  };
  return recommendationsFrom(recent, { language, now });
}

/** Sync, recommendations and deletion for the demo's study. `feedback` is the user's share of the courses. */
export function createStudyHandlers(feedback) {
  const participants = new Map();
  const deletions = new Map();

  const dataOf = (user) => participants.get(user.id) ?? { sessions: new Map(), moodEntries: new Map() };

  function describe({ user, now }) {
    const { id } = participants.get(user.id) ?? {};
    const at = deletions.get(user.id);
    return {
      participant: id ? { id, pseudonym: `P-${id.slice(-12)}`, studyTitle: "Demo study", studyCode: DEMO_STUDY_CODE } : null,
      deletion: at ? { at, agoMs: Date.parse(now) - at } : null,
    };
  }

  const storing =
    (kind, partsOfNew) =>
    ({ user, body, now }) => {
      const participant = participants.get(user.id);
      if (participant?.id !== body.participantId) throw new ApiError("not_participating");
      const deletedAt = (deletions.get(user.id) ?? -Infinity) + body.sentAt - Date.parse(now);
      const outcomes = body.records.map(({ id, ts, startedAt }) => ({ id, outcome: (ts ?? startedAt) < deletedAt ? "before_deletion" : "stored" }));
      for (const record of body.records.filter((_, index) => outcomes[index].outcome === "stored")) {
        const stored = participant[kind].get(record.id) ?? partsOfNew?.();
        if (!(stored?.revision > record.revision)) participant[kind].set(record.id, { ...stored, ...record });
      }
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
      if (!participants.has(request.user.id)) participants.set(request.user.id, { id: randomUUID(), ...dataOf(request.user) });
      return describe(request);
    },
    uploadSessions: storing("sessions", () => ({ minutes: new Map() })),
    uploadMoodEntries: storing("moodEntries"),
    uploadSamples({ user, body: { sessionId, samplingRateHz, minutes } }) {
      const stored = dataOf(user).sessions.get(sessionId)?.minutes;
      if (!stored) throw new ApiError("session_unknown");
      const sent = minutes.map(({ startTs, data }) => [startTs, unpackMinute(Buffer.from(data, "base64"), samplingRateHz)]);
      for (const [startTs, minute] of sent) stored.set(startTs, mergeMinutes(stored.get(startTs) ?? emptyMinute(), minute));
      return { sessionId, received: sum(sent.map(([, { offsets }]) => offsets.length)) };
    },
    listRecommendations: ({ user, query, now }) => ({ recommendations: recommend(dataOf(user), { language: query.language, now: new Date(now) }) }),
    countMyData({ user }) {
      const { sessions, moodEntries } = dataOf(user);
      const samples = sum([...sessions.values()].flatMap(({ minutes }) => [...minutes.values()].map(({ offsets }) => offsets.length)));
      return { sessions: sessions.size, samples, moodEntries: moodEntries.size, ...feedback.count(user) };
    },
    deleteStudyData,
    deleteAllData(request) {
      feedback.erase(request.user);
      return deleteStudyData(request);
    },
  };
}
