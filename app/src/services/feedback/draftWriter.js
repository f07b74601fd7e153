import { dropDraft, saveDraft } from "@/database/drafts";
import { DRAFTS } from "@/entities/feedbackTopics";

/**
 * Stores a draft at each keystroke. A write that still waits for the database takes the newer text in place of its own, so fast typing
 * builds up no queue. `keep(topics, courseId, work)` is a transaction in the course.
 */
export function createDraftWriter({ keep, lastAccountId }) {
  const waiting = new Map();

  return {
    /** Resolves once `value`, or a newer one, is stored. Null drops the draft. */
    write(courseId, key, value) {
      const place = JSON.stringify([lastAccountId(), courseId, key]);
      if (waiting.has(place)) return Object.assign(waiting.get(place), { value }).stored;

      const write = { value };
      const close = () => waiting.get(place) === write && waiting.delete(place);
      write.stored = keep([DRAFTS], courseId, ({ tx, course, now }) => {
        close();
        return write.value === null ? dropDraft(tx, course.ref, key) : saveDraft(tx, course.ref, key, write.value, now);
      }).finally(close);
      waiting.set(place, write);
      return write.stored;
    },

    /** Call this before a post clears a draft, or what is typed after it could be stored ahead of it and be cleared too. */
    closeWaiting: () => waiting.clear(),
  };
}
