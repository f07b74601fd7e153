const PORTAL_PAGE = "<!doctype html><title>Campus Wi-Fi</title><p>Please accept the terms of use.";

export const dropRequest = () => Promise.reject(new TypeError("Network request failed"));
export const dropReply = (forward) => forward().then(dropRequest);
export const portal = () => new Response(PORTAL_PAGE, { headers: { "Content-Type": "text/html" } });
export const refusing = (status, code, headers) => () => Response.json({ ok: false, code, error: code }, { status, headers });

/** The network between a phone and a server. A pattern is a RegExp for "METHOD /path?query"; a fault is `(forward, request) => Response`. */
export function createFaultyLine(serverFetch) {
  const rules = new Set();
  const requests = [];

  /** Applies `fault` to the next `times` matching requests. Returns a function that ends it. */
  function disturb(pattern, fault, times = Infinity) {
    const rule = { pattern, fault, times };
    rules.add(rule);
    return () => rules.delete(rule);
  }

  return {
    disturb,
    /** The requests so far that match, as `{ name, token, body }`. */
    sent: (pattern = /./) => requests.filter(({ name }) => pattern.test(name)),

    /** Stops the next matching request before the server, or with `afterServer` its reply. `reached` resolves when it is stopped. */
    hold(pattern, { afterServer = false } = {}) {
      const gate = {};
      const released = new Promise((resolve) => (gate.release = resolve));
      gate.reached = new Promise((reached) => {
        const wait = async (forward) => {
          const reply = afterServer ? await forward() : null;
          reached();
          const fault = await released;
          const pass = async () => reply ?? forward();
          return fault ? fault(pass) : pass();
        };
        disturb(pattern, wait, 1);
      });
      return gate;
    },

    // The abort signal is not passed on: a request that has left arrives, whether or not the phone still waits for it.
    async fetch(url, { signal, ...init }) {
      const { pathname, search } = new URL(url);
      const request = { name: `${init.method} ${pathname}${search}`, token: init.headers.Authorization?.split(" ")[1], body: init.body };
      requests.push(request);
      const forward = () => serverFetch(url, init);
      const rule = [...rules].find(({ pattern }) => pattern.test(request.name));
      if (rule && --rule.times === 0) rules.delete(rule);
      return rule ? rule.fault(forward, request) : forward();
    },
  };
}
