import { ApiError } from "./errors.js";

const PARTS = ["params", "query", "body"];

/** Checks a call against its route. Returns the parsed `{ params, query, body }`, or throws naming the first field at fault. */
export function parseRequest(route, request) {
  const parsed = {};
  for (const part of PARTS.filter((name) => route[name])) {
    const result = route[part].safeParse(request[part] ?? {});
    if (!result.success) {
      const [{ path, message }] = result.error.issues;
      throw new ApiError("invalid_request", `${[part, ...path].join(".")}: ${message}`);
    }
    parsed[part] = result.data;
  }
  return parsed;
}
