import { createRequire } from "node:module";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import { OAUTH_PATHS } from "@els/core/api/oauth";
import express from "express";
import { z } from "zod";
import { createOAuthServer } from "../services/accounts/oauthServer.js";
import { endSignIn } from "../services/accounts/signIns.js";
import { signInPages } from "./signInPages.js";

export const INVITATION_PATH = "/auth/invitation";
export const RESET_PATH = "/auth/reset";

const ASSETS = fileURLToPath(new URL("../pages/assets", import.meta.url));
const FONTS = dirname(createRequire(import.meta.url).resolve("@fontsource/source-sans-3/files/source-sans-3-latin-400-normal.woff2"));

const readForm = express.urlencoded({ limit: "8kb", parameterLimit: 20, inflate: false });
const tokenForm = z.record(z.string(), z.string());

const refuse = (res, description) => res.status(400).json({ error: "invalid_request", error_description: description });

/** Everything under /auth. These routes speak OAuth or HTML, so they aren't in core's route table. */
export function authRouter(context) {
  const oauth = createOAuthServer(context);
  const pages = signInPages(context, oauth);
  const router = express.Router();

  router.route(OAUTH_PATHS.authorize).get(pages.authorize).post(readForm, pages.authorize);
  router.route(INVITATION_PATH).get(pages.invitation).post(readForm, pages.invitation);
  router.route(RESET_PATH).get(pages.reset).post(readForm, pages.reset);

  for (const path of [OAUTH_PATHS.token, OAUTH_PATHS.refresh]) {
    router.post(path, readForm, async (req, res) => {
      if (!tokenForm.safeParse(req.body).success)
        return refuse(res, "Send an application/x-www-form-urlencoded form that names each parameter once.");
      const { status, body } = await oauth.token(req);
      res.status(status).json(body);
    });
  }

  // As RFC 7009 asks, an unknown token is no error.
  router.post(OAUTH_PATHS.revoke, readForm, async (req, res) => {
    if (typeof req.body?.token !== "string") return refuse(res, "Missing parameter: `token`");
    await endSignIn(context.db, req.body.token);
    res.json({});
  });
  return router;
}

export function authAssets() {
  return express
    .Router()
    .use("/auth/assets", express.static(ASSETS))
    .use("/auth/assets/fonts", express.static(FONTS, { maxAge: "30d" }));
}
