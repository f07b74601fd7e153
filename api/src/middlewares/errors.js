import { ApiError } from "@els/core/api/errors";
import { routeOf } from "./requestLog.js";

/** The refusal that an error stands for. Anything unexpected is logged, and the caller learns nothing of it. */
export function refusalFor(error, req, log) {
  if (error instanceof ApiError) return error;
  if (error.type === "entity.too.large") return new ApiError("too_large", `The request's body may hold ${error.limit} bytes.`);
  if (error.type === "entity.parse.failed") return new ApiError("invalid_request", "The request's body is not valid JSON.");
  // Express and its parsers mark a caller's mistakes so.
  if (error.status >= 400 && error.status < 500)
    return new ApiError(error.status === 404 ? "not_found" : "invalid_request", error.expose ? error.message : "The request is malformed.");
  log.failure(`${req.method} ${routeOf(req)}`, error);
  return new ApiError("server_error", "The server could not finish this request. Try again.");
}

export function unknownRoute() {
  throw new ApiError("not_found", "There is no such route.");
}

/** An error with `retryAfterSeconds` also sets Retry-After. */
export function replyWithRefusal(log) {
  return (error, req, res, _next) => {
    const { status, code, message, retryAfterSeconds } = refusalFor(error, req, log);
    if (res.headersSent) return res.destroy();
    if (retryAfterSeconds) res.set("Retry-After", String(retryAfterSeconds));
    res.status(status).json({ ok: false, code, error: message });
  };
}
