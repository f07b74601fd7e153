import { startStopwatch } from "@/entities/sessionTime";
import { RECORD_TOPICS, SYNC_INTERVAL_MS } from "@/entities/syncRules";

const SWITCHES = ["syncEnabled", "syncEda", "syncMood", "syncContext", "wifiOnly", "studyCode", "consentAt"];

/** Calls `listener(value)` when `valueOf(state)` changes. */
function onChangeOf(store, valueOf, listener) {
  let last = valueOf(store.get());
  return store.subscribe((state) => {
    const value = valueOf(state);
    if (value === last) return;
    last = value;
    listener(value);
  });
}

/** Decides when sync runs. Returns a function that ends it. */
export function startTriggers({ db, clock, settings, account, network, foreground, recorder, runner, loadAccount }) {
  const { backOff, request } = runner;
  // A state that could not be stored now is stored at the next change.
  const updateStates = () => runner.updateStates().catch(() => {});
  let sinceInterval = startStopwatch(clock);

  function begin() {
    updateStates();
    request();
    // The sooner a phone hears of a deletion, the less of what it records afterwards is withheld.
    if (runner.obstacle() && account.get().user) runner.check();
  }

  function onSwitch() {
    runner.interrupt();
    if (runner.obstacle() === "off") backOff.reset();
    updateStates();
    request();
  }

  function onUser(userId) {
    backOff.reset();
    if (userId) runner.exclusively(loadAccount).then(begin, () => {});
  }

  // A locked iPhone runs no timers, but wakes the app for each reading.
  function onSaved() {
    if (sinceInterval() >= SYNC_INTERVAL_MS) {
      sinceInterval = startStopwatch(clock);
      request();
    } else if (backOff.isDue() && !runner.isRunning()) request();
  }

  function onRecording(sessionId) {
    sinceInterval = startStopwatch(clock);
    if (!sessionId) request();
  }

  const stops = [
    onChangeOf(settings, (values) => SWITCHES.map((name) => values[name]).join(), onSwitch),
    onChangeOf(account, ({ user }) => user?.id, onUser),
    onChangeOf(recorder, ({ session }) => session?.id, onRecording),
    recorder.onSaved(onSaved),
    foreground.subscribe(({ active }) => active && request()),
    network.subscribe(() => (runner.obstacle() ? runner.interrupt() : runner.resume())),
    db.onChange((topics) => topics.some((topic) => RECORD_TOPICS.includes(topic)) && updateStates()),
  ];
  begin();
  return () => stops.forEach((stop) => stop());
}
