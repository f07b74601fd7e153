import { dropItems, saveItems } from "@/database/courseItems";
import { findCourse, saveProgress } from "@/database/courses";

/**
 * Puts a write's result into the mirror, and resolves to the course, or to null for a former one. `cursor` is the feed's when the request left.
 * The feed goes back to it, for it may meanwhile have reported a removal that this older copy would undo for good.
 */
export async function saveReceipt(tx, accountId, { courseId, cursor }, { id, item }) {
  const course = await findCourse(tx, accountId, courseId);
  if (!course?.member) return null;
  await (item ? saveItems(tx, course.ref, [item]) : dropItems(tx, course.ref, [id]));
  if (course.cursor !== cursor) await saveProgress(tx, course.ref, { ...course, cursor });
  return course;
}
