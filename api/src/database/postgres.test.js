import { execFileSync } from "node:child_process";
import { postgresProgram, startPostgres } from "../../test/postgresCluster.js";
import { coursePoster } from "../../test/postingLoad.js";
import { startServerProcess } from "../../test/serverProcess.cjs";
import { signInClient } from "../../test/signInClient.js";

// It has a cluster of its own, because it crashes it.
(process.env.TEST_POSTGRES_URL ? describe : describe.skip)("two servers that start together on an empty PostgreSQL", () => {
  let postgres, databaseUrl, first, second;

  beforeAll(async () => {
    postgres = await startPostgres();
    databaseUrl = await postgres.createDatabase();
    [first, second] = await Promise.all([startServerProcess({ databaseUrl }), startServerProcess({ databaseUrl })]);
  });
  afterAll(async () => {
    await Promise.all([first?.stop(), second?.stop()]);
    postgres.stop();
  });

  test("share accounts, sign-ins and limits", async () => {
    const [one, two] = [signInClient(first.url), signInClient(second.url)];
    const code = (await second.operator("invite-teacher")).match(/code=(\S+)/)[1];
    const account = { code, name: "Test Teacher", username: "test-teacher", password: "a test password" };
    const tokens = await two.refresh(await one.register(account));
    expect(await one.me(tokens)).toMatchObject({ role: "teacher" });
    await one.revoke(tokens.refresh_token);
    expect(await two.me(tokens)).toBeNull();

    const pages = [await one.begin({}), await two.begin({})];
    const guesses = await Promise.all(Array.from({ length: 12 }, (_, n) => pages[n % 2].submit({ ...account, password: "a guess" })));
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);
  });

  test("store times rightly although the database's zone isn't UTC", async () => {
    await first.setClock("2026-07-01T12:00:00Z");
    const { id } = await first.createUser();
    const [{ seconds }] = await second.sql(`SELECT extract(epoch FROM "createdAt")::float AS seconds FROM "User" WHERE "id" = $1::uuid`, id);
    expect(seconds * 1000).toBe(Date.parse("2026-07-01T12:00:00Z"));
  });

  test("lose nothing when one is killed under load", async () => {
    const course = await coursePoster(first);
    const load = course.startLoad([first, second]);
    await load.untilMore(30);
    await first.kill();
    await load.untilMore(30);
    await first.start();
    await load.untilMore(30);
    await load.stop();
    expect([await course.missingFrom(first), await course.missingFrom(second)]).toEqual([[], []]);
  });

  test("outlive a crash of the database under load, and lose nothing", async () => {
    const course = await coursePoster(first);
    const load = course.startLoad([first, second]);
    await load.untilMore(30);
    await postgres.crash();
    expect((await fetch(`${first.url}/healthz`)).status).toBe(500);
    await postgres.start();
    await load.untilMore(30);
    await load.stop();
    for (const server of [first, second]) await course.post(server);
    expect([await course.missingFrom(first), await course.missingFrom(second)]).toEqual([[], []]);
    expect(first.output() + second.output()).not.toMatch(new RegExp(`A test comment|${course.teacher.accessToken}`));
  });

  test("can be restored from pg_dump", async () => {
    const course = await coursePoster(first);
    await course.post(first);
    const dump = execFileSync(postgresProgram("pg_dump"), ["--format=custom", databaseUrl]);
    const restoredUrl = await postgres.createDatabase();
    execFileSync(postgresProgram("pg_restore"), ["--no-owner", "--single-transaction", "--dbname", restoredUrl], { input: dump });

    const restored = await startServerProcess({ databaseUrl: restoredUrl });
    try {
      await course.post(restored);
      expect(await course.missingFrom(restored)).toEqual([]);
    } finally {
      await restored.stop();
    }
  });
});
