import { ApiError } from "@els/core/api/errors";
import { MINUTE } from "../clock.js";
import { limitGuesses } from "../services/accounts/guessLimit.js";
import { createCourse, describeCourse, listCourses, markRead, updateCourse } from "../services/feedback/courses.js";
import { enrol, findCourseByJoinCode, newJoinCode } from "../services/feedback/joining.js";
import { addTeacher, listMembers, listTeacherCandidates, setMemberStatus } from "../services/feedback/members.js";
import { asTeacher, reading, writing } from "./inCourse.js";

async function joinCourse({ db, user, body, now }) {
  // Counted by account, since a whole hall shares one address.
  const limits = [{ key: ["join", user.id], burst: 10, refillMs: MINUTE }];
  const course = await limitGuesses(db, { limits, now }, () => findCourseByJoinCode(db, body.code));
  if (!course) throw new ApiError("join_code_unknown", "No open course has this code.");
  return describeCourse(db, await enrol(db, { courseId: course.id, userId: user.id, now }), now);
}

const changingCourse = (dataOf) => writing(asTeacher((write, request) => updateCourse(write, dataOf(request))));

const changingMembers = (change) =>
  writing(
    asTeacher(async (write, request) => {
      await change(write, request);
      return listMembers(write.tx, write.courseId);
    }),
  );

export const courseControllers = {
  listCourses: ({ db, user, now }) => listCourses(db, user.id, now),
  createCourse: ({ db, user, body, now }) => createCourse(db, user, body, now),
  joinCourse,
  getCourse: reading(({ db, viewer, now }) => describeCourse(db, viewer, now)),
  markRead: reading(({ db, viewer, now }, { body }) => markRead(db, viewer, body.position, now)),
  leaveCourse: writing(async (write) => {
    await setMemberStatus(write, write.viewer.id, "left");
    return { id: write.courseId };
  }),
  renameCourse: changingCourse(({ body }) => ({ title: body.title })),
  renewJoinCode: changingCourse(() => ({ joinCode: newJoinCode() })),
  closeJoinCode: changingCourse(() => ({ joinCode: null })),
  listMembers: reading(asTeacher(({ db, viewer }) => listMembers(db, viewer.courseId))),
  listTeacherCandidates: reading(asTeacher(({ db, viewer }) => listTeacherCandidates(db, viewer.courseId))),
  removeMember: changingMembers((write, { params }) => setMemberStatus(write, params.userId, "removed")),
  readmitMember: changingMembers((write, { params }) => setMemberStatus(write, params.userId, "active")),
  addTeacher: changingMembers((write, { body }) => addTeacher(write, body.userId)),
};
