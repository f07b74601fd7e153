import fc from "fast-check";
import { SAMPLING_RATES } from "@els/core/samples/limits";
import { createFakeClock, settle } from "@test/fakeClock";
import { openNodeSqlite } from "@test/nodeSqlite";
import { createRig } from "@test/recordingRig";

/** A database whose process dies in the middle of whatever it does, `statements` statements after `killAfter` is called. */
function mortalSqlite(clock) {
  const sqlite = openNodeSqlite();
  const mortal = { ...sqlite, diedAt: null };
  let left = Infinity;
  mortal.killAfter = (statements) => (left = statements);
  for (const method of ["execAsync", "runAsync", "getAllAsync", "getFirstAsync"]) {
    mortal[method] = (...args) => {
      if (left-- > 0) return sqlite[method](...args);
      mortal.diedAt ??= clock.now();
      return new Promise(() => {});
    };
  }
  /** What the next launch finds: only what was committed. */
  mortal.remains = () => {
    if (sqlite.raw.inTransaction) sqlite.raw.exec("ROLLBACK");
    return sqlite;
  };
  return mortal;
}

test("a kill at a random moment loses at most 5 s, and the next launch closes the session at its last sample", async () => {
  const scenario = fc.tuple(fc.constantFrom(...SAMPLING_RATES), fc.integer({ min: 6000, max: 70_000 }), fc.nat(20));
  const survives = async ([rateHz, runMs, statements]) => {
    const clock = createFakeClock();
    const sqlite = mortalSqlite(clock);
    const rig = await createRig({ clock, sqlite, rateHz });
    const { id, startedAt } = await rig.record();
    await clock.advance(runMs);
    sqlite.killAfter(statements);
    while (sqlite.diedAt === null) await clock.advance(500);

    const next = await createRig({ clock: createFakeClock(clock.now() + 60_000), sqlite: sqlite.remains() });
    const samples = await next.samples(id);
    const last = samples.at(-1).ts;
    expect(sqlite.diedAt - (last + 1000 / rateHz)).toBeLessThanOrEqual(5000);
    expect(samples).toHaveLength(((last - startedAt) * rateHz) / 1000 + 1);
    expect(await next.journal.session(id, 100)).toMatchObject({ endedAt: last, recordedMinutes: expect.closeTo(samples.length / rateHz / 60) });
    expect(next.recorder.get()).toMatchObject({ session: null, ended: { reason: "interrupted", at: last } });
  };
  await fc.assert(fc.asyncProperty(scenario, survives), { seed: 3, numRuns: 20 });
});

test("a session with no sample closes too", async () => {
  const rig = await createRig({ signal: null });
  const { id, startedAt } = await rig.record();
  const next = await createRig({ sqlite: rig.sqlite });
  expect(await next.journal.session(id, 100)).toMatchObject({ endedAt: startedAt, recordedMinutes: 0, meanStress: null, edaCurve: [] });
});

test("a full disk stops the recording with a message, and keeps what was saved", async () => {
  const rig = await createRig({ rateHz: 10 });
  const { id } = await rig.record();
  await rig.clock.advance(20_000);
  rig.sqlite.raw.pragma(`max_page_count = ${rig.sqlite.raw.pragma("page_count", { simple: true })}`);
  for (let minute = 0; minute < 10 && rig.recorder.get().session; minute++) await rig.clock.advance(60_000);

  const samples = await rig.samples(id);
  expect(samples.length).toBeGreaterThan(150);
  expect(samples.at(-1).ts - samples[0].ts).toBe((samples.length - 1) * 100);
  expect(rig.recorder.get()).toMatchObject({ session: null, ended: { reason: "storage", at: samples.at(-1).ts } });
  expect(rig.background.running).toBe(false);
});

test("when not even the end can be written, Start says so, and closes that session once there is room", async () => {
  const rig = await createRig();
  const first = await rig.record();
  await rig.clock.advance(10_000);
  rig.sqlite.raw.pragma("query_only = ON");
  await rig.clock.advance(5000);
  expect(rig.recorder.get()).toMatchObject({ session: null, ended: { reason: "storage" } });
  await expect(rig.recorder.start()).rejects.toMatchObject({ code: "storage" });
  expect(rig.recorder.get()).toMatchObject({ session: null, ended: { reason: "storage" } });

  rig.sqlite.raw.pragma("query_only = OFF");
  await rig.record();
  await settle();
  expect((await rig.journal.session(first.id, 100)).endedAt).toBe((await rig.samples(first.id)).at(-1).ts);
});
