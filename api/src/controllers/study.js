import { ApiError } from "@els/core/api/errors";
import { MINUTE } from "../clock.js";
import { limitGuesses } from "../services/accounts/guessLimit.js";
import { countFeedback, eraseFeedback } from "../services/feedback/erasure.js";
import { recommend } from "../services/recommendations/recommend.js";
import { countStudyData, eraseStudyData } from "../services/study/erasure.js";
import { describeParticipation, enterStudy } from "../services/study/participants.js";
import { storeMoodEntries, storeSessions } from "../services/study/records.js";
import { storeSamples } from "../services/study/samples.js";
import { findStudyByCode } from "../services/study/studies.js";

const queued = (handle) => ({ before: ({ uploads }) => uploads.admit, handle });

async function joinStudy({ db, user, body, now }) {
  const limits = [{ key: ["study", user.id], burst: 10, refillMs: MINUTE }];
  const study = await limitGuesses(db, { limits, now }, () => findStudyByCode(db, body.code));
  if (!study) throw new ApiError("study_code_unknown", "No open study has this code.");
  await enterStudy(db, { studyId: study.id, userId: user.id });
  return describeParticipation(db, user.id, now);
}

const erasing =
  (...erasers) =>
  ({ db, user, now }) =>
    db.$transaction(async (tx) => {
      for (const erase of erasers) await erase(tx, user.id, now);
      return describeParticipation(tx, user.id, now);
    });

export const studyControllers = {
  getParticipation: ({ db, user, now }) => describeParticipation(db, user.id, now),
  joinStudy,
  uploadSessions: queued(storeSessions),
  uploadSamples: queued(storeSamples),
  uploadMoodEntries: queued(storeMoodEntries),
  listRecommendations: async ({ db, user, query, now }) => ({
    recommendations: await recommend(db, { userId: user.id, language: query.language, now }),
  }),
  countMyData: async ({ db, user }) => ({ ...(await countStudyData(db, user.id)), ...(await countFeedback(db, user.id)) }),
  deleteStudyData: erasing(eraseStudyData),
  deleteAllData: erasing(eraseStudyData, eraseFeedback),
};
