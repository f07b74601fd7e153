import { CLIENT_ID, grantRefusal, OAUTH_PATHS, tokenReply } from "@els/core/api/oauth";

// Renewing a little early spares a long upload its 401.
const EXPIRY_MARGIN_MS = 60_000;

/** The token routes. A grant gives `{ accessToken, refreshToken, expiresAt }`, or null when the server refuses it. */
export function createOAuth({ transport, clock }) {
  function post(path, fields, read) {
    const body = new URLSearchParams({ client_id: CLIENT_ID, ...fields }).toString();
    return transport.request({ method: "POST", path, headers: { "Content-Type": "application/x-www-form-urlencoded" }, body }, read);
  }

  function readGrant({ status, json }) {
    if (status === 400 && grantRefusal.safeParse(json).success) return null;
    const { data } = tokenReply.safeParse(json);
    if (status !== 200 || !data) return undefined;
    return { accessToken: data.access_token, refreshToken: data.refresh_token, expiresAt: clock.now() + data.expires_in * 1000 - EXPIRY_MARGIN_MS };
  }

  return {
    redeem: ({ code, codeVerifier, redirectUri }) =>
      post(OAUTH_PATHS.token, { grant_type: "authorization_code", code, code_verifier: codeVerifier, redirect_uri: redirectUri }, readGrant),
    refresh: (refreshToken) => post(OAUTH_PATHS.refresh, { grant_type: "refresh_token", refresh_token: refreshToken }, readGrant),
    revoke: (token) => post(OAUTH_PATHS.revoke, { token }, ({ status, json }) => (status === 200 && json ? true : undefined)),
  };
}
