#!/usr/bin/env node
import { DEMO_STUDY_CODE } from "@els/core/sync/studyCode";
import { program } from "commander";
import { originsOf, readConfig, requireKnownProxy } from "./config.js";
import { startServer } from "./index.js";
import { createLog } from "./log.js";
import { COMMANDS } from "./operator/commands.js";
import { dispatch } from "./operator/dispatch.js";
import { OperatorError } from "./operatorError.js";

const SETTINGS = `
Settings are environment variables. The demo reads only the first two.
  PORT          default 3000
  DATA_DIR      the embedded database's folder; default data/server, or data/demo
  HOST          the address to listen on; default 127.0.0.1
  DATABASE_URL  a PostgreSQL server to use instead of the embedded database
  PUBLIC_URL    the https:// address at which users reach the server
  TRUST_PROXY   the HTTPS proxy's addresses, such as "loopback"`;

async function runUntilSignal(settings, log) {
  const server = await startServer(settings, { log });
  // Ctrl+C reaches us from the terminal and again from npm, so a second signal must not cut the first short.
  let closing;
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  return server.config;
}

async function demo() {
  console.log("Starting the demo …");
  const config = await runUntilSignal(readConfig(process.env, { demo: true }), { ...createLog(), info() {} });
  const [first, second] = originsOf(config);
  console.log(`
The demo is running. Open ${first}

To sign in, go to Feedback, choose Sign in and tap Demo Teacher or a Demo Student. There are no passwords.
For a second person side by side, open ${second}
To try sync, enter the study code ${DEMO_STUDY_CODE} under Settings, Study and sync.

Its data is in ${config.dataDir}. Stop it with Ctrl+C.`);
}

async function serve() {
  const config = await runUntilSignal(requireKnownProxy(readConfig(process.env)));
  console.log(`Serving ${originsOf(config)[0]} on ${config.host}, port ${config.port}.`);
  console.log(`The data is in ${config.databaseUrl ? "the PostgreSQL of DATABASE_URL" : config.dataDir}.`);
  console.log("The command invite-teacher makes the first account.");
}

program.name("emotion-learning-study").description("The server of the Emotion Learning Study app, with its web app.");
program.showHelpAfterError().addHelpText("after", SETTINGS);
program.command("demo").description("try everything on this computer, with demo accounts and a simulated ring").action(demo);
program.command("serve").description("run the real server").action(serve);

for (const definition of COMMANDS) {
  const command = program.command(definition.usage).description(definition.description);
  command.option("--demo", "act on the demo's data").action(async () => {
    const order = { usage: definition.usage, args: command.processedArgs, cwd: process.cwd() };
    console.log(await dispatch(order, readConfig(process.env, command.opts()), definition));
  });
}

await program.parseAsync().catch((error) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
