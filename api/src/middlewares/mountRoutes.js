import { parseRequest } from "@els/core/api/request";
import express from "express";
import { bearer } from "./bearer.js";

const DEFAULT_BODY_BYTES = 64 * 1024;

/**
 * Serves each route of the table with the controller of the same name.
 *
 * A controller is `async ({ ...context, user, params, query, body, now, address }) => data`. It may also be
 * `{ before, handle }`: `before(context)` returns a middleware that runs after the token is checked and before the body is read.
 * `now` is when the request reached the server, so that no wait in here makes a submission late.
 */
export function mountRoutes(routes, controllers, context) {
  const router = express.Router();
  const signedIn = bearer(context);
  function noteArrival(req, _res, next) {
    req.arrivedAt = context.clock.now();
    next();
  }

  for (const route of Object.values(routes)) {
    const { before, handle = controllers[route.name] } = controllers[route.name];
    const steps = [
      noteArrival,
      route.signedIn && signedIn,
      before?.(context),
      route.body && express.json({ limit: route.maxBodyBytes ?? DEFAULT_BODY_BYTES, inflate: false }),
    ];
    router[route.method.toLowerCase()](route.path, ...steps.filter(Boolean), async (req, res) => {
      const data = await handle({ ...context, ...parseRequest(route, req), user: req.user, address: req.ip, now: req.arrivedAt });
      res.json({ ok: true, data: data ?? null });
    });
  }
  return router;
}
