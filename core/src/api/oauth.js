import { z } from "zod";

// Sign-in is OAuth 2 with a code and PKCE. Unlike the route table's, these routes take forms and answer in OAuth's own format.
export const OAUTH_PATHS = { authorize: "/auth/authorize", token: "/auth/token", refresh: "/auth/refresh", revoke: "/auth/revoke" };

export const CLIENT_ID = "els-app";
export const PHONE_REDIRECT_URI = "emotion-learning-study://signed-in";
export const WEB_REDIRECT_PATH = "/signed-in";

export const tokenReply = z.object({ access_token: z.string(), token_type: z.literal("Bearer"), expires_in: z.number(), refresh_token: z.string() });

/** A 400 with this body is the one reply that ends a sign-in. */
export const grantRefusal = z.object({ error: z.literal("invalid_grant"), error_description: z.string().optional() });
