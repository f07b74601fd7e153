import { WEB_REDIRECT_PATH } from "@els/core/api/oauth";
import { maybeCompleteAuthSession } from "expo-web-browser";

export const redirectUri = location.origin + WEB_REDIRECT_PATH;

/** True when this window is the sign-in popup. It has then handed its result to the app's window, which closes it. */
export function finishSignInPopup() {
  if (location.pathname !== WEB_REDIRECT_PATH) return false;
  if (window.opener && maybeCompleteAuthSession().type === "success") {
    // If that window was reloaded meanwhile, it no longer knows of this one.
    setTimeout(() => window.close(), 3000);
    return true;
  }
  // Nobody waits for this code, as after a bookmark or a reload: start the app, and keep the code out of the history.
  history.replaceState(null, "", "/");
  return false;
}
