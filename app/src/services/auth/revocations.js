import { createQueue } from "@/services/queue";

const KEY = "revocations";
// Secure storage takes about 2 KB a key.
const MOST_KEPT = 10;

/** Revokes the refresh tokens of ended sign-ins. Those of a sign-out without a network wait in secure storage. */
export function createRevocations({ storage, oauth, connection }) {
  const inTurn = createQueue();

  async function work(added) {
    let waiting = [...((await storage.read(KEY)) ?? []), ...added].slice(-MOST_KEPT);
    if (added.length) await storage.write(KEY, waiting);
    for (const token of waiting) {
      await oauth.revoke(token).catch((error) => error.refused || Promise.reject(error));
      waiting = waiting.slice(1);
      await storage.write(KEY, waiting);
    }
  }

  const revoke = (...tokens) => inTurn(() => work(tokens)).catch(() => {});
  connection.subscribe(({ status }) => status === "online" && revoke());
  revoke();
  return revoke;
}
