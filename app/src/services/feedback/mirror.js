import { MAX_PAGE_SIZE } from "@els/core/feedback/limits";
import { dropAllItems, dropItems, saveItems } from "@/database/courseItems";
import { findCourse, saveProgress } from "@/database/courses";
import { ITEMS } from "@/entities/feedbackTopics";

const PAGES_IN_A_TURN = 5;

/** Brings the phone's copy of a course up to date: the newest page first, then changes and older pages in turns. */
export async function catchUp(session, courseList, courseId) {
  const { db, accountId } = session;
  const load = (tx) => findCourse(tx, accountId, courseId);
  const ask = (route, query) => session.call(route, { params: { courseId }, query });

  /** Resolves to false, and writes nothing, if a receipt has moved the cursor since `course` was read. */
  const write = (topics, course, work) =>
    db.write(topics, async (tx) => {
      const current = await load(tx);
      if (!current?.member || current.ref !== course.ref || current.cursor !== course.cursor) return false;
      await work(tx);
      return true;
    });

  async function takeFirstPage(course) {
    const { items, before, cursor } = await ask("listItems");
    await write([ITEMS], course, async (tx) => {
      await dropAllItems(tx, course.ref);
      await saveItems(tx, course.ref, items);
      await saveProgress(tx, course.ref, { cursor, missingBefore: before });
    });
  }

  // A page is fetched while the one before it is stored. None is held across a read of the feed, whose removals it could undo.
  async function takeOlderPages(course) {
    const fetchPage = (before) => ask("listItems", { before, limit: MAX_PAGE_SIZE });
    let page = await fetchPage(course.missingBefore);
    for (let count = 1; page; count++) {
      const { items, before } = page;
      const storing = write([ITEMS], course, async (tx) => {
        await saveItems(tx, course.ref, items);
        await saveProgress(tx, course.ref, { ...course, missingBefore: before });
      });
      const [stored, next] = await Promise.all([storing, before !== null && count < PAGES_IN_A_TURN && fetchPage(before)]);
      page = stored && next;
    }
  }

  /** Resolves to the course once the feed has nothing more, else to null. */
  async function takeChanges(course) {
    const { items, removed, cursor, more, reset } = await ask("listChanges", { cursor: course.cursor });
    const changed = reset || items.length > 0 || removed.length > 0;
    if (!changed && !more && cursor === course.cursor) return course;
    const next = { ...course, cursor, missingBefore: reset ? null : course.missingBefore };
    const written = await write(changed ? [ITEMS] : [], course, async (tx) => {
      await (reset ? dropAllItems(tx, course.ref) : dropItems(tx, course.ref, removed));
      await saveItems(tx, course.ref, items);
      await saveProgress(tx, course.ref, next);
    });
    if (reset) courseList.wake();
    return written && !more ? next : null;
  }

  try {
    for (let course; (course = await db.read(load))?.member;) {
      if (course.cursor === null) {
        await takeFirstPage(course);
        continue;
      }
      const upToDate = await takeChanges(course);
      if (upToDate?.missingBefore === null) return await courseList.sendReadMark(course);
      if (upToDate) await takeOlderPages(upToDate);
    }
  } catch (error) {
    if (error.code !== "course_not_found") throw error;
    await courseList.forget(courseId);
  }
}
