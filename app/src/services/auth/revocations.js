import { createQueue } from "@/entities/queue";

const KEY = "revocations";
// Secure storage takes about 2 KB a key.
const MOST_KEPT = 10;

/** Revokes the refresh tokens of ended sign-ins. Those of a sign-out without a network wait in secure storage. */
export function createRevocations({ storage, oauth, connection }) {
  // Two queues, so that the storage never waits for the network.
  const [onStorage, onNetwork] = [createQueue(), createQueue()];
  const inMemory = new Set();

  const readStored = async () => (await storage.read(KEY)) ?? [];
  // On Android an entry can stay unreadable for good, and must hold up nothing else.
  const readWhatOpens = () => readStored().catch(() => []);
  const changeStored = (change) =>
    onStorage(async () => {
      const tokens = change(await readStored()).slice(-MOST_KEPT);
      await (tokens.length ? storage.write(KEY, tokens) : storage.remove(KEY));
    });

  async function revokeAll() {
    const stored = await onStorage(readWhatOpens);
    for (const token of [...stored, ...inMemory]) {
      await oauth.revoke(token).catch((error) => error.refused || Promise.reject(error));
      inMemory.delete(token);
      if (stored.includes(token)) await changeStored((tokens) => tokens.filter((each) => each !== token));
    }
  }

  // What fails now is tried again when the server next answers.
  const revoke = () => onNetwork(revokeAll).catch(() => {});
  connection.subscribe(({ status }) => status === "online" && revoke());
  revoke();

  return {
    async add(token) {
      await changeStored((tokens) => [...tokens, token]).catch(() => inMemory.add(token));
      revoke();
    },
    /** Leaves no token in storage. Those that wait are still revoked if a network comes before the app is closed. */
    emptyStorage: () =>
      onStorage(async () => {
        (await readWhatOpens()).forEach((token) => inMemory.add(token));
        await storage.remove(KEY);
      }),
  };
}
