import { DAY_MS, HOUR_MS, MINUTE_MS } from "@els/core/samples/limits";
import { fromByteArray } from "base64-js";
import { encodeReading } from "@/services/ring/simulator/simulatedRing";
import { settle } from "@test/fakeClock";
import { createRig } from "@test/recordingRig";

const steady = () => 2;
const slots = (from, count, step = 200) => Array.from({ length: count }, (_, index) => from + index * step);
const timesOf = (samples) => samples.map(({ ts }) => ts);

async function recording(options) {
  const rig = await createRig({ signal: steady, ...options });
  return { ...rig, session: await rig.record() };
}

describe("starting and stopping", () => {
  test("a double tap on Start opens one session, which Stop ends", async () => {
    const rig = await createRig({ accountId: "student-1" });
    await rig.pair();
    await Promise.all([rig.recorder.start(), rig.recorder.start()]);
    expect(rig.background.running).toBe(true);
    await rig.clock.advance(10_000);
    await Promise.all([rig.recorder.stop(), rig.recorder.stop()]);

    const rows = await rig.db.all("SELECT ended_at - started_at AS ms, owner_id, simulated, time_zone, sync_state FROM sessions");
    expect(rows).toEqual([{ ms: 10_000, owner_id: "student-1", simulated: 1, time_zone: expect.stringMatching(/\w/), sync_state: "local" }]);
    expect(rig.recorder.get()).toMatchObject({ session: null, ended: null });
    expect(rig.background.running).toBe(false);
  });

  test("Stop right after Start leaves no open session", async () => {
    const rig = await createRig();
    await rig.pair();
    await Promise.all([rig.recorder.start(), rig.recorder.stop()]);
    expect(await rig.db.all("SELECT ended_at IS NULL AS open FROM sessions")).toEqual([{ open: 0 }]);
  });

  test("Start needs a ring and consent; without consent the ring isn't woken and nothing shows", async () => {
    await expect((await createRig()).recorder.start()).rejects.toMatchObject({ code: "no-ring" });
    const rig = await createRig({ consent: false, mode: 0 });
    await expect(rig.record()).rejects.toMatchObject({ code: "no-consent" });
    rig.send(rig.clock.now(), 2);
    expect(rig.simulator.ring.values.mode).toBe(0);
    expect(rig.recorder.liveView(100)).toMatchObject({ edaMicroS: null, curve: [] });
  });

  test("withdrawing consent ends the session and puts the ring in standby", async () => {
    const rig = await recording();
    await rig.clock.advance(4999);
    await rig.settings.withdrawConsent();
    await rig.clock.advance(5000);
    expect(rig.recorder.get()).toMatchObject({ session: null, status: "no-ring" });
    expect(rig.simulator.ring.values.mode).toBe(0);
    expect(await rig.samples()).toHaveLength(25);
  });

  test("a new sampling rate applies to the next session only", async () => {
    const rig = await recording({ rateHz: 1 });
    await rig.settings.update({ samplingRateHz: 5 });
    await rig.clock.advance(9900);
    expect(rig.simulator.ring.values.rate).toBe(3);
    await rig.recorder.stop();
    await rig.clock.advance(100);
    const next = await rig.record();
    await rig.clock.advance(9990);
    await rig.recorder.stop();

    expect(await rig.samples(rig.session.id)).toHaveLength(10);
    expect(timesOf(await rig.samples(next.id))).toEqual(slots(next.startedAt, 50));
  });

  test("erasing stops the recording and leaves nothing", async () => {
    const rig = await recording({ rateHz: 1 });
    await rig.clock.advance(11 * MINUTE_MS);
    await rig.journal.saveMood({ valence: 3, arousal: 3, activity: "exam", place: "campus" });
    expect(rig.recorder.get().learningRange).toBe(false);
    await rig.eraseRecordings();
    await settle();

    for (const { name } of await rig.db.all("SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'settings'")) {
      expect([name, await rig.db.all(`SELECT * FROM ${name}`)]).toEqual([name, []]);
    }
    expect(rig.recorder.get()).toMatchObject({ session: null, ended: null, learningRange: true });
    expect(rig.recorder.liveView(100).curve).toEqual([]);
    expect(rig.simulator.ring.values.mode).toBe(0);
  });
});

