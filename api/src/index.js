import { createApp } from "./app.js";
import { systemClock } from "./clock.js";
import { originsOf } from "./config.js";
import { openDatabase } from "./database/openDatabase.js";
import { seedDemo } from "./demo/seed.js";
import { startHousekeeping } from "./housekeeping.js";
import { drain, listenForExpress } from "./httpServer.js";
import { createLog } from "./log.js";
import { createLargePostQueue } from "./middlewares/largePosts.js";
import { createUploadQueue } from "./middlewares/uploadQueue.js";
import { openChannel } from "./operator/channel.js";
import { runCommand } from "./operator/commands.js";
import { createPasswords } from "./services/accounts/passwords.js";

/** Opens the database and listens. `close()` finishes open requests first. */
export async function startServer(settings, { clock = systemClock, log = createLog() } = {}) {
  const closers = [];
  async function close() {
    while (closers.length) await closers.pop()();
  }

  try {
    const database = await openDatabase(settings, log);
    const { db, runPrepared } = database;
    closers.push(database.close, startHousekeeping({ database, clock, log }));
    if (settings.demo) await seedDemo(db, clock.now());

    const passwords = createPasswords(settings);
    closers.push(passwords.close);

    const { server, serve } = await listenForExpress(settings);
    closers.push(() => drain(server));
    const config = { ...settings, port: server.address().port };
    const uploads = createUploadQueue();
    server.on("connection", uploads.giveWay);
    serve(createApp({ db, runPrepared, clock, config, log, passwords, uploads, largePosts: createLargePostQueue() }));

    if (!config.databaseUrl) closers.push(await openChannel(config.dataDir, (order) => runCommand(order, { database, clock, config })));
    return { db, config, url: originsOf(config)[0], close };
  } catch (error) {
    await close();
    throw error;
  }
}
