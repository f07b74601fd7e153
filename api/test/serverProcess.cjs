// CommonJS, so that the app's Jest, Playwright and the benchmarks can all load it.
const { execFile, fork } = require("node:child_process");
const { mkdtempSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

const CLI = join(__dirname, "../src/cli.js");
const UNSET = { HOST: "", PUBLIC_URL: "", TRUST_PROXY: "", NODE_OPTIONS: "" };

/** Runs the command line with these settings. Resolves to `{ code, stdout, stderr }`. */
function runCli(args, env) {
  return new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env: { ...process.env, ...UNSET, DATABASE_URL: "", ...env } }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

function launch(env, options, onOutput) {
  // The parent's flags, such as --jitless, are not for the server.
  const child = fork(join(__dirname, "serverChild.js"), [JSON.stringify(options)], {
    env: { ...process.env, ...UNSET, ...env },
    execArgv: [],
    silent: true,
    serialization: "advanced",
  });
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", onOutput);
  const exited = new Promise((resolve) => child.once("close", resolve));
  const waiting = new Map();
  const answer = (id) =>
    new Promise((resolve, reject) => {
      waiting.set(id, (message) => (message.error ? reject(new Error(message.error)) : resolve(message)));
      exited.then(() => reject(new Error("The server has exited.")));
    });
  child.on("message", (message) => waiting.get(message.id)(message));

  return {
    pid: child.pid,
    ready: answer(undefined),
    async ask(action, ...args) {
      const id = waiting.size;
      child.send({ id, action, args });
      return (await answer(id)).result;
    },
    end: (signal) => (child.kill(signal), exited),
  };
}

/**
 * Starts the real server as a child process, on a free port and a temporary folder.
 * Options: `demo`, `webDir`, `databaseUrl`, `now` (else the system's time, until the clock is moved) and `env`.
 */
async function startServerProcess({ demo = false, webDir, databaseUrl, now, env: moreEnv } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "els-server-"));
  const env = { PORT: "0", DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? "", ...moreEnv };
  let child;
  let output = "";

  const server = {
    dataDir,
    /** Everything that the server has logged. */
    output: () => output,
    /** Starts it again after `kill` or `shutDown`, with the same port, data and clock. */
    async start() {
      child = launch(env, { demo, webDir, databaseUrl, now }, (text) => (output += text));
      const { port } = await child.ready.catch(() => Promise.reject(new Error(`The server did not start:\n${output}`)));
      env.PORT = String(port);
      Object.assign(server, { port, pid: child.pid, url: `http://127.0.0.1:${port}` });
    },
    kill: () => child.end("SIGKILL"),
    shutDown: () => child.end("SIGTERM"),
    restart: () => server.kill().then(server.start),
    setClock: async (time) => (now = await child.ask("setClock", new Date(time).getTime())),
    advanceClock: async (ms) => (now = await child.ask("advanceClock", ms)),
    /** Takes `{ role, name, username, expiring }`; gives `{ id, username, name, role, accessToken, refreshToken }`. */
    createUser: (options = {}) => child.ask("createUser", options),
    sql: (text, ...values) => child.ask("sql", text, ...values),
    /** Makes every fsync fail until the next start. */
    breakDisk: () => child.ask("breakDisk"),
    memory: () => child.ask("memory"),
    /** Runs an operator's command, and resolves to what it printed. */
    async operator(...args) {
      const { code, stdout, stderr } = await runCli(demo ? [...args, "--demo"] : args, env);
      if (code !== 0) throw new Error(stderr);
      return stdout;
    },
    /** Ends the server and removes its folder. */
    async stop() {
      await server.kill();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
  await server.start().catch((error) => server.stop().then(() => Promise.reject(error)));
  return server;
}

module.exports = { runCli, startServerProcess };
