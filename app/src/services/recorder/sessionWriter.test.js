import { insertSession } from "@/database/sessions";
import { settle } from "@test/fakeClock";
import { createRig } from "@test/recordingRig";
import { createSessionWriter } from "./sessionWriter";

test("readings that arrive during a slow write queue one save, not one each", async () => {
  const rig = await createRig();
  const start = rig.clock.now();
  const session = { id: "slow", deviceId: "test", startedAt: start, samplingRateHz: 1, timeZone: "UTC" };
  await rig.db.write([], (tx) => insertSession(tx, session));
  let seconds = 0;
  const addSample = () => writer.add([{ ts: start + 1000 * seconds, eda: 20_000 }], start + 1000 * seconds++);
  // A backlog of saves would store each of these at once.
  const onSaved = jest.fn(addSample);
  const writer = createSessionWriter({ db: rig.db, session, onRange() {}, onSaved, onFailed() {} });

  let freeDisk;
  rig.db.read(() => new Promise((resolve) => (freeDisk = resolve)));
  while (seconds < 40) {
    addSample();
    await settle();
  }
  freeDisk();
  await settle();

  expect(onSaved).toHaveBeenCalledTimes(2);
  expect(await rig.samples()).toHaveLength(41);
});
