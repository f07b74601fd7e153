import { z } from "zod";
import * as replies from "../../feedback/replies.js";
import * as requests from "../../feedback/requests.js";
import { defineRoutes } from "../route.js";

const courseParams = z.object({ courseId: requests.id });

/** A route below one course. To anyone but a member, the course doesn't exist. */
export const inCourse = (method, path, summary, rest) => ({ method, path: `/courses/:courseId${path}`, summary, params: courseParams, ...rest });

const onMember = { params: courseParams.extend({ userId: requests.id }), reply: replies.memberList };

export const courseRoutes = defineRoutes("Courses", {
  listCourses: { method: "GET", path: "/courses", summary: "The user's courses, with what is unread and due next", reply: replies.courseList },
  createCourse: { method: "POST", path: "/courses", summary: "Create a course (teacher accounts)", body: requests.newCourse, reply: replies.course },
  joinCourse: { method: "POST", path: "/courses/join", summary: "Join by code, as a student", body: requests.joinRequest, reply: replies.course },
  getCourse: inCourse("GET", "", "One course", { reply: replies.course }),
  renameCourse: inCourse("PUT", "", "Rename the course (teachers)", { body: requests.courseEdit, reply: replies.course }),
  markRead: inCourse("PUT", "/read", "Mark the thread read up to a position", { body: requests.readMark, reply: replies.course }),
  leaveCourse: inCourse("DELETE", "/membership", "Leave the course", { reply: replies.done }),
  renewJoinCode: inCourse("POST", "/join-code", "Replace the join code, or reopen the course (teachers)", { reply: replies.course }),
  closeJoinCode: inCourse("DELETE", "/join-code", "Let nobody else join (teachers)", { reply: replies.course }),
  listMembers: inCourse("GET", "/members", "Members and removed members (teachers)", { reply: replies.memberList }),
  removeMember: inCourse("DELETE", "/members/:userId", "Remove a member, who cannot rejoin by code (teachers)", onMember),
  readmitMember: inCourse("PUT", "/members/:userId", "Take a removal back (teachers)", onMember),
  listTeacherCandidates: inCourse("GET", "/teacher-candidates", "Teacher accounts that can be added (teachers)", { reply: replies.personList }),
  addTeacher: inCourse("POST", "/teachers", "Add a co-teacher (teachers)", { body: requests.newTeacher, reply: replies.memberList }),
});
