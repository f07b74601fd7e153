import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { jest } from "@jest/globals";
import { prepareDataDir } from "../../test/emptyDatabase.js";
import { systemClock } from "../clock.js";
import { HOUSEKEEPING_MS, startHousekeeping } from "../housekeeping.js";
import { createLog } from "../log.js";
import { openDatabase } from "./openDatabase.js";

const log = createLog();
let dataDir, database, db;
const open = (options) => openDatabase({ dataDir, demo: false, ...options }, log);
const addUser = (client, username) => client.user.create({ data: { username, name: "Test Student", role: "student", createdAt: new Date() } });

beforeEach(async () => {
  dataDir = fs.mkdtempSync(join(tmpdir(), "els-embedded-"));
  await prepareDataDir(dataDir);
  database = await open();
  ({ db } = database);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await database.close();
  fs.rmSync(dataDir, { recursive: true });
});

test("each commit syncs the write-ahead log before it returns", async () => {
  const synced = [];
  const { fsyncSync } = fs;
  jest.spyOn(fs, "fsyncSync").mockImplementation((file) => (synced.push(fs.fstatSync(file).ino), fsyncSync(file)));
  const wal = join(dataDir, "postgres/pg_wal");
  const walFiles = fs.readdirSync(wal).map((name) => fs.statSync(join(wal, name)).ino);

  for (const commit of [() => addUser(db, "test-1"), () => db.$transaction((tx) => addUser(tx, "test-2"))]) {
    synced.length = 0;
    await commit();
    expect(synced.filter((inode) => walFiles.includes(inode))).not.toEqual([]);
  }
});

test("a commit that fails is not reported as done", async () => {
  await db.$executeRaw`CREATE TABLE "Late" ("n" INTEGER UNIQUE DEFERRABLE INITIALLY DEFERRED)`;
  await expect(db.$transaction((tx) => tx.$executeRaw`INSERT INTO "Late" VALUES (1), (1)`)).rejects.toThrow();
  await db.$transaction((tx) => addUser(tx, "test-after"));
  expect(await db.user.count()).toBe(1);
});

test("housekeeping vacuums and checkpoints, so rewritten rows don't grow the files", async () => {
  await db.$executeRaw`CREATE TABLE "Churn" AS SELECT n, repeat('x', 500) AS text FROM generate_series(1, 1000) n`;
  const look = async () =>
    (await db.$queryRaw`SELECT pg_relation_size('"Churn"')::int AS size, checkpoint_lsn::text AS lsn FROM pg_control_checkpoint()`)[0];
  const before = await look();
  const timers = jest.spyOn(globalThis, "setInterval");
  for (let round = 0; round < 8; round++) {
    await db.$executeRaw`UPDATE "Churn" SET n = n + 1`;
    const stop = startHousekeeping({ database, clock: systemClock, log });
    timers.mock.calls.findLast(([, ms]) => ms === HOUSEKEEPING_MS)[0]();
    await stop();
  }
  const after = await look();
  expect(after.size).toBeLessThan(3 * before.size);
  expect(after.lsn).not.toBe(before.lsn);
});

test("a database from a later release, or of the other kind, is refused and left as it is", async () => {
  await addUser(db, "test-kept");
  await database.close();
  await expect(open({ demo: true })).rejects.toThrow("belongs to a real server");

  database = await open();
  expect(await database.db.user.count()).toBe(1);
  await database.db.$executeRaw`INSERT INTO "_migrations" VALUES ('9999_future')`;
  await database.close();
  database = { close() {} };
  await expect(open()).rejects.toThrow("later release (migration 9999_future)");
});
