import { existsSync } from "node:fs";
import { systemClock } from "../clock.js";
import { databaseFolder } from "../database/embedded.js";
import { FolderInUseError } from "../database/folderLock.js";
import { openDatabase } from "../database/openDatabase.js";
import { createLog } from "../log.js";
import { OperatorError } from "../operatorError.js";
import { sendOrder } from "./channel.js";
import { runCommand } from "./commands.js";

const WAIT_MS = 60_000;

async function runHere(order, config) {
  const database = await openDatabase(config, createLog(), { eitherKind: true });
  try {
    return await runCommand(order, { database, clock: systemClock, config });
  } finally {
    await database.close();
  }
}

/** Runs an order in this process, or in the server that holds the embedded database. Returns what to print. */
export async function dispatch(order, config, { createsDatabase }) {
  if (!config.databaseUrl && !existsSync(databaseFolder(config.dataDir))) {
    const missing = `There is no database in ${config.dataDir}.`;
    const advice = "Set DATA_DIR or DATABASE_URL as for the server, or add --demo for the demo's.";
    if (!createsDatabase) throw new OperatorError(`${missing} ${advice}`);
    console.error(`${missing} Creating one. If you meant another: ${advice}`);
  }

  // The folder's holder may be a server that is still starting, or another command.
  const deadline = Date.now() + WAIT_MS;
  for (;;) {
    try {
      return await runHere(order, config);
    } catch (error) {
      if (!(error instanceof FolderInUseError) || Date.now() > deadline) throw error;
    }
    const reply = await sendOrder(config.dataDir, order);
    if (reply) return reply.output;
    await systemClock.sleep(250);
  }
}
