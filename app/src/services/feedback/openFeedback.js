import { createAccount } from "@/services/auth/account";
import { createBackend } from "@/services/backend/client";
import { createTransport } from "@/services/backend/transport";
import { createFeedback } from "./feedback";

/** Puts sign-in, the backend client and feedback together. The app and its tests hand in different platforms. */
export async function openFeedback({ db, clock, baseUrl, fetch, network, foreground, tokenStorage, askToSignIn }) {
  const transport = createTransport({ baseUrl, fetch, clock, network });
  const account = await createAccount({ db, clock, transport, tokenStorage, askToSignIn });
  const backend = createBackend({ transport, account, clock });
  const feedback = createFeedback({ db, clock, backend, account, network, foreground, forgetOnSignOut: tokenStorage.onSharedComputer });
  return { account, backend, feedback };
}
