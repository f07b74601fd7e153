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
    /** For when the stored settings have been deleted. */
    restoreDefaults: () => store.set(DEFAULT_SETTINGS),
    giveConsent: () => update({ consentAt: clock.now(), consentVersion: CONSENT_VERSION }),
    withdrawConsent: () => update({ consentAt: null, consentVersion: null, syncEnabled: false }),
  };
}
