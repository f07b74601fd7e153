import { afterAll, beforeAll, expect, test } from "@jest/globals";
import fc from "fast-check";
import { startTestApi } from "../../../test/testApi.js";
import { createTestStudy, sampleBatch, samplesOf } from "../../../test/testStudy.js";
import { HOUR } from "../../clock.js";
import { findAdmission } from "../accounts/admissions.js";

let api;
let study;
beforeAll(async () => (study = await createTestStudy((api = await startTestApi()))));
afterAll(() => api.close());

const upload = ({ user }, session, samples) => api.call(user, "uploadSamples", { body: sampleBatch(session, samples) });
const outcomesOf = async ({ user }, route, body) => (await api.data(user, route, { body })).outcomes.map(({ outcome }) => outcome);

test("repeated, re-cut, reordered and parallel batches store each sample once", async () => {
  const participant = await study.enrol();
  const cuts = fc.array(fc.tuple(fc.nat(1999), fc.integer({ min: 1, max: 1500 })), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(cuts, async (ranges) => {
    const session = await participant.addSession();
    const samples = samplesOf(session, 2000);
    const batches = ranges.map(([from, length]) => samples.slice(from, from + length));
    await Promise.all(batches.map((batch) => participant.addSamples(session, batch)));
    await participant.addSamples(session, batches[0]);
    const sent = new Set(batches.flat());
    expect(await participant.storedSamples(session)).toEqual(samples.filter((sample) => sent.has(sample)));
    expect((await participant.storedMinutes(session)).reduce((sum, { count }) => sum + count, 0)).toBe(sent.size);
  });
  await fc.assert(property, { seed: 5, numRuns: 20 });
});

test("oversized and broken batches and simulated sessions are refused", async () => {
  const participant = await study.enrol();
  const session = await participant.addSession();
  expect((await upload(participant, session, samplesOf(session, 5001))).body.code).toBe("too_large");
  expect((await upload(participant, session, [{ ts: session.startedAt, edaMicroS: 300, stressLevel: 0 }])).body.error).toMatch(/outside/);
  expect(await participant.storedSamples(session)).toEqual([]);
  expect(await outcomesOf(participant, "uploadSessions", participant.batchOf([participant.newSession({ simulated: true })]))).toEqual(["simulated"]);
});

test("a study code admits a student, and guessing is slowed", async () => {
  expect((await findAdmission(api.db, study.code.toLowerCase(), api.clock.now())).role).toBe("student");
  const user = await api.createUser();
  const statuses = [];
  while (statuses.length < 11) statuses.push((await api.call(user, "joinStudy", { body: { code: "WRONG" } })).status);
  expect(statuses).toEqual([...Array(10).fill(404), 429]);
});

test("after joining again, old records stay out however far off the phone's clock is", async () => {
  const first = await study.enrol();
  const old = await first.addMood();
  api.clock.advance(HOUR);
  await api.data(first.user, "deleteStudyData");
  api.clock.advance(HOUR);
  const again = await study.enrol(first.user);
  expect((await api.call(first.user, "uploadMoodEntries", { body: first.batchOf([old]) })).body.code).toBe("not_participating");
  for (const error of [-48 * HOUR, 0, 48 * HOUR]) {
    const batch = again.batchOf([old, again.newMood()].map((entry) => ({ ...entry, ts: entry.ts + error })));
    expect(await outcomesOf(again, "uploadMoodEntries", { ...batch, sentAt: batch.sentAt + error })).toEqual(["before_deletion", "stored"]);
  }
});
