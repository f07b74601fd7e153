import { saveReply } from "@/database/cachedReplies";
import { findCourse } from "@/database/courses";
import { COURSES, ITEMS } from "@/entities/feedbackTopics";
import { newId } from "@/services/newId";
import { saveReceipt } from "./receipts";

/** What needs the server's answer at once, and so is not queued. `signedIn()` gives the running session. */
export function createOnlineActs(signedIn) {
  // Creating a course again after a lost reply must not make a second one.
  let unconfirmed = null;

  async function onCourse(route, courseId, body) {
    const session = signedIn();
    const course = await session.courseList.save(await session.call(route, { params: { courseId }, body }));
    session.mirrorOf(course.id).wake();
    return course;
  }

  async function onMembers(route, params, body) {
    const { db, clock, accountId, call, courseList } = signedIn();
    const members = await call(route, { params, body });
    await db.write([COURSES, ITEMS], async (tx) => {
      const course = await findCourse(tx, accountId, params.courseId);
      if (course?.member) await saveReply(tx, course.ref, { route: "listMembers" }, members, clock.now());
    });
    courseList.wake();
  }

  async function onItem(route, courseId, itemId, body) {
    const { db, accountId, call, mirrorOf } = signedIn();
    const cursor = (await db.read((tx) => findCourse(tx, accountId, courseId)))?.cursor ?? null;
    const receipt = await call(route, { params: { courseId, itemId }, body });
    await db.write([ITEMS], (tx) => saveReceipt(tx, accountId, { courseId, cursor }, receipt));
    mirrorOf(courseId).wake();
  }

  return {
    async createCourse(title) {
      const { accountId } = signedIn();
      if (unconfirmed?.title !== title || unconfirmed.accountId !== accountId) unconfirmed = { id: newId(), title, accountId };
      const course = await onCourse("createCourse", undefined, { id: unconfirmed.id, title });
      unconfirmed = null;
      return course;
    },
    joinCourse: (code) => onCourse("joinCourse", undefined, { code }),
    renameCourse: (courseId, title) => onCourse("renameCourse", courseId, { title }),
    renewJoinCode: (courseId) => onCourse("renewJoinCode", courseId),
    closeJoinCode: (courseId) => onCourse("closeJoinCode", courseId),
    async leaveCourse(courseId) {
      const { call, courseList } = signedIn();
      await call("leaveCourse", { params: { courseId } }).catch((error) => error.code === "course_not_found" || Promise.reject(error));
      await courseList.forget(courseId);
    },

    teacherCandidates: async (courseId) => signedIn().call("listTeacherCandidates", { params: { courseId } }),
    addTeacher: (courseId, userId) => onMembers("addTeacher", { courseId }, { userId }),
    removeMember: (courseId, userId) => onMembers("removeMember", { courseId, userId }),
    readmitMember: (courseId, userId) => onMembers("readmitMember", { courseId, userId }),

    setPinned: (courseId, itemId, on) => onItem("setPinned", courseId, itemId, { on }),
    setHidden: (courseId, itemId, on) => onItem("setHidden", courseId, itemId, { on }),
    setAnswered: (courseId, itemId, on) => onItem("setAnswered", courseId, itemId, { on }),
    setExtension: (courseId, itemId, { studentId = null, dueAt }) => onItem("setExtension", courseId, itemId, { studentId, dueAt }),
  };
}
