import { readSettings, writeSettings } from "@/database/settings";
import { CONSENT_VERSION, DEFAULT_SETTINGS } from "@/entities/settings";
import { createStore } from "./store";

export async function createSettings({ db, clock }) {
  const store = createStore({ ...DEFAULT_SETTINGS, ...(await db.read(readSettings)) });

  async function update(changes) {
    await db.write([], (tx) => writeSettings(tx, changes));
    store.set(changes);
  }

  return {
    get: store.get,
    subscribe: store.subscribe,
    update,
    giveConsent: () => update({ consentAt: clock.now(), consentVersion: CONSENT_VERSION }),
    withdrawConsent: () => update({ consentAt: null, consentVersion: null, syncEnabled: false }),
  };
}
