import { openDatabase } from "@/database/openDatabase";
import { openFeedback } from "@/services/feedback/openFeedback";
import { createStore } from "@/services/store";
import { createFakeClock } from "./fakeClock";
import { createFaultyLine } from "./faultyLine";
import { openNodeSqlite } from "./nodeSqlite";

const never = new Promise(() => {});

export function createMemoryKeychain({ onSharedComputer = false } = {}) {
  const values = new Map();
  const unlocked = (work) => async (key, value) => (keychain.locked ? Promise.reject(new Error("The keychain is locked.")) : work(key, value));
  const keychain = {
    values,
    locked: false,
    onSharedComputer,
    read: unlocked((key) => values.get(key) ?? null),
    write: unlocked((key, value) => void values.set(key, value)),
    remove: unlocked((key) => void values.delete(key)),
  };
  return keychain;
}

/** The same object, but once `run.killed` is set, none of its calls starts or returns. */
function mortal(run, methods) {
  const guard =
    (method) =>
    (...args) =>
      run.killed ? never : method(...args).finally(() => run.killed && never);
  return Object.fromEntries(Object.entries(methods).map(([name, value]) => [name, typeof value === "function" ? guard(value) : value]));
}

/**
 * The app's `db`, `account`, `backend` and `feedback` on real SQLite, before the real server or the stand-in. Its clock moves only
 * when told to, so nothing is retried or polled unasked. `line` disturbs requests; `network` and `foreground` are stores to set.
 */
export async function startTestPhone(
  server,
  { user, clock = createFakeClock(Date.now()), keychain = createMemoryKeychain(), sqlite = openNodeSqlite() } = {},
) {
  const line = createFaultyLine(server.fetch ?? fetch);
  let run;

  async function launch({ online, wifi }) {
    run = { killed: false };
    const parts = { network: createStore({ online, wifi }), foreground: createStore({ active: true }), db: await openDatabase(mortal(run, sqlite)) };
    const outside = mortal(run, { fetch: line.fetch, askToSignIn: async () => ({ code: "code", codeVerifier: "verifier", redirectUri: "app" }) });
    Object.assign(phone, parts, await openFeedback({ ...parts, ...outside, clock, baseUrl: server.url, tokenStorage: mortal(run, keychain) }));
  }

  const phone = {
    clock,
    line,
    keychain,
    sqlite,
    /** Signs in with the tokens that the server's `createUser` gave, in place of the sign-in page. */
    async signIn({ accessToken, refreshToken }) {
      const grant = { access_token: accessToken, refresh_token: refreshToken, token_type: "Bearer", expires_in: 3600 };
      line.disturb(/^POST \/auth\/token/, () => Response.json(grant), 1);
      await phone.account.signIn();
    },
    setOnline: (online) => phone.network.set({ online }),
    /** Sends what waits, then fetches everything. */
    async sync() {
      await phone.feedback.refresh();
      await phone.feedback.refresh();
    },
    /** Ends the app at once, even in the middle of a transaction. */
    kill() {
      run.killed = true;
      phone.feedback.stop();
      if (sqlite.raw.inTransaction) sqlite.raw.exec("ROLLBACK");
    },
    restart() {
      phone.kill();
      return launch(phone.network.get());
    },
  };
  await launch({ online: true, wifi: true });
  if (user) await phone.signIn(user);
  return phone;
}