describe("Live", () => {
  test("values show at once without a session, for five minutes, and are not stored", async () => {
    const rig = await createRig({ signal: steady, rateHz: 1 });
    await rig.pair();
    await rig.clock.advance(400);
    expect(rig.recorder.get().status).toBe("live");
    expect(rig.recorder.liveView(100)).toMatchObject({ edaMicroS: 2, stressLevel: 10 });

    await rig.clock.advance(7 * MINUTE_MS);
    const { from, to, curve } = rig.recorder.liveView(100);
    expect(to - from).toBe(5 * MINUTE_MS);
    expect(curve).toHaveLength(1);
    expect(curve[0][0].ts - from).toBeLessThan(1000);
    expect(curve[0][0].ts).toBeGreaterThanOrEqual(from);
    expect(await rig.samples()).toEqual([]);
  });

  test.each(["off-finger", "charging"])("%s keeps the session, saves what came, and shows no old value", async (wear) => {
    const rig = await recording();
    await rig.clock.advance(4999);
    rig.simulator.ring.setWear(wear);
    await settle();
    expect(rig.recorder.get().status).toBe(wear);
    expect(rig.recorder.liveView(100)).toMatchObject({ edaMicroS: null, stressLevel: null });
    expect(await rig.samples()).toHaveLength(25);

    await rig.clock.advance(3 * MINUTE_MS);
    rig.simulator.ring.setWear("on-finger");
    await rig.clock.advance(2000);
    expect(rig.recorder.get()).toMatchObject({ status: "live", session: rig.session });
    expect(rig.recorder.liveView(100).curve).toHaveLength(2);
  });

  test("a stream that just stops is saved and no longer shown as current", async () => {
    const rig = await recording({ signal: null });
    rig.send(rig.clock.now(), 2);
    await rig.clock.advance(3000);
    expect(rig.recorder.get().status).toBe("waiting");
    expect(rig.recorder.liveView(100).edaMicroS).toBeNull();
    expect(await rig.samples()).toHaveLength(1);
  });
});

describe("a ring that goes away", () => {
  test("after five reconnects with repeated packets, 60 s at 5 Hz stores 300 samples, and one subscription is live", async () => {
    const rig = await recording({ signal: null });
    const start = rig.session.startedAt;
    for (let step = 0; step < 480; step++) {
      if (step % 80 === 43 && step < 400) {
        rig.simulator.drop();
        await settle();
        for (let back = 24; back > 0; back--) rig.send(start + (step - back) * 125, 9);
      }
      rig.send(start + step * 125, 2);
      await rig.clock.advance(125);
    }
    expect(rig.simulator.ring.subscribers()).toBe(1);
    await rig.recorder.stop();

    expect(await rig.samples()).toEqual(slots(start, 300).map((ts) => ({ ts, edaMicroS: 2, stressLevel: 10 })));
  });

  test("with timers frozen, arriving samples are saved, and a ring that is away for 60 s resumes the same session", async () => {
    const rig = await recording();
    const saved = jest.fn();
    rig.recorder.onSaved(saved);
    rig.clock.timersFrozen = true;
    await rig.clock.advance(29_999);
    expect((await rig.samples()).length).toBeGreaterThanOrEqual(125);
    expect(saved).toHaveBeenCalled();

    rig.simulator.setPowered(false);
    await rig.clock.advance(60_001);
    expect(rig.recorder.get().status).toBe("reconnecting");
    rig.simulator.setPowered(true);
    await rig.clock.advance(9999);
    await rig.recorder.stop();

    const start = rig.session.startedAt;
    expect(timesOf(await rig.samples(rig.session.id))).toEqual([...slots(start, 150), ...slots(start + 90_000, 50)]);
  });

  test.each([
    ["after 2 minutes", {}, 120_000],
    ["after 2 minutes with timers frozen", { frozen: true }, 121_000],
    ["with auto-reconnect off", { autoReconnect: false }, 0],
  ])("%s the session ends at its last sample and says why", async (_name, { frozen = false, autoReconnect = true }, awayMs) => {
    const rig = await recording();
    await rig.settings.update({ autoReconnect });
    rig.clock.timersFrozen = frozen;
    await rig.clock.advance(9999);
    rig.simulator.setPowered(false);
    await rig.clock.advance(awayMs);
    rig.simulator.setPowered(true);
    await rig.clock.advance(10_000);

    const at = rig.session.startedAt + 9800;
    expect(rig.recorder.get()).toMatchObject({ session: null, ended: { reason: "ring-lost", at } });
    expect(await rig.journal.session(rig.session.id, 100)).toMatchObject({ endedAt: at, recordedMinutes: 10 / 60 });
    expect(rig.background.running).toBe(false);
  });

  test("Disconnect ends the session", async () => {
    const rig = await recording();
    await rig.clock.advance(2999);
    await rig.ring.disconnect();
    await settle();
    expect(rig.recorder.get().ended.reason).toBe("disconnected");
    expect(await rig.samples()).toHaveLength(15);
  });
});

