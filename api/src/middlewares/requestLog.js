import morgan from "morgan";

/** The route's pattern, such as /courses/:courseId. The real URL may hold a search, a code or a link's secret. */
export const routeOf = (req) => req.route?.path ?? "-";

export function requestLog(log) {
  return morgan(
    (tokens, req, res) => `${req.method} ${routeOf(req)} ${tokens.status(req, res) ?? "aborted"} ${tokens["total-time"](req, res, 0)} ms`,
    {
      // A hall that polls would bury everything else.
      skip: (req, res) => req.method === "GET" && res.statusCode < 400,
      stream: { write: (line) => log.info(line.trimEnd()) },
    },
  );
}
