import { RECORDING_TABLES } from "@/database/schema/recording";
import { createSessionTime } from "@/entities/sessionTime";
import { createJournal } from "@/services/journal/createJournal";
import { createRing } from "@/services/ring/createRing";
import { createRecorder } from "./createRecorder";

/** Builds the ring, the recorder and the journal. It closes a session that a kill left open, and doesn't wait for the ring. */
export async function createRecording({ db, clock, settings, bluetooth, background, lastAccountId }) {
  const time = createSessionTime(clock);
  const { ring, feed } = await createRing({ db, clock, time, staysAwake: background.keepsAwake, settings, bluetooth });
  const recorder = await createRecorder({ db, clock, time, settings, ring, feed, background, simulated: bluetooth.simulated, lastAccountId });
  const journal = createJournal({ db, clock, settings, recorder, lastAccountId });
  feed.reconnectPaired();

  /** For "delete all local data": stops recording, puts the ring in standby, forgets it, and empties the tables. */
  async function eraseRecordings() {
    await recorder.stop();
    await ring.forget();
    await db.write(["sessions", "mood"], (tx) => tx.exec(RECORDING_TABLES.map((table) => `DELETE FROM ${table};`).join("")));
    recorder.clear();
  }

  return { ring, recorder, journal, eraseRecordings };
}
