import { CLIENT_ID, PHONE_REDIRECT_URI, WEB_REDIRECT_PATH } from "@els/core/api/oauth";
import OAuth2Server from "@node-oauth/oauth2-server";
import { later, MINUTE } from "../../clock.js";
import { originsOf } from "../../config.js";
import { hashOf } from "./secrets.js";
import { ACCESS_LIFETIME, continueSignIn, findRefreshToken, spendRefreshToken, startSignIn } from "./signIns.js";

const CODE_LIFETIME = 5 * MINUTE;

export const redirectUrisOf = (config) => [PHONE_REDIRECT_URI, ...originsOf(config).map((origin) => origin + WEB_REDIRECT_PATH)];

/** The library reads the system's clock. So expiry is judged here, by ours, and the library is only told what is left. */
const fromNow = (ms) => new Date(Date.now() + ms);

function createModel({ db, clock, config }) {
  const client = { id: CLIENT_ID, grants: ["authorization_code", "refresh_token"], redirectUris: redirectUrisOf(config) };
  return {
    getClient: (id) => id === CLIENT_ID && client,

    async saveAuthorizationCode(code, _client, user) {
      const { authorizationCode, redirectUri, codeChallenge } = code;
      const expiresAt = later(clock.now(), CODE_LIFETIME);
      await db.signInCode.create({ data: { hash: hashOf(authorizationCode), userId: user.id, redirectUri, codeChallenge, expiresAt } });
      return code;
    },
    async getAuthorizationCode(authorizationCode) {
      const code = await db.signInCode.findUnique({ where: { hash: hashOf(authorizationCode), expiresAt: { gt: clock.now() } } });
      return code && { ...code, authorizationCode, client, user: { id: code.userId }, expiresAt: fromNow(CODE_LIFETIME) };
    },
    revokeAuthorizationCode: async ({ hash }) => (await db.signInCode.deleteMany({ where: { hash } })).count === 1,

    // `user` is all that the library hands from here to saveToken, so it carries the old pair.
    async getRefreshToken(refreshToken) {
      const pair = await findRefreshToken(db, { refreshToken, now: clock.now() });
      return pair && { client, user: { pair } };
    },
    revokeToken: ({ user: { pair } }) => spendRefreshToken(db, { pair, now: clock.now() }),

    async saveToken(_proposal, _client, user) {
      const now = clock.now();
      const tokens = await (user.pair ? continueSignIn(db, { pair: user.pair, now }) : startSignIn(db, { userId: user.id, now }));
      return { ...tokens, accessTokenExpiresAt: fromNow(ACCESS_LIFETIME), client, user };
    },
  };
}

// The library dresses a failure of the database as an OAuth error.
const unwrap = (error) => (error instanceof OAuth2Server.ServerError ? (error.inner ?? error) : error);

export function createOAuthServer(context) {
  const server = new OAuth2Server({
    model: createModel(context),
    requirePKCE: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });

  return {
    /** Where to send the browser of a user who has proved who they are. */
    async authorize(query, user) {
      const response = new OAuth2Server.Response();
      const request = new OAuth2Server.Request({ method: "GET", headers: {}, query });
      await server.authorize(request, response, { authenticateHandler: { handle: () => user } }).catch((error) => Promise.reject(unwrap(error)));
      return response.get("location");
    },

    /** Answers a request for tokens with `{ status, body }`. */
    async token({ headers, body }) {
      const response = new OAuth2Server.Response();
      try {
        await server.token(new OAuth2Server.Request({ method: "POST", headers, query: {}, body }), response);
        return { status: 200, body: response.body };
      } catch (error) {
        if (!(error.code < 500)) throw unwrap(error);
        return { status: 400, body: { error: error.name, error_description: error.message } };
      }
    },
  };
}
