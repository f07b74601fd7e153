import { PHONE_REDIRECT_URI } from "@els/core/api/oauth";

export const redirectUri = PHONE_REDIRECT_URI;

/** A phone's system browser hands the result over by itself. */
export const finishSignInPopup = () => false;
