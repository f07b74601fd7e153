import { readLastSignIn, writeLastSignIn } from "@/database/lastSignIn";
import { callRoute } from "@/services/backend/callRoute";
import { BackendError } from "@/services/backend/errors";
import { createStore } from "@/services/store";
import { createOAuth } from "./oauth";
import { createRevocations } from "./revocations";
import { createTokens, TOKENS_KEY } from "./tokens";

/**
 * A store of `{ user, expired }`. `user` is `{ id, username, name, role }`, or null when signed out; `expired` says that it was the
 * server that ended the sign-in. The database says who is signed in, so a token that an earlier install left in the keychain is ignored.
 */
export async function createAccount({ db, clock, transport, tokenStorage: storage, askToSignIn }) {
  const oauth = createOAuth({ transport, clock });
  const revocations = createRevocations({ storage, oauth, connection: transport.connection });
  const store = createStore({ user: null, expired: false });
  const last = await db.read(readLastSignIn);
  let lastId = last?.user.id ?? null;
  let tokens = null;
  let ending = Promise.resolve();

  function begin(user, granted) {
    lastId = user.id;
    tokens = createTokens({ userId: user.id, granted, storage, oauth, clock, onLost: end });
    store.set({ user, expired: false });
    return tokens.load().catch(() => {});
  }

  const forgetTokens = () => storage.remove(TOKENS_KEY).catch(() => {});

  async function erase(ended, expired) {
    const refreshToken = await ended;
    if (refreshToken && !expired) await revocations.add(refreshToken);
    await forgetTokens();
    await db.write([], (tx) => writeLastSignIn(tx, { user: { id: lastId }, signedIn: false }));
  }

  function end({ expired }) {
    if (!tokens) return ending;
    const erased = erase(tokens.end(), expired);
    ending = erased.catch(() => {});
    tokens = null;
    store.set({ user: null, expired });
    return erased;
  }

  await (last?.signedIn ? begin(last.user) : forgetTokens());

  return {
    get: store.get,
    subscribe: store.subscribe,

    /** The account that is signed in or was last, or null before the first sign-in. */
    lastAccountId: () => lastId,

    /**
     * Opens the backend's page in `{ language, theme }` ("light" or "dark"). Call it straight from the tap, or a browser blocks the popup.
     * Resolves to false when the user closes the page. Codes: offline, unreachable, popup_blocked, sign_in_failed.
     */
    async signIn(appearance) {
      if (transport.connection.get().status === "offline") throw new BackendError("offline");
      const authorisation = await askToSignIn(appearance);
      if (!authorisation) return false;
      const granted = await oauth.redeem(authorisation);
      if (!granted) throw new BackendError("sign_in_failed");
      const user = await callRoute(transport, "getMe", { accessToken: granted.accessToken });
      await end({ expired: false });
      await db.write([], (tx) => writeLastSignIn(tx, { user, signedIn: true }));
      await begin(user, granted);
      return true;
    },

    /** Works offline. Queued feedback and drafts stay, for when this account returns. */
    signOut: () => end({ expired: false }),

    /** For "delete all local data", which empties the table: signs out, keeps no token, and no account counts as the last. */
    async forget() {
      await end({ expired: false });
      await storage.remove(TOKENS_KEY);
      await revocations.emptyStorage();
      lastId = null;
      store.set({ expired: false });
    },

    /** For the backend client. */
    tokensOf(accountId) {
      if (!tokens || store.get().user.id !== accountId) throw new BackendError("signed_out");
      return tokens;
    },
  };
}
