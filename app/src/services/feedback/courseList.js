import { findCourse, forgetCourse, listCourses, saveCourse } from "@/database/courses";
import { COURSES, ITEMS } from "@/entities/feedbackTopics";
import { createRoutine } from "./routine";

const POLL_MS = 15_000;

/** Keeps the account's courses as the server lists them. `onListed(changedIds)` follows each fetch. */
export function createCourseList(session, onListed) {
  const { db, accountId } = session;
  // A list that was asked for before a join or a leave must not undo it.
  let localChanges = 0;
  // The server lowers a mark whose item has gone, which must not make us send it for ever.
  const sentMarks = new Map();

  async function compare(listed) {
    const known = (await db.read((tx) => listCourses(tx, accountId))).filter((course) => course.member);
    const changed = listed.filter((details, index) => JSON.stringify(details) !== JSON.stringify(known[index]?.details));
    const gone = known.filter((course) => !listed.some((details) => details.id === course.id));
    return { changed, gone };
  }

  async function fetchList() {
    const changesBefore = localChanges;
    const listed = await session.call("listCourses");
    const { changed, gone } = await compare(listed);
    if (localChanges !== changesBefore) return fetchList();
    if (session.ended.aborted) return;
    if (changed.length || gone.length) {
      await db.write(gone.length ? [COURSES, ITEMS] : [COURSES], async (tx) => {
        for (const [rank, details] of listed.entries()) await saveCourse(tx, accountId, details, rank);
        for (const course of gone) await forgetCourse(tx, course);
      });
    }
    onListed(changed.map((details) => details.id));
  }

  async function save(details) {
    localChanges++;
    await db.write([COURSES], (tx) => saveCourse(tx, accountId, details));
    return details;
  }

  return {
    ...createRoutine(session, fetchList, { everyMs: POLL_MS }),
    save,
    forget(courseId) {
      localChanges++;
      return db.write([COURSES, ITEMS], async (tx) => {
        const course = await findCourse(tx, accountId, courseId);
        if (course) await forgetCourse(tx, course);
      });
    },
    async sendReadMark({ id, readUpTo, details }) {
      if (readUpTo <= details.readUpTo || readUpTo === sentMarks.get(id)) return;
      await save(await session.call("markRead", { params: { courseId: id }, body: { position: readUpTo } }));
      sentMarks.set(id, readUpTo);
    },
  };
}
