import { ApiError } from "@els/core/api/errors";
import DataLoader from "dataloader";
import { findUsersByAccessTokens } from "../services/accounts/signIns.js";

/** How long tokens wait for the look-up before theirs, so that one stuck connection doesn't stop the server. */
const PATIENCE_MS = 100;

/**
 * Tokens that arrive during one look-up share the next, so a hall takes one connection and a few statements. Nothing is cached, and a
 * token's look-up starts after its request came: a revocation holds at once, whichever process made it.
 */
function createUserLoader({ runPrepared, clock }) {
  let previous = Promise.resolve();
  function lookUp(accessTokens) {
    const users = findUsersByAccessTokens(runPrepared, { accessTokens, now: clock.now() });
    previous = new Promise((resolve) => {
      const timer = setTimeout(resolve, PATIENCE_MS);
      const done = () => resolve(clearTimeout(timer));
      users.then(done, done);
    });
    return users;
  }
  return new DataLoader(lookUp, { cache: false, batchScheduleFn: (dispatch) => previous.then(() => setImmediate(dispatch)) });
}

/** Sets `req.user` to `{ id, username, name, role }`, or refuses with 401. */
export function bearer(context) {
  const users = createUserLoader(context);
  return async (req, res, next) => {
    const accessToken = req.get("authorization")?.match(/^Bearer (\S+)$/i)?.[1];
    req.user = accessToken && (await users.load(accessToken));
    if (req.user) return next();
    res.set("WWW-Authenticate", accessToken ? 'Bearer error="invalid_token"' : "Bearer");
    throw new ApiError("unauthorized", accessToken ? "The access token has expired or was revoked." : "This route needs a bearer token.");
  };
}
