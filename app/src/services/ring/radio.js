const RADIO_OF_STATE = { PoweredOn: "on", PoweredOff: "off", Unauthorized: "denied", Unsupported: "unsupported" };

/** Keeps the store's `radio` current. Bluetooth stays untouched until the first call, since touching it makes iOS ask for permission. */
export function createRadio({ bluetooth, store }) {
  let watching = false;
  let waiting = [];

  async function update(state) {
    const radio = (await bluetooth.hasPermission()) ? (RADIO_OF_STATE[state] ?? "unknown") : "denied";
    store.set({ radio });
    if (radio === "unknown") return;
    waiting.forEach((resolve) => resolve(radio === "on"));
    waiting = [];
  }

  /** Resolves to whether Bluetooth can be used, as soon as the system knows. */
  function check() {
    const manager = bluetooth.manager();
    if (!watching) manager.onStateChange(update);
    watching = true;
    return new Promise((resolve) => {
      waiting.push(resolve);
      manager.state().then(update, () => resolve(false));
    });
  }

  return {
    check,
    async request() {
      await bluetooth.requestPermission();
      return check();
    },
    async refresh() {
      if (watching) await check();
    },
  };
}
