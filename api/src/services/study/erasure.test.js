import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import fc from "fast-check";
import { startTestApi } from "../../../test/testApi.js";
import { createTestCourse } from "../../../test/testCourse.js";
import { createTestStudy, sampleBatch, samplesOf } from "../../../test/testStudy.js";

const STUDY_TABLES = ["Participant", "StudySession", "SampleMinute", "MoodEntry"];

let api;
let study;
beforeAll(async () => (study = await createTestStudy((api = await startTestApi()))));
afterAll(() => api.close());

/** Every row of every table as text, so that a table added later is searched too. */
async function dump() {
  const tables = await api.db.$queryRaw`SELECT tablename::text AS name FROM pg_tables WHERE schemaname = current_schema()`;
  const rows = {};
  for (const { name } of tables)
    rows[name] = (await api.db.$queryRawUnsafe(`SELECT t::text AS text FROM "${name}" t ORDER BY 1`)).map(({ text }) => text);
  return rows;
}

const tablesHolding = (rows, text) =>
  Object.keys(rows)
    .filter((name) => rows[name].some((row) => row.includes(text)))
    .sort();

/** Three phones' worth of uploads, each going on until it is refused. Resolves to the refusals' codes. */
function keepUploading(participant, session, note, onStored) {
  const context = { activity: "exam", place: "home", note };
  const samples = samplesOf(session, 5000);
  const requests = [
    // Overlapping batches take both ways in: new minutes, and merging into stored ones.
    (turn) => ["uploadSamples", sampleBatch(session, samples.slice((turn * 450) % 4000, ((turn * 450) % 4000) + 1000))],
    () => ["uploadSessions", participant.batchOf([participant.newSession({ context: { note } })])],
    () => ["uploadMoodEntries", participant.batchOf([participant.newMood({ context })])],
  ];
  return Promise.all(
    requests.map(async (requestOf) => {
      for (let turn = 0; ; turn++) {
        const [route, body] = requestOf(turn);
        const { ok, code } = (await api.call(participant.user, route, { body })).body;
        if (!ok) return code;
        onStored();
      }
    }),
  );
}

const RACES = fc.sample(fc.tuple(fc.integer({ min: 1, max: 9 }), fc.nat(8)), { seed: 5, numRuns: 4, unbiased: true });

test.each(RACES.flatMap((race) => ["deleteStudyData", "deleteAllData"].map((route) => [route, ...race])))(
  "%s, sent after %i uploads and %i ms while more are under way, leaves only what it should",
  async (route, uploads, ms) => {
    const course = await createTestCourse(api);
    const secret = `Written in ${course.joinCode}`;
    const [user, classmate] = course.students;
    const staying = await study.enrol(classmate);
    const session = await staying.addSession();
    await staying.addSamples(session, samplesOf(session, 1500));
    await staying.addMood();
    const question = await course.comment(user, null, secret);
    await course.comment(classmate, question, "A reply");
    await course.remove(user, await course.comment(user, null, secret, { visibility: "teachers" }));
    await course.edit(user, await course.submit(user, await course.assign(), { body: secret }), { body: `${secret}, again` });
    const [before, threadBefore] = [await dump(), await course.thread(classmate)];

    const leaving = await study.enrol(user);
    // The same id as the other user's, since a phone chooses it.
    await leaving.addSession(session);
    let stored = 0;
    let refusals;
    await new Promise((resolve) => (refusals = keepUploading(leaving, session, secret, () => ++stored === uploads && resolve())));
    await sleep(ms);
    await api.data(user, route);
    expect(await refusals).toEqual(["session_unknown", "not_participating", "not_participating"]);
    expect(api.failures).toEqual([]);

    const after = await dump();
    for (const name of STUDY_TABLES) expect(after[name]).toEqual(before[name]);
    expect(tablesHolding(after, leaving.id)).toEqual([]);
    const thread = await course.thread(classmate);
    if (route === "deleteStudyData") return expect(thread).toEqual(threadBefore);

    expect([tablesHolding(before, secret), tablesHolding(after, secret)]).toEqual([["EarlierText", "Item"], []]);
    // The account, its memberships, the time of deletion and the placeholder above the reply.
    expect(tablesHolding(after, user.id)).toEqual(["FeedbackErasure", "Item", "Membership", "SignIn", "StudyErasure", "User"]);
    expect(await api.db.feedEntry.count({ where: { present: false, position: { gt: 0 } } })).toBe(0);
    expect(await api.db.item.findMany({ where: { authorId: user.id } })).toMatchObject([{ id: question.id, deleted: true, body: "" }]);
    expect(thread.slice(1)).toEqual(threadBefore.slice(1));
  },
);
