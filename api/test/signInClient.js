import { CLIENT_ID, OAUTH_PATHS, PHONE_REDIRECT_URI } from "@els/core/api/oauth";
import * as oauth from "oauth4webapi";

const CLIENT = { client_id: CLIENT_ID };
const OVER_HTTP = { [oauth.allowInsecureRequests]: true };

/** Posts a form as a browser without JavaScript would, perhaps through a proxy that names the client's address. */
export async function postForm(url, form, address) {
  const headers = address ? { "x-forwarded-for": address } : {};
  const response = await fetch(url, { method: "POST", body: new URLSearchParams(form), headers, redirect: "manual" });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

/** The app's side of signing in, played by an OAuth client that shares no code with the server. */
export function signInClient(url, { redirectUri = PHONE_REDIRECT_URI } = {}) {
  const server = { issuer: url, token_endpoint: url + OAUTH_PATHS.token, revocation_endpoint: url + OAUTH_PATHS.revoke };

  async function begin(parameters) {
    const [verifier, state] = [oauth.generateRandomCodeVerifier(), oauth.generateRandomState()];
    const challenge = { code_challenge: await oauth.calculatePKCECodeChallenge(verifier), code_challenge_method: "S256" };
    const query = new URLSearchParams({ ...CLIENT, response_type: "code", redirect_uri: redirectUri, state, ...challenge, ...parameters });
    const pageUrl = `${url}${OAUTH_PATHS.authorize}?${query}`;
    return {
      pageUrl,
      verifier,
      submit: (form, address) => postForm(pageUrl, form, address),
      async finish({ headers }, wrong = {}) {
        const callback = oauth.validateAuthResponse(server, CLIENT, new URL(headers.get("location")), state);
        const proof = [wrong.redirectUri ?? redirectUri, wrong.verifier ?? verifier];
        const response = await oauth.authorizationCodeGrantRequest(server, CLIENT, oauth.None(), callback, ...proof, OVER_HTTP);
        return oauth.processAuthorizationCodeResponse(server, CLIENT, response);
      },
    };
  }

  async function complete(parameters, form, address) {
    const attempt = await begin(parameters);
    const response = await attempt.submit(form, address);
    if (response.status !== 303) throw new Error(`The form was answered with ${response.status}`);
    return attempt.finish(response);
  }

  return {
    begin,
    signIn: (form, address) => complete({}, form, address),
    register: (form, address) => complete({ prompt: "create" }, form, address),
    async refresh({ refresh_token: token }) {
      const refresher = { ...server, token_endpoint: url + OAUTH_PATHS.refresh };
      return oauth.processRefreshTokenResponse(
        server,
        CLIENT,
        await oauth.refreshTokenGrantRequest(refresher, CLIENT, oauth.None(), token, OVER_HTTP),
      );
    },
    revoke: async (token) => oauth.processRevocationResponse(await oauth.revocationRequest(server, CLIENT, oauth.None(), token, OVER_HTTP)),
    /** The user of these tokens, or null. */
    me: async ({ access_token: token }) => (await (await fetch(`${url}/me`, { headers: { authorization: `Bearer ${token}` } })).json()).data ?? null,
  };
}
