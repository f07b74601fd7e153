import { fromByteArray } from "base64-js";
import { settle } from "@test/fakeClock";
import { createRig } from "@test/recordingRig";
import { BLE_ERRORS } from "./bleErrors";
import { decodeReading, encodeClock, OLD_MOODMETRIC_SERVICE, RING_SERVICE } from "./nuanic";

const base64 = (hex) => fromByteArray(Buffer.from(hex, "hex"));
const BYSTANDERS = [
  { id: "headphones", name: "Headphones", rssi: -40 },
  { id: "nameless", name: null, localName: null, rssi: -70, serviceUUIDs: [RING_SERVICE.toUpperCase()] },
  { id: "old", name: null, rssi: -80, serviceUUIDs: [OLD_MOODMETRIC_SERVICE] },
];

test("packets and the clock have the documented bytes", () => {
  expect(decodeReading(base64("0c000030fd779001000020a10700"))).toEqual({ ts: 1_720_000_000_000, edaMicroS: 2 });
  expect(encodeClock(1_720_000_000_000)).toBe(base64("0030fd7790010000"));
});

describe("scanning", () => {
  test("it lists rings by name or service for 15 s, and connects to none", async () => {
    const { ring, clock } = await createRig({ bystanders: BYSTANDERS });
    await ring.startScan();
    await clock.advance(14_999);
    expect(ring.get()).toMatchObject({ radio: "on", scanning: true, scanned: false });
    await clock.advance(1);

    expect(ring.get()).toMatchObject({ scanning: false, scanned: true, link: "disconnected" });
    expect(ring.get().found).toEqual([
      { id: "nameless", name: "Nuanic", rssi: -70, batteryPct: null, supported: true },
      { id: "old", name: "Moodmetric", rssi: -80, batteryPct: null, supported: false },
      { id: "simulated-ring", name: "Nuanic Demo", rssi: -54, batteryPct: null, supported: true },
    ]);
    await ring.connect("old");
    expect(ring.get()).toMatchObject({ link: "disconnected", error: "unsupported-ring" });
  });

  test.each([
    ["setPermitted", "denied"],
    ["setBluetoothOn", "off"],
  ])("after %s(false) it doesn't start, and the radio is %s until that is mended", async (control, radio) => {
    const { ring, simulator } = await createRig();
    simulator[control](false);
    await ring.startScan();
    expect(ring.get()).toMatchObject({ radio, scanning: false });
    simulator[control](true);
    await settle();
    expect(ring.get().radio).toBe("on");
  });

  test("Android's location switch is named as the cause", async () => {
    const { ring, bluetooth } = await createRig();
    bluetooth.manager().startDeviceScan = async (_services, _options, listener) => listener({ errorCode: BLE_ERRORS.locationOff }, null);
    await ring.startScan();
    expect(ring.get()).toMatchObject({ scanning: false, error: "location-off" });
  });
});

