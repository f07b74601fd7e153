import { MAX_UPLOAD_BYTES } from "../../sync/limits.js";
import * as replies from "../../sync/replies.js";
import * as requests from "../../sync/requests.js";
import { defineRoutes } from "../route.js";

const upload = (path, summary, body, reply) => ({ method: "POST", path: `/sync/${path}`, summary, body, reply, maxBodyBytes: MAX_UPLOAD_BYTES });
const onMe = (method, path, summary, rest) => ({ method, path: `/me/${path}`, summary, reply: replies.participation, ...rest });

export const studyRoutes = defineRoutes("Study", {
  getParticipation: onMe("GET", "study", "The user's study and pseudonym, and their latest deletion"),
  joinStudy: onMe("PUT", "study", "Take part in the study with this code", { body: requests.studyCode }),
  uploadSessions: upload("sessions", "Store new or edited sessions", requests.sessionBatch, replies.recordReceipt),
  uploadSamples: upload("samples", "Store up to 5,000 samples of an uploaded session, each once", requests.sampleBatch, replies.sampleReceipt),
  uploadMoodEntries: upload("mood", "Store new or edited mood entries", requests.moodBatch, replies.recordReceipt),
  listRecommendations: {
    method: "GET",
    path: "/recommendations",
    summary: "Study tips from the user's own synced data of the last 28 days",
    query: requests.languageQuery,
    reply: replies.recommendationList,
  },
  countMyData: onMe("GET", "data", "What a deletion would remove", { reply: replies.dataCounts }),
  deleteStudyData: onMe("DELETE", "study", "Delete the user's samples, sessions, mood entries and recommendations"),
  deleteAllData: onMe("DELETE", "data", "Delete the user's study data and feedback texts"),
});
