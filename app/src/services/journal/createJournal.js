import { MAX_BACKDATE_MS, moodSchema, noteSchema } from "@els/core/mood/schema";
import { removeFromHistogram } from "@/database/histogram";
import { deleteMoodRow, insertMood, readMood, updateMood } from "@/database/moodEntries";
import { deleteSessionRow, readSessionsBetween, updateSessionNote } from "@/database/sessions";
import { RecordingError } from "@/entities/recordingError";
import { hasConsent } from "@/entities/settings";
import { newId } from "@/services/newId";
import { readDay, readSessionDetail, readStressBetween, readWeek } from "./views";

function parse(schema, input, code) {
  const { data, error } = schema.safeParse(input);
  if (error) throw new RecordingError(code, error.issues.map(({ path, message }) => [...path, message].join(": ")).join("; "));
  return data;
}

/** The user's sessions and mood entries: what Analysis reads, and what the user may change. */
export function createJournal({ db, clock, settings, recorder, lastAccountId }) {
  function write(topics, work) {
    return db.write(topics, work).catch((cause) => {
      throw cause instanceof RecordingError ? cause : new RecordingError("storage", "The change could not be stored.", { cause });
    });
  }

  function present() {
    const { session } = recorder.get();
    return session ? { ts: recorder.now(), sessionId: session.id } : { ts: clock.now(), sessionId: null };
  }

  async function backdated(tx, ts) {
    const age = clock.now() - ts;
    if (!Number.isInteger(ts) || age < 0 || age > MAX_BACKDATE_MS)
      throw new RecordingError("mood-time", "The time must be within the last 24 hours.");
    const covering = await readSessionsBetween(tx, { from: ts, to: ts + 1 });
    return { ts, sessionId: covering.filter(({ example }) => !example).pop()?.id ?? null };
  }

  async function addMood(tx, fields, ts) {
    if (!hasConsent(settings.get())) throw new RecordingError("no-consent", "Logging a mood needs consent.");
    const id = newId();
    await insertMood(tx, { ...fields, ...(ts === null ? present() : await backdated(tx, ts)), id, ownerId: lastAccountId() });
    return id;
  }

  async function editMood(tx, fields, ts, id) {
    const stored = await readMood(tx, id);
    if (!stored) throw new RecordingError("not-found", "The mood entry no longer exists.");
    await updateMood(tx, { ...stored, ...fields, ...(ts === null || ts === stored.ts ? null : await backdated(tx, ts)) });
    return id;
  }

  return {
    day: (date) => db.read((tx) => readDay(tx, date)),
    week: (date) => db.read((tx) => readWeek(tx, date)),
    session: (id, columns) => db.read((tx) => readSessionDetail(tx, id, columns)),
    stressBetween: (from, to, columns) => db.read((tx) => readStressBetween(tx, { from, to }, columns)),
    mood: (id) => db.read((tx) => readMood(tx, id)),

    /** Adds an entry, or with `id` edits one. Resolves to the stored entry. */
    async saveMood({ id, ts = null, ...input }) {
      const fields = parse(moodSchema, input, "invalid-mood");
      return write(["mood"], async (tx) => readMood(tx, await (id ? editMood : addMood)(tx, fields, ts, id)));
    },
    deleteMood: (id) => write(["mood"], async (tx) => void (await deleteMoodRow(tx, id))),

    async setSessionNote(id, note) {
      const text = parse(noteSchema, note ?? "", "invalid-note").trim() || null;
      await write(["sessions"], async (tx) => {
        if (!(await updateSessionNote(tx, id, text))) throw new RecordingError("not-found", "The session no longer exists.");
      });
    },
    async deleteSession(id) {
      if (recorder.get().session?.id === id) throw new RecordingError("session-open", "Stop the recording before deleting it.");
      await write(["sessions", "mood"], async (tx) => {
        await removeFromHistogram(tx, id);
        await deleteSessionRow(tx, id);
      });
    },
  };
}