describe("pairing", () => {
  test("the ring is saved with battery and firmware, and the next launch reconnects it", async () => {
    const rig = await createRig();
    await rig.pair();
    const device = { id: "simulated-ring", name: "Nuanic Demo", firmwareVersion: "1.0-simulated", batteryPct: 86, pairedAt: rig.clock.now() };
    expect(rig.ring.get()).toMatchObject({ link: "connected", scanning: false, device });

    const next = await createRig({ sqlite: rig.sqlite });
    await settle();
    expect(next.ring.get()).toMatchObject({ link: "connected", device });
    next.simulator.ring.values.battery = 85;
    next.simulator.setWorn(false);
    await next.clock.advance(300_000);
    expect(next.ring.get().device.batteryPct).toBe(85);
  });

  test("a launch connects neither with auto-reconnect off nor to another ring of the same name", async () => {
    const rig = await createRig();
    await rig.pair();
    const stranger = await createRig({ sqlite: rig.sqlite, id: "neighbour" });
    await stranger.clock.advance(120_000);
    expect(stranger.ring.get()).toMatchObject({ link: "disconnected", error: null });

    await rig.settings.update({ autoReconnect: false });
    const next = await createRig({ sqlite: rig.sqlite });
    await settle();
    expect(next.ring.get()).toMatchObject({ link: "disconnected", radio: "on" });
  });

  test.each([false, true])("a connection that outlived the app is taken over (android: %s)", async (android) => {
    const rig = await createRig({ android });
    await rig.ring.startScan();
    await rig.bluetooth.manager().connectToDevice("simulated-ring");
    await rig.ring.connect("simulated-ring");
    await rig.clock.advance(1000);
    expect(rig.recorder.get().status).toBe("live");
  });

  test("a ring that doesn't answer is not paired", async () => {
    const { ring, simulator, clock } = await createRig();
    await ring.startScan();
    simulator.setPowered(false);
    ring.connect("simulated-ring");
    await clock.advance(15_000);
    expect(ring.get()).toMatchObject({ link: "disconnected", connectingId: null, device: null, error: "connect-failed" });
  });

  test("a ring in standby calibrates for 60 s, which is no dropped connection", async () => {
    const rig = await createRig({ mode: 0 });
    await rig.record();
    await rig.clock.advance(59_000);
    expect(rig.recorder.get().status).toBe("calibrating");
    await rig.clock.advance(2000);
    expect(rig.recorder.get()).toMatchObject({ status: "live", ended: null });
  });

  test.each([
    [1, 3],
    [2, 4],
    [5, 8],
    [10, 16],
  ])("for %d Hz the ring is set to %d Hz", async (rateHz, ringRate) => {
    const rig = await createRig({ rateHz });
    await rig.pair();
    expect(rig.simulator.ring.values.rate).toBe(ringRate);
  });

  test("a rate that the ring doesn't take is reported", async () => {
    const rig = await createRig();
    Object.defineProperty(rig.simulator.ring.values, "rate", { get: () => 3, set() {} });
    await rig.pair();
    expect(rig.ring.get()).toMatchObject({ link: "connected", error: "rate-refused" });
  });

  test("Forget puts the ring in standby and lets it go for good", async () => {
    const rig = await createRig();
    await rig.pair();
    await rig.ring.forget();
    await rig.clock.advance(10_000);
    expect(rig.ring.get()).toMatchObject({ link: "disconnected", device: null });
    expect([rig.simulator.ring.values.mode, rig.simulator.ring.subscribers()]).toEqual([0, 0]);
    expect((await createRig({ sqlite: rig.sqlite })).ring.get().device).toBeNull();
  });
});

describe("reconnecting", () => {
  test("where attempts fail at once, it tries every 5 s for 2 minutes", async () => {
    const rig = await createRig({ android: true });
    await rig.pair();
    const attempts = [];
    const manager = rig.bluetooth.manager();
    const { connectToDevice } = manager;
    manager.connectToDevice = (id) => attempts.push(rig.clock.monotonic()) && connectToDevice(id);
    rig.simulator.setPowered(false);
    await rig.clock.advance(119_999);
    expect(rig.ring.get().link).toBe("reconnecting");
    await rig.clock.advance(60_000);

    expect(attempts).toEqual(Array.from({ length: 24 }, (_, index) => index * 5000));
    expect(rig.ring.get()).toMatchObject({ link: "disconnected", error: "ring-lost" });
  });

  test("Bluetooth switched off and on again needs no timer", async () => {
    const rig = await createRig();
    const session = await rig.record();
    rig.clock.timersFrozen = true;
    rig.simulator.setBluetoothOn(false);
    await rig.clock.advance(20_000);
    expect(rig.ring.get()).toMatchObject({ radio: "off", link: "reconnecting" });
    rig.simulator.setBluetoothOn(true);
    await rig.clock.advance(1000);
    expect(rig.recorder.get()).toMatchObject({ status: "live", session });
  });

  test("on Android a clock set forward doesn't use up the 2 minutes", async () => {
    const rig = await createRig({ android: true });
    const session = await rig.record();
    rig.simulator.setPowered(false);
    rig.clock.jump(3_600_000);
    await rig.clock.advance(100_000);
    rig.simulator.setPowered(true);
    await rig.clock.advance(6000);
    expect(rig.recorder.get()).toMatchObject({ status: "live", session });
  });

  test.each([false, true])("a drop or a Disconnect at any step of connecting leaves one clean outcome (android: %s)", async (android) => {
    for (let steps = 0; steps < 120; steps += 3) {
      for (const act of ["drop", "disconnect"]) {
        const rig = await createRig({ signal: null, android });
        await rig.pair();
        rig.clock.timersFrozen = true;
        rig.simulator.drop();
        for (let step = 0; step < steps; step++) await null;
        if (act === "drop") rig.simulator.drop();
        else rig.ring.disconnect();
        await settle();
        expect([steps, rig.ring.get().link, rig.simulator.ring.subscribers()]).toEqual(
          act === "drop" ? [steps, "connected", 1] : [steps, "disconnected", 0],
        );
      }
    }
  });
});
