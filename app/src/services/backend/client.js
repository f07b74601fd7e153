import { callRoute } from "./callRoute";
import { USUAL_TIMEOUT_MS } from "./transport";

const LONGEST_TIMEOUT_MS = 4 * 60_000;

/** The app's one way to the backend. */
export function createBackend({ transport, account, clock }) {
  // How long a reply is can't be known beforehand, so a route that has timed out gets twice as long until it is quick again.
  const patience = new Map();

  async function send(name, options) {
    const timeoutMs = Math.max(options.timeoutMs ?? 0, patience.get(name) ?? USUAL_TIMEOUT_MS);
    const started = clock.monotonic();
    try {
      const data = await callRoute(transport, name, { ...options, timeoutMs });
      if (clock.monotonic() - started < USUAL_TIMEOUT_MS) patience.delete(name);
      return data;
    } catch (error) {
      if (error.timedOut) patience.set(name, Math.min(2 * timeoutMs, LONGEST_TIMEOUT_MS));
      throw error;
    }
  }

  return {
    connection: transport.connection,

    /**
     * Calls a route of core's table as `accountId`, and resolves to its checked `data` or rejects with a BackendError.
     * Options: `params`, `query`, `body`, `signal`, `timeoutMs`. Signing out aborts the call.
     */
    async call(accountId, name, { signal, ...options } = {}) {
      const tokens = account.tokensOf(accountId);
      const sendWith = (accessToken) => send(name, { ...options, accessToken, signals: signal ? [tokens.ended, signal] : [tokens.ended] });
      const accessToken = await tokens.current();
      try {
        return await sendWith(accessToken);
      } catch (error) {
        if (error.status !== 401) throw error;
        return sendWith(await tokens.replace(accessToken));
      }
    },
  };
}
