import { PHONE_REDIRECT_URI } from "@els/core/api/oauth";
import helmet from "helmet";
import { originsOf } from "../config.js";

export function securityHeaders(config) {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite is WebAssembly in a worker.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:"],
        // The document picker hands over files as such URLs.
        connectSrc: ["'self'", "blob:", "data:"],
        // This also governs where the sign-in form may redirect.
        formAction: ["'self'", ...originsOf(config), new URL(PHONE_REDIRECT_URI).protocol],
        frameAncestors: ["'none'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    // It would cut the sign-in popup off from the app that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
}

export function noStore(_req, res, next) {
  res.set("Cache-Control", "no-store");
  next();
}
