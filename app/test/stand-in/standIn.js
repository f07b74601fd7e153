import { randomUUID } from "node:crypto";
import { ApiError } from "@els/core/api/errors";
import { OAUTH_PATHS } from "@els/core/api/oauth";
import { parseRequest } from "@els/core/api/request";
import { routes } from "@els/core/api/routes";
import { systemClock } from "@/services/clock";
import { createCourses } from "./courses";
import { createStudyHandlers } from "./study";

function findRoute(method, pathname) {
  for (const route of Object.values(routes)) {
    const match = route.method === method && new RegExp(`^${route.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(pathname);
    if (match) return { route, params: { ...match.groups } };
  }
  throw new ApiError("not_found");
}

/**
 * The backend in memory, as a `fetch`. It has the routes that the specification names and those that the mirror and the outbox need;
 * contract.test.js holds it to the real server's behaviour.
 */
export function createStandIn({ clock = systemClock } = {}) {
  const users = new Map();
  const accessTokens = new Map();
  const refreshTokens = new Map();
  const courses = createCourses();
  const handlers = { getMe: ({ user }) => user, ...courses.handlers, ...createStudyHandlers(courses) };
  let delayMs = 0;
  let failures = [];

  function issue(signIn) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    accessTokens.set(tokens.accessToken, signIn);
    refreshTokens.set(tokens.refreshToken, signIn);
    return tokens;
  }

  function answerOAuth(pathname, form) {
    const signIn = refreshTokens.get(form.get("refresh_token") ?? form.get("token"));
    if (pathname === OAUTH_PATHS.revoke) {
      if (signIn) signIn.ended = true;
      return Response.json({});
    }
    if (!signIn || signIn.ended) return Response.json({ error: "invalid_grant" }, { status: 400 });
    const { accessToken, refreshToken } = issue(signIn);
    return Response.json({ access_token: accessToken, refresh_token: refreshToken, token_type: "Bearer", expires_in: 3600 });
  }

  function answer({ pathname, searchParams }, { method, headers, body }) {
    if (failures.length) throw new ApiError(failures.pop());
    if (Object.values(OAUTH_PATHS).includes(pathname)) return answerOAuth(pathname, new URLSearchParams(body));
    const { route, params } = findRoute(method, pathname);
    const signIn = accessTokens.get(headers.Authorization?.split(" ")[1]);
    if (!signIn || signIn.ended) throw new ApiError("unauthorized");
    const request = parseRequest(route, { params, query: Object.fromEntries(searchParams), body: body && JSON.parse(body) });
    if (!handlers[route.name]) throw new ApiError("not_found", `The stand-in has no ${route.name}.`);
    return Response.json({ ok: true, data: handlers[route.name]({ ...request, user: signIn.user, now: new Date(clock.now()).toISOString() }) });
  }

  return {
    url: "https://backend.invalid",
    async fetch(url, init) {
      if (delayMs) await new Promise((resolve) => clock.after(delayMs, resolve));
      try {
        return answer(new URL(url), init);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return Response.json({ ok: false, code: error.code, error: error.message }, { status: error.status });
      }
    },

    /** As the real test server's: a new sign-in of the user with that username. */
    async createUser({ role = "student", name = `Test ${role}`, username = randomUUID() } = {}) {
      if (!users.has(username)) users.set(username, { id: randomUUID(), username, name, role });
      return { ...users.get(username), ...issue({ user: users.get(username) }) };
    },
    delayBy: (ms) => (delayMs = ms),
    /** Answers the next requests with this code of core's ERROR_STATUS. */
    failWith: (code, times = 1) => (failures = Array(times).fill(code)),
    /** Every call is answered with a 401 until the phone has refreshed. */
    expireAccessTokens: () => accessTokens.clear(),
  };
}
