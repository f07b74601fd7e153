import { advanceRange } from "@/database/histogram";
import { saveMinutes } from "@/database/minutes";
import { insertPeaks } from "@/database/peaks";
import { createQueue } from "@/entities/queue";
import { createScorer, groupByMinute } from "@/entities/scorer";

// Counted from the oldest unsaved sample to the newest reading. With the ring's slowest step, a kill then loses under 5 s.
const SAVE_AFTER_MS = 4000;
// Screens reload what is announced, and needn't at each save.
const ANNOUNCE_AFTER_MS = 10_000;

/** Scores and stores one session's final samples. After a failed write it stores nothing more, so the session has no hidden hole. */
export function createSessionWriter({ db, session, onRange, onSaved, onFailed }) {
  const scorer = createScorer(session.samplingRateHz);
  const enqueue = createQueue();
  let unsaved = [];
  let rangeMinute = null;
  let range = null;
  let announcedTs = -Infinity;
  let failed = false;
  let waitingSave = null;

  async function store(tx, samples) {
    for (const group of groupByMinute(samples)) {
      if (group.startTs !== rangeMinute) {
        rangeMinute = group.startTs;
        range = await advanceRange(tx, rangeMinute);
        onRange(range);
      }
      const { minute, peaks } = scorer.score(group, range);
      await saveMinutes(tx, session, [minute]);
      await insertPeaks(tx, session.id, peaks);
    }
  }

  async function saveUnsaved() {
    waitingSave = null;
    if (failed || !unsaved.length) return;
    const samples = unsaved;
    unsaved = [];
    const announce = samples[0].ts - announcedTs >= ANNOUNCE_AFTER_MS;
    if (announce) announcedTs = samples[0].ts;
    try {
      await db.write(announce ? ["sessions"] : [], (tx) => store(tx, samples));
    } catch {
      failed = true;
      onFailed();
      return;
    }
    onSaved();
  }

  /** Resolves to whether everything so far is stored. */
  async function save() {
    // Every reading asks again while the disk is slow, and one waiting save serves them all.
    await (waitingSave ??= enqueue(saveUnsaved));
    return !failed;
  }

  return {
    save,
    add(samples, newestReadingTs) {
      unsaved.push(...samples);
      if (newestReadingTs - unsaved[0]?.ts >= SAVE_AFTER_MS) save();
    },
  };
}
