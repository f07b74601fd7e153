import { samplesOfMinute, unpackMinute } from "@els/core/samples/packedMinute";
import { createRecording } from "@/services/recorder/createRecording";
import { createSimulatedBluetooth } from "@/services/ring/simulator/simulatedBluetooth";
import { createSettings } from "@/services/settings";
import { createSync } from "@/services/sync/createSync";
import { startTestPhone } from "./testPhone";

const background = { start: async () => {}, stop: async () => {} };

/** A test phone that also records from the simulated ring and syncs. With a `user` it has joined the study of `code`. */
export async function startSyncingPhone(server, { user, code, clock, sqlite, ...switches }) {
  const phone = await startTestPhone(server, { user, clock, sqlite });
  let launches = 0;

  /** The timers of a launch end with it. */
  function untilRelaunch(source) {
    const own = launches;
    return { ...source, after: (ms, callback) => source.after(ms, () => own === launches && callback()) };
  }

  async function launch() {
    const { db, account } = phone;
    const settings = await createSettings(phone);
    const bluetooth = createSimulatedBluetooth({ clock: untilRelaunch(phone.clock.outside) });
    const recording = await createRecording({
      db,
      clock: untilRelaunch(phone.clock),
      settings,
      bluetooth,
      background,
      lastAccountId: account.lastAccountId,
    });
    Object.assign(phone, recording, { settings, bluetooth });
    phone.study = await createSync(phone);
  }

  await launch();
  await phone.settings.giveConsent();
  await phone.settings.update({ samplingRateHz: 10, ...switches });
  if (user) await phone.study.join(code);

  const idle = () => phone.study.idle().then(phone.study.idle);
  return Object.assign(phone, {
    idle,
    switch: (changes) => phone.settings.update(changes).then(idle),
    pass: (ms) => phone.clock.advance(ms).then(idle),
    async startRecording() {
      await phone.ring.startScan();
      await phone.ring.connect(phone.bluetooth.simulator.ring.id);
      await phone.recorder.start();
      return phone.recorder.get().session.id;
    },
    async record(ms) {
      const id = await phone.startRecording();
      await phone.clock.advance(ms);
      await phone.recorder.stop();
      await idle();
      return id;
    },
    logMood: () => phone.journal.saveMood({ valence: 2, arousal: 4, activity: "lecture", place: "campus", note: "Private note" }),
    states: async () =>
      (await phone.db.all("SELECT sync_state FROM sessions UNION ALL SELECT sync_state FROM mood_entries")).map((row) => row.sync_state),
    async samples() {
      const minutes = await phone.db.all("SELECT start_ts, rate_hz, data FROM minutes ORDER BY start_ts");
      return minutes.flatMap((minute) => samplesOfMinute(minute.start_ts, unpackMinute(minute.data, minute.rate_hz)));
    },
    /** Kills the app, unless `kill()` already has, and starts it again. */
    async relaunch() {
      phone.kill();
      phone.study.stop();
      launches++;
      await phone.restart();
      await launch();
    },
  });
}
