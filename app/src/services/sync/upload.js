import { MAX_BATCH_SAMPLES } from "@els/core/samples/limits";
import { MAX_BATCH_MINUTES, MAX_BATCH_RECORDS } from "@els/core/sync/limits";
import { moodEntry, session } from "@els/core/sync/requests";
import { fromByteArray } from "base64-js";
import * as uploads from "@/database/uploads";
import { BackendError } from "@/services/backend/errors";

// Each schema keeps only its own fields, so nothing leaves but what is named here.
const KINDS = {
  sessions: {
    route: "uploadSessions",
    parse: (row, context) => session.safeParse({ ...row, simulated: row.simulated === 1, ...(context && { context: { note: row.note ?? "" } }) }),
  },
  moodEntries: { route: "uploadMoodEntries", parse: (row, context) => moodEntry.safeParse({ ...row, ...(context && { context: row }) }) },
};

async function sendRecords({ db, clock, call, participantId, onProgress }, kind, records) {
  const { outcomes } = await call(KINDS[kind].route, { participantId, sentAt: clock.now(), records });
  await db.write([], async (tx) => {
    for (const record of records) {
      const outcome = outcomes.find(({ id }) => id === record.id)?.outcome;
      if (outcome === "stored") await uploads.markRecordSent(tx, kind, record);
      else await (outcome === "before_deletion" ? uploads.markRecordWithheld : uploads.markRecordFailed)(tx, kind, record.id);
    }
  });
  if (outcomes.some(({ outcome }) => outcome === "stored")) onProgress();
}

async function uploadRecords(run, kind) {
  const { db, scope } = run;
  for (let after = 0; ;) {
    const rows = await db.read((tx) => uploads.readDueRecords(tx, { scope, kind, after, limit: MAX_BATCH_RECORDS }));
    if (!rows.length) return;
    after = rows[rows.length - 1].rowid;
    const records = [];
    for (const row of rows) {
      const { data } = KINDS[kind].parse(row, scope.context);
      // The server would refuse the whole batch for one record, such as one dated by a clock that was centuries off.
      if (data) records.push(data);
      else await db.write([], (tx) => uploads.markRecordFailed(tx, kind, row.id));
    }
    if (records.length) await sendRecords(run, kind, records);
  }
}

function firstBatchOf(minutes) {
  let samples = 0;
  return minutes.filter(({ count }) => (samples += count) <= MAX_BATCH_SAMPLES);
}

async function uploadSamples({ db, call, onProgress }, { id: sessionId, samplingRateHz }) {
  const limit = Math.min(MAX_BATCH_MINUTES, Math.floor(MAX_BATCH_SAMPLES / (60 * samplingRateHz)) + 2);
  for (let more = true; more;) {
    const due = await db.read((tx) => uploads.readDueMinutes(tx, sessionId, limit));
    if (!due.length) return;
    const batch = firstBatchOf(due);
    const minutes = batch.map(({ startTs, data }) => ({ startTs, data: fromByteArray(data) }));
    const receipt = await call("uploadSamples", { sessionId, samplingRateHz, minutes });
    if (receipt.sessionId !== sessionId) throw new BackendError("unreachable");
    await db.write([], (tx) => uploads.markMinutesSent(tx, sessionId, batch));
    // A running session always has a little more, which waits for the next run.
    more = batch.length < due.length || due.length === limit;
    onProgress();
  }
}

/**
 * Sends all that is due within `run.scope`. A record that the server won't take is marked failed and holds up no other.
 * `run` is `{ db, clock, scope, participantId, call(route, body), onProgress(), updateStates() }`.
 */
export async function uploadEverything(run) {
  const { db, scope } = run;
  await uploadRecords(run, "sessions");
  await uploadRecords(run, "moodEntries");
  await run.updateStates();
  for (const due of await db.read((tx) => uploads.readSessionsWithDueSamples(tx, scope))) {
    await uploadSamples(run, due).catch(async (error) => {
      if (error.code === "invalid_request") return db.write([], (tx) => uploads.markRecordFailed(tx, "sessions", due.id));
      if (error.code === "session_unknown") await db.write([], (tx) => uploads.markSessionUnsent(tx, due.id));
      throw error;
    });
    await run.updateStates();
  }
}
