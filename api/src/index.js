import { once } from "node:events";
import { createServer } from "node:http";
import { createApp } from "./app.js";
import { systemClock } from "./clock.js";
import { originsOf } from "./config.js";
import { openDatabase } from "./database/openDatabase.js";
import { createLog } from "./log.js";

/** Opens the database and listens. */
export async function startServer(settings, { clock = systemClock, log = createLog() } = {}) {
  const database = await openDatabase(settings, log);
  const server = createServer();
  await once(server.listen(settings.port, settings.host), "listening");
  const config = { ...settings, port: server.address().port };
  server.on("request", createApp({ db: database.db, clock, config, log }));
  return {
    db: database.db,
    config,
    url: originsOf(config)[0],
    async close() {
      await new Promise((resolve) => server.close(resolve));
      await database.close();
    },
  };
}
