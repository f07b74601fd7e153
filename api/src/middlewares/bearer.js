import { ApiError } from "@els/core/api/errors";
import { findUserByAccessToken } from "../services/accounts/signIns.js";

/** Sets `req.user` to `{ id, username, name, role }`, or refuses with 401. */
export function bearer({ db, clock }) {
  return async (req, res, next) => {
    const accessToken = req.get("authorization")?.match(/^Bearer (\S+)$/i)?.[1];
    req.user = accessToken && (await findUserByAccessToken(db, { accessToken, now: clock.now() }));
    if (req.user) return next();
    res.set("WWW-Authenticate", accessToken ? 'Bearer error="invalid_token"' : "Bearer");
    throw new ApiError("unauthorized", accessToken ? "The access token has expired or was revoked." : "This route needs a bearer token.");
  };
}
