import { CLIENT_ID, OAUTH_PATHS } from "@els/core/api/oauth";
import { AuthRequest } from "expo-auth-session";
import { BackendError } from "@/services/backend/errors";
import { environment } from "./environment";
import { redirectUri } from "./signInRedirect";

// The PKCE challenge is hashed ahead of the tap: a browser blocks a popup that opens after waiting for something.
function prepareRequest() {
  const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri, usePKCE: true });
  request.getAuthRequestConfigAsync().catch(() => {});
  return request;
}

let prepared = prepareRequest();

/** Shows the backend's sign-in page. Resolves to what the token route needs, or to null when the user closes the page. */
export async function askToSignIn({ language, theme } = {}) {
  const request = prepared;
  prepared = prepareRequest();
  Object.assign(request.extraParams, { ui_locales: language, theme });
  const result = await request
    .promptAsync({ authorizationEndpoint: environment.backendUrl + OAUTH_PATHS.authorize }, { preferEphemeralSession: true })
    .catch((cause) => Promise.reject(new BackendError(cause.code === "ERR_WEB_BROWSER_BLOCKED" ? "popup_blocked" : "sign_in_failed", { cause })));
  if (result.type === "error") throw new BackendError("sign_in_failed");
  return result.type === "success" ? { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri } : null;
}
