import { routes } from "@els/core/api/routes";
import express from "express";
import { controllers } from "./controllers/index.js";
import { replyWithRefusal, unknownRoute } from "./middlewares/errors.js";
import { mountRoutes } from "./middlewares/mountRoutes.js";
import { requestLog } from "./middlewares/requestLog.js";

/** Builds the HTTP app from `{ db, clock, config, log }`. It keeps no account or course state, so several can share a database. */
export function createApp(context) {
  const { db, config, log } = context;
  const app = express();
  app.set("trust proxy", config.trustProxy);
  app.set("etag", false);

  app.use(requestLog(log));
  app.get("/healthz", async (_req, res) => {
    await db.$queryRaw`SELECT 1`;
    res.json({ ok: true, data: null });
  });
  app.use(mountRoutes(routes, controllers, context));
  app.use(unknownRoute);
  app.use(replyWithRefusal(log));
  return app;
}
