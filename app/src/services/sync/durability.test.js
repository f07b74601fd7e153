import { readFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "@els/core/samples/limits";
import { DEMO_STUDY_CODE as code } from "@els/core/sync/studyCode";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { createFakeClock, settle } from "@test/fakeClock";
import { createMemoryFiles } from "@test/memoryFiles";
import { openNodeSqlite } from "@test/nodeSqlite";
import { withRealServer } from "@test/realServer";
import { startSyncingPhone } from "@test/syncingPhone";
import { addDays, dateOf } from "@/entities/calendar";
import { createExporter } from "@/services/export/createExporter";

const SAMPLES = /^POST \/sync\/samples/;
const SEED = Number(process.env.SEED ?? 5);
const server = withRealServer({ demo: true });

/** A phone on a database file whose every statement passes through `phone.aroundStatement(run)`. */
async function startWatchedPhone(options) {
  const user = await server.createUser();
  const sqlite = openNodeSqlite(join(server.dataDir, `${user.id}.db`));
  let phone;
  for (const [name, method] of Object.entries(sqlite).filter(([key]) => key.endsWith("Async")))
    sqlite[name] = (...args) => (phone?.aroundStatement ? phone.aroundStatement(() => method(...args)) : method(...args));
  phone = await startSyncingPhone(server, { user, code, sqlite, syncContext: true, ...options });
  return phone;
}

/** Resolves to a function that gives a table's rows. */
async function phoneExport({ db, clock }, pause = () => {}) {
  const files = createMemoryFiles();
  const exporter = createExporter({ db, files, pause });
  const lastDate = dateOf(clock.now());
  await exporter.start({ firstDate: addDays(lastDate, -1), lastDate, format: "csv", include: { samples: true, mood: true, sessions: true } });
  expect(exporter.get().status).toBe("done");
  return (table) => parse([...files.disk].find(([name]) => name.startsWith(table))[1], { columns: true });
}

async function researchersExport({ study }) {
  const { pseudonym } = study.get().participant;
  const folder = join(server.dataDir, pseudonym);
  await server.operator("export-study", code, folder);
  return (table) => parse(readFileSync(join(folder, `${table}.csv`)), { columns: true }).filter((row) => Object.values(row)[0] === pseudonym);
}

const LINES = {
  samples: (row) => [row.ts_iso, row.session_id, Number(row.eda_us), row.stress].join(),
  mood: (row) => [row.ts_iso, row.valence, row.arousal, row.activity, row.place, row.note].join(),
  sessions: (row) => [row.session_id, row.started_iso ?? row.started_at, row.ended_iso ?? row.ended_at, row.sampling_rate_hz].join(),
};
const linesOf = (rowsOf, table) => rowsOf(table).map(LINES[table]);

/** Keeps recording and syncing until `isOver`. A killed app's calls never return, so it doesn't wait for them. */
async function keepBusy(phone, isOver) {
  let over = false;
  isOver.then(() => (over = true));
  while (!over) {
    await Promise.race([isOver, phone.study.syncNow()]);
    await phone.clock.advance(6000);
  }
}

const KILLS = {
  /** After a number of statements, which may be in the middle of a transaction. */
  async app(phone, { statements }) {
    let left = statements;
    const killed = new Promise((resolve) => {
      phone.aroundStatement = (run) => run().finally(() => left-- === 0 && resolve(phone.kill()));
    });
    await keepBusy(phone, killed);
    await phone.relaunch();
  },

  /** While a batch is on its way, which then arrives all the same. */
  async upload(phone, { afterServer }) {
    const gate = phone.line.hold(SAMPLES, { afterServer });
    await keepBusy(phone, gate.reached);
    await phone.relaunch();
    gate.release();
  },

  /** SIGKILL, some milliseconds into a request or as soon as it is answered. */
  async server(phone, { delayMs, afterServer }) {
    const killed = new Promise((resolve) => {
      const fault = (forward) => {
        const reply = forward();
        resolve((afterServer ? reply : sleep(delayMs)).then(server.kill));
        return reply;
      };
      phone.line.disturb(SAMPLES, fault, 1);
    });
    await keepBusy(phone, killed);
    await server.start();
    await phone.recorder.stop();
  },
};

test(`under random kills of app and server, the researcher's export equals the phone's (seed ${SEED})`, async () => {
  const rounds = fc.record({
    seconds: fc.oneof({ weight: 9, arbitrary: fc.integer({ min: 6, max: 70 }) }, fc.constant(540)),
    statements: fc.nat(120),
    delayMs: fc.nat(15),
    afterServer: fc.boolean(),
  });
  const victims = Object.entries({ app: 14, upload: 4, server: 3 }).flatMap(([victim, times]) => Array(times).fill(victim));
  const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: SEED, numRuns, unbiased: true });
  const [order] = sample(fc.shuffledSubarray(victims, { minLength: victims.length }), 1);
  const phone = await startWatchedPhone({ syncEnabled: true });

  for (const [index, round] of sample(rounds, victims.length).entries()) {
    phone.setOnline(false);
    await phone.startRecording();
    await phone.pass(1000 * round.seconds);
    await phone.logMood();
    phone.setOnline(true);
    await KILLS[order[index]](phone, round);
  }
  await phone.study.syncNow();

  const [ours, theirs] = [await phoneExport(phone), await researchersExport(phone)];
  expect(ours("sessions")).toHaveLength(victims.length);
  expect(ours("samples").length).toBeGreaterThan(5000);
  for (const table of Object.keys(LINES)) expect(linesOf(theirs, table)).toEqual(linesOf(ours, table));
  expect(new Set(await phone.states())).toEqual(new Set(["synced"]));
}, 240_000);

