// The child of serverProcess.cjs: the real server, plus a clock and a database that its parent can reach.
import fs from "node:fs";
import { readConfig } from "../src/config.js";
import { startServer } from "../src/index.js";
import { prepareDataDir } from "./emptyDatabase.js";
import { settableClock } from "./settableClock.js";
import { signedInUser } from "./signedInUser.js";

const { demo, now, ...overrides } = JSON.parse(process.argv[2]);
const config = { ...readConfig(process.env, { demo }), ...overrides };
if (!config.databaseUrl) await prepareDataDir(config.dataDir);
const clock = settableClock(now);
const server = await startServer(config, { clock });

const actions = {
  setClock: (time) => (clock.set(time), clock.now()),
  advanceClock: (ms) => (clock.advance(ms), clock.now()),
  createUser: (options) => signedInUser(server.db, clock.now(), options),
  sql: (text, ...values) => server.db.$queryRawUnsafe(text, ...values),
  breakDisk() {
    fs.fsyncSync = () => {
      throw new Error("The disk is full.");
    };
  },
  memory: () => ({ rss: process.memoryUsage.rss(), peakRss: process.resourceUsage().maxRSS * 1024 }),
};

process.on("message", async ({ id, action, args }) => {
  try {
    process.send({ id, result: await actions[action](...args) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.on("disconnect", () => process.exit());
process.once("SIGTERM", () => server.close().then(() => process.exit()));
process.send({ port: server.config.port });
