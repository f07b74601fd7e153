import { routes } from "@els/core/api/routes";
import compression from "compression";
import express from "express";
import { authAssets, authRouter } from "./controllers/auth.js";
import { controllers } from "./controllers/index.js";
import { webApp } from "./controllers/webApp.js";
import { serveOpenApi } from "./controllers/openApi.js";
import { replyWithRefusal, unknownRoute } from "./middlewares/errors.js";
import { mountRoutes } from "./middlewares/mountRoutes.js";
import { requestLog } from "./middlewares/requestLog.js";
import { noStore, securityHeaders } from "./middlewares/securityHeaders.js";

/**
 * Builds the HTTP app from `{ db, runPrepared, clock, config, log, passwords, uploads, largePosts }`. It keeps no account or
 * course state, so several can share a database.
 */
export function createApp(context) {
  const { db, config, log } = context;
  const app = express();
  app.set("trust proxy", config.trustProxy);
  app.set("etag", false);

  app.use(requestLog(log), securityHeaders(config), authAssets(), noStore);
  // Before compression: these pages hold secrets beside the caller's own text, which their compressed length could give away.
  app.use(authRouter(context));
  app.use(compression());
  app.get("/healthz", async (_req, res) => {
    await db.$queryRaw`SELECT 1`;
    res.json({ ok: true, data: null });
  });
  app.get("/openapi.json", serveOpenApi);
  app.use(mountRoutes(routes, controllers, context));
  app.use(webApp(config));
  app.use(unknownRoute);
  app.use(replyWithRefusal(log));
  return app;
}