test("recording at 10 Hz while syncing, exporting and deleting another session meets no lock and loses no sample", async () => {
  const start = Date.now();
  const [busy, quiet] = [await startWatchedPhone({ clock: createFakeClock(start) }), await startWatchedPhone({ clock: createFakeClock(start) })];
  const [otherId] = await Promise.all([busy, quiet].map((phone) => phone.record(18 * MINUTE_MS)));
  await busy.logMood();
  const [sessionId, quietId] = await Promise.all([busy, quiet].map((phone) => phone.startRecording()));
  const from = busy.clock.now();
  // The clock races ahead of the real server, so no request may time out by it.
  for (const { clock } of [busy, quiet]) clock.timersFrozen = true;

  // As on a phone, each statement takes a while, and readings arrive in between.
  const errors = [];
  busy.aroundStatement = (run) =>
    settle()
      .then(run)
      .catch((error) => (errors.push(error), Promise.reject(error)));
  const uploading = busy.line.hold(SAMPLES);
  const awaitSave = () => new Promise((resolve) => busy.recorder.onSaved(resolve));
  let deleting;
  async function betweenExportSteps() {
    await awaitSave();
    deleting ??= (uploading.release(), busy.journal.deleteSession(otherId));
  }
  async function disturb() {
    await busy.settings.update({ syncEnabled: true });
    await uploading.reached;
    await phoneExport(busy, betweenExportSteps);
    await Promise.all([deleting, busy.idle()]);
  }
  let over = false;
  const disturbing = disturb().finally(() => (over = true));
  while (!over) await busy.clock.advance(250);
  await disturbing;
  await quiet.clock.advance(busy.clock.now() - from);
  await Promise.all([busy, quiet].map((phone) => phone.recorder.stop()));
  await busy.study.syncNow();

  const samplesOf = (rowsOf, id) =>
    rowsOf("samples")
      .filter((row) => row.session_id === id)
      .map((row) => [row.ts_iso, Number(row.eda_us)]);
  const stored = await phoneExport(busy);
  const expected = samplesOf(await phoneExport(quiet), quietId);
  expect(errors).toEqual([]);
  expect(expected.length).toBeGreaterThan(100);
  expect(samplesOf(stored, sessionId)).toEqual(expected);
  expect(samplesOf(await researchersExport(busy), sessionId)).toEqual(expected);
  expect([stored("sessions").length, stored("samples").length, await busy.states()]).toEqual([1, expected.length, ["synced", "synced"]]);
}, 240_000);
