import { startServerProcess } from "../../api/test/serverProcess.cjs";

/** Runs the real API for the tests of one file. The object that this returns is filled in before the first of them. */
export function withRealServer(options) {
  const server = {};
  beforeAll(async () => Object.assign(server, await startServerProcess(options)));
  afterAll(() => server.stop());
  return server;
}
