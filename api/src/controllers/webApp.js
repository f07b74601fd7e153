import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { ApiError } from "@els/core/api/errors";
import { WEB_REDIRECT_PATH } from "@els/core/api/oauth";
import express from "express";

const DEMO_MARK = '<meta name="els-demo" content="true">';
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

/** Serves the web build. The same build is the demo and the real thing; the mark in its head tells it which. */
export function webApp({ webDir, demo }) {
  const router = express.Router();

  router.get(["/", "/index.html", WEB_REDIRECT_PATH], async (_req, res) => {
    const html = await readFile(join(webDir, "index.html"), "utf8").catch(() => {
      throw new ApiError("not_found", "The web app has not been built. Run `pnpm build`.");
    });
    res.set("Cache-Control", "no-cache").send(demo ? html.replace("</head>", `${DEMO_MARK}</head>`) : html);
  });

  router.use(
    express.static(webDir, {
      // Fonts and the SQLite module lie under assets/…/.pnpm.
      dotfiles: "allow",
      index: false,
      redirect: false,
      setHeaders: (res, path) => res.set("Cache-Control", HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache"),
    }),
  );
  return router;
}
