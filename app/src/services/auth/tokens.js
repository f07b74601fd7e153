import { BackendError } from "@/services/backend/errors";

export const TOKENS_KEY = "tokens";

/** The tokens of one sign-in. `onLost` is called when they are gone for good: refused by the server, or missing from storage. */
export function createTokens({ userId, granted = null, storage, oauth, clock, onLost }) {
  const ending = new AbortController();
  let tokens = granted;
  let unsaved = granted !== null;
  let refreshing = null;

  function assertSignedIn() {
    if (ending.signal.aborted) throw new BackendError("signed_out");
  }

  async function lose({ expired }) {
    await onLost({ expired });
    throw new BackendError("signed_out");
  }

  // While storage is locked the tokens work from memory, and the next call tries to save them again.
  async function save() {
    unsaved = false;
    await storage.write(TOKENS_KEY, { ...tokens, userId }).catch(() => (unsaved = true));
  }

  async function load() {
    assertSignedIn();
    if (unsaved) await save();
    if (tokens) return;
    const stored = await storage.read(TOKENS_KEY).catch((cause) => Promise.reject(new BackendError("storage_locked", { cause })));
    assertSignedIn();
    if (stored?.userId !== userId) await lose({ expired: false });
    tokens ??= stored;
  }

  async function refresh() {
    // A 4xx of the token route is no verdict on the request that waits for it.
    const renewed = await oauth.refresh(tokens.refreshToken).catch((cause) => {
      throw cause.refused ? new BackendError("unreachable", { cause }) : cause;
    });
    assertSignedIn();
    if (!renewed) await lose({ expired: true });
    tokens = renewed;
    await save();
  }

  /** The access token that follows `stale`. Everyone who asks shares one refresh. */
  async function replace(stale) {
    assertSignedIn();
    if (tokens.accessToken === stale) refreshing ??= refresh().finally(() => (refreshing = null));
    await refreshing;
    return tokens.accessToken;
  }

  return {
    ended: ending.signal,
    load,
    replace,
    async current() {
      await load();
      return clock.now() < tokens.expiresAt ? tokens.accessToken : replace(tokens.accessToken);
    },
    /** Aborts this sign-in's calls, and resolves to the refresh token that is left to revoke. */
    async end() {
      ending.abort();
      return (tokens ?? (await storage.read(TOKENS_KEY).catch(() => null)))?.refreshToken;
    },
  };
}
