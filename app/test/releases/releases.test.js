import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { MIGRATIONS } from "@/database/migrations";
import { launchOn, readEverything } from "./readRelease";

const versions = readdirSync(__dirname).flatMap((name) => name.match(/^(.+)\.db$/)?.[1] ?? []);

describe.each(versions)("the database that release %s left on a phone", (version) => {
  const { launch, contents } = JSON.parse(readFileSync(join(__dirname, `${version}.json`), "utf8"));
  let phone;

  beforeEach(async () => {
    phone = await launchOn(join(__dirname, `${version}.db`), launch);
  });

  test("opens, and shows all that it showed then", async () => {
    expect(await phone.db.first("PRAGMA user_version")).toEqual({ user_version: MIGRATIONS.length });
    expect(await phone.db.all("PRAGMA foreign_key_check")).toEqual([]);
    expect(await readEverything(phone, launch.date)).toMatchObject(contents);
  });

  test("goes on sending its unsent work", async () => {
    await phone.feedback.refresh().catch(() => {});
    expect(JSON.stringify(phone.line.sent())).toMatch(/Work that waits.*Its attachment/);
  });

  test("goes on recording with the range that it has learnt", async () => {
    await phone.clock.advance(5000);
    await phone.recorder.start();
    await phone.clock.advance(10_000);
    expect(phone.recorder.get().learningRange).toBe(false);
    await phone.recorder.stop();
    const { sessions } = await phone.journal.day(launch.date);
    expect(sessions).toHaveLength(contents.recordings.sessions.length + 1);
    expect(sessions.at(-1).recordedMinutes).toBeGreaterThan(0.1);
  });
});