describe("nothing false is stored", () => {
  async function recordAround(disturb) {
    const rig = await recording();
    await rig.clock.advance(10_000);
    await disturb(rig);
    await rig.clock.advance(rig.session.startedAt + 59_999 - rig.clock.outside.now());
    await rig.recorder.stop();
    const samples = await rig.samples();
    expect(samples.every(({ edaMicroS }) => edaMicroS === 2)).toBe(true);
    expect((await rig.journal.session(rig.session.id, 100)).endedAt).toBe(rig.session.startedAt + 59_999);
    return { times: timesOf(samples), all: slots(rig.session.startedAt, 300) };
  }

  test.each([
    ["dates its readings 1970", ({ simulator }) => simulator.ring.boot(), 1],
    ["reboots and drops the connection", ({ simulator }) => simulator.reboot(), 16],
  ])("when the ring %s", async (_name, disturb, mostLost) => {
    const { times, all } = await recordAround(disturb);
    expect(all).toEqual(expect.arrayContaining(times));
    expect(times.length).toBeGreaterThanOrEqual(300 - mostLost);
  });

  test("when a packet is empty, short or long, holds 0 Ω or an impossible value, or comes from the future", async () => {
    const { times, all } = await recordAround(({ simulator, clock, send }) => {
      const ts = clock.now() + 50;
      [0, 13, 15].forEach((length) => simulator.ring.send(fromByteArray(new Uint8Array(length).fill(1))));
      simulator.ring.send(null);
      simulator.ring.send(encodeReading({ ts, ohms: 0 }));
      send(ts + 1, 201);
      send(ts + 2, 0.009);
      send(ts + 31_000, 9);
    });
    expect(times).toEqual(all);
  });

  test.each([-DAY_MS, -20_000, 20_000, 5 * MINUTE_MS, HOUR_MS])("when the phone's clock jumps by %d ms", async (jump) => {
    const { times, all } = await recordAround(async ({ clock, simulator }) => {
      clock.jump(jump);
      await clock.advance(10_000);
      simulator.drop();
    });
    expect(times).toEqual(all);
  });

  test("when the phone sleeps while the ring is off the finger, and its monotonic clock stands still", async () => {
    const rig = await recording();
    const { monotonic } = rig.clock;
    rig.simulator.setWorn(false);
    await rig.clock.advance(20 * MINUTE_MS - 1);
    rig.clock.monotonic = () => monotonic() - 19 * MINUTE_MS;
    rig.simulator.setWorn(true);
    await rig.clock.advance(2000);
    await rig.recorder.stop();
    expect(timesOf(await rig.samples()).slice(-10)).toEqual(slots(rig.session.startedAt + 20 * MINUTE_MS, 10));
  });
});
