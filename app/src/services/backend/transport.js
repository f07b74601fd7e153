import { refusal } from "@els/core/api/route";
import { createStore } from "@/services/store";
import { BackendError } from "./errors";

export const USUAL_TIMEOUT_MS = 15_000;
// Half the speed of a throttled German mobile contract.
const SLOWEST_CHARS_PER_MS = 4;
const MAX_RETRY_AFTER_MS = 60 * 60_000;
const CODE_BY_STATUS = { 401: "unauthorized", 408: "unreachable", 413: "too_large", 429: "rate_limited" };

function parseJson(text) {
  try {
    return JSON.parse(text || "{}");
  } catch {
    return null;
  }
}

function errorOf({ status, json, retryAfter }, now) {
  const waitMs = /^\d+$/.test(retryAfter) ? retryAfter * 1000 : Date.parse(retryAfter) - now;
  const retryAfterMs = waitMs > 0 ? Math.min(waitMs, MAX_RETRY_AFTER_MS) : null;
  const unnamed = CODE_BY_STATUS[status] ?? (status >= 400 && status < 500 ? "refused" : "unreachable");
  return new BackendError(refusal.safeParse(json).data?.code ?? unnamed, { status, retryAfterMs });
}

/** HTTP to the backend. `connection` is a store of `{ status }`: "online", "offline", or "unreachable" when the last request got no answer. */
export function createTransport({ baseUrl, fetch, clock, network }) {
  const statusOfNetwork = () => (network.get().online ? "online" : "offline");
  const connection = createStore({ status: statusOfNetwork() });
  const underWay = new Set();

  network.subscribe(({ online }) => {
    // A socket of the lost network would only hang until its time-out.
    if (!online) underWay.forEach((giveUp) => giveUp(new BackendError("unreachable")));
    connection.set({ status: statusOfNetwork() });
  });

  async function exchange(path, init) {
    const response = await fetch(baseUrl + path, init);
    return { status: response.status, retryAfter: response.headers.get("Retry-After"), json: parseJson(await response.text()) };
  }

  function exchangeInTime({ path, signals, timeoutMs, ...init }) {
    const controller = new AbortController();
    let giveUp;
    const reply = new Promise((resolve, reject) => {
      giveUp = (error) => (reject(error), controller.abort());
      exchange(path, { ...init, signal: controller.signal }).then(resolve, (cause) => reject(new BackendError("unreachable", { cause })));
    });
    const allowedMs = timeoutMs + (init.body?.length ?? 0) / SLOWEST_CHARS_PER_MS;
    const cancelTimer = clock.after(allowedMs, () => giveUp(new BackendError("unreachable", { timedOut: true })));
    const abort = () => giveUp(new BackendError("aborted"));
    signals.forEach((signal) => signal.addEventListener("abort", abort));
    underWay.add(giveUp);
    return reply.finally(() => {
      cancelTimer();
      signals.forEach((signal) => signal.removeEventListener("abort", abort));
      underWay.delete(giveUp);
    });
  }

  /** `read({ status, json })` gives the result, or undefined for a reply that it doesn't recognise. */
  async function request({ signals = [], timeoutMs = USUAL_TIMEOUT_MS, ...options }, read) {
    if (signals.some((signal) => signal.aborted)) throw new BackendError("aborted");
    if (!network.get().online) throw new BackendError("offline");
    try {
      const reply = await exchangeInTime({ ...options, signals, timeoutMs });
      const result = read(reply);
      if (result === undefined) throw errorOf(reply, clock.now());
      connection.set({ status: statusOfNetwork() });
      return result;
    } catch (error) {
      if (error.code !== "aborted" && network.get().online) connection.set({ status: error.code === "unreachable" ? "unreachable" : "online" });
      throw error;
    }
  }

  return { request, connection: { get: connection.get, subscribe: connection.subscribe } };
}
