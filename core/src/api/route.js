import { z } from "zod";

/**
 * Names the routes of one area. A route is `{ method, path, summary, params, query, body, reply }`: `path` has Express-style
 * `:params`, the last four are zod schemas, and `reply` describes `data`. A route needs a bearer token unless `signedIn` is false.
 */
export function defineRoutes(area, table) {
  return Object.fromEntries(Object.entries(table).map(([name, route]) => [name, { name, area, signedIn: true, ...route }]));
}

/** The path and query string of one call. */
export function pathOf(route, { params = {}, query = {} } = {}) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const pairs = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  return pairs.length ? `${path}?${pairs.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join("&")}` : path;
}

export const success = (data) => z.object({ ok: z.literal(true), data });
export const refusal = z.object({ ok: z.literal(false), code: z.string(), error: z.string() });
