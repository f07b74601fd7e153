import { samplesOfMinute, unpackMinute } from "@els/core/samples/packedMinute";
import { streamPackedMinutes } from "@/database/minutes";
import { openDatabase } from "@/database/openDatabase";
import { createRecording } from "@/services/recorder/createRecording";
import { createSimulatedBluetooth } from "@/services/ring/simulator/simulatedBluetooth";
import { encodeReading } from "@/services/ring/simulator/simulatedRing";
import { createSettings } from "@/services/settings";
import { createFakeClock } from "./fakeClock";
import { openNodeSqlite } from "./nodeSqlite";

/** The app's recording code on real SQLite, a fake clock and the simulated ring. The phone is an iPhone, unless `android`. Other options go to the simulated ring. */
export async function createRig({
  clock = createFakeClock(),
  sqlite = openNodeSqlite(),
  rateHz = 5,
  consent = true,
  accountId = null,
  android = false,
  ...ringOptions
} = {}) {
  const db = await openDatabase(sqlite);
  const settings = await createSettings({ db, clock });
  await settings.update({ samplingRateHz: rateHz });
  if (consent) await settings.giveConsent();
  const bluetooth = createSimulatedBluetooth({ clock: clock.outside, android, ...ringOptions });
  const { simulator } = bluetooth;
  const background = {
    running: false,
    keepsAwake: () => android && background.running,
    start: async () => void (background.running = true),
    stop: async () => void (background.running = false),
  };
  const recording = await createRecording({ db, clock, settings, bluetooth, background, lastAccountId: () => accountId });

  async function pair() {
    await recording.ring.startScan();
    await recording.ring.connect(simulator.ring.id);
  }

  return {
    ...recording,
    clock,
    sqlite,
    db,
    settings,
    bluetooth,
    simulator,
    background,
    pair,
    /** Pairs if need be, starts a session and returns it. */
    async record() {
      if (recording.ring.get().link !== "connected") await pair();
      await recording.recorder.start();
      return recording.recorder.get().session;
    },
    send: (ts, edaMicroS) => simulator.ring.send(encodeReading({ ts, ohms: Math.round(1e6 / edaMicroS) })),
    /** The stored samples, of one session or of all. */
    async samples(sessionId) {
      const minutes = [];
      await streamPackedMinutes(db, { from: 0, to: Number.MAX_SAFE_INTEGER, sessionId }, (page) => minutes.push(...page));
      return minutes.flatMap(({ startTs, rateHz: rate, data }) => samplesOfMinute(startTs, unpackMinute(data, rate)));
    },
  };
}
