import { randomUUID } from "node:crypto";
import { ApiError } from "@els/core/api/errors";
import { effectiveDueAt, isLate } from "@els/core/feedback/deadlines";
import { formatJoinCode } from "@els/core/feedback/joinCode";
import { audiencesOf, requireTeacher, WHOLE_COURSE } from "./access.js";
import { newJoinCode } from "./joining.js";
import { entriesBefore } from "./thread.js";
import { presentExtension } from "./viewing.js";

async function nextDue(db, viewer, now) {
  const handedIn = viewer.role === "student" && { replies: { none: { authorId: viewer.id, kind: "submission", deleted: false } } };
  const assignments = await db.item.findMany({
    where: { courseId: viewer.courseId, kind: "assignment", deleted: false, dueAt: { not: null }, ...handedIn },
    select: { id: true, title: true, dueAt: true, extensions: { where: { audience: { in: [WHOLE_COURSE, viewer.id] } } } },
    orderBy: { position: "asc" },
  });
  const deadlines = assignments.map(({ id, title, dueAt, extensions }) => ({
    itemId: id,
    title,
    dueAt: effectiveDueAt({ dueAt, extensions: extensions.map(presentExtension) }, viewer.id),
  }));
  return deadlines.filter(({ dueAt }) => !isLate(now, dueAt)).sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt))[0] ?? null;
}

export async function describeCourse(db, viewer, now) {
  const [course] = await db.$queryRaw`
    SELECT c.id, c.title, c."joinCode", me."readUpTo",
      (SELECT coalesce(jsonb_agg(u.name ORDER BY m."joinedAt", u.name), '[]') FROM "Membership" m JOIN "User" u ON u.id = m."userId"
        WHERE m."courseId" = c.id AND m.role = 'teacher' AND m.status = 'active') AS "teacherNames",
      (SELECT count(*)::int FROM "Membership" WHERE "courseId" = c.id AND role = 'student' AND status = 'active') AS "studentCount",
      (SELECT count(*)::int FROM "FeedEntry" f JOIN "Item" i ON i.id = f."itemId"
        WHERE f."courseId" = c.id AND f.audience = ANY(${audiencesOf(viewer)}::text[]) AND f.present AND f.position > me."readUpTo"
          AND i."authorId" <> me."userId" AND NOT i.deleted) AS "unreadCount"
    FROM "Course" c JOIN "Membership" me ON me."courseId" = c.id AND me."userId" = ${viewer.id}::uuid WHERE c.id = ${viewer.courseId}::uuid`;
  const teaches = viewer.role === "teacher";
  return {
    ...course,
    role: viewer.role,
    joinCode: teaches && course.joinCode ? formatJoinCode(course.joinCode) : null,
    studentCount: teaches ? course.studentCount : null,
    readUpTo: Number(course.readUpTo),
    nextDue: await nextDue(db, viewer, now),
  };
}

export async function listCourses(db, userId, now) {
  const memberships = await db.membership.findMany({ where: { userId, status: "active" }, orderBy: [{ joinedAt: "desc" }, { courseId: "asc" }] });
  return Promise.all(memberships.map(({ courseId, role }) => describeCourse(db, { id: userId, role, courseId }, now)));
}

/** With an id from the client, a repeat finds the course that the first call made. */
export async function createCourse(db, user, { id = randomUUID(), title }, now) {
  requireTeacher(user);
  const teacher = { courseId: id, userId: user.id, role: "teacher" };
  await db.$transaction(async (tx) => {
    const { count } = await tx.course.createMany({ data: { id, title, joinCode: newJoinCode(), createdAt: now }, skipDuplicates: true });
    if (count) await tx.membership.create({ data: { ...teacher, joinedAt: now } });
    else if (!(await tx.membership.count({ where: { ...teacher, status: "active" } }))) throw new ApiError("id_taken", "Another course has this id.");
  });
  return describeCourse(db, { id: user.id, role: "teacher", courseId: id }, now);
}

export async function updateCourse({ tx, viewer, now }, data) {
  await tx.course.update({ where: { id: viewer.courseId }, data });
  return describeCourse(tx, viewer, now);
}

/** The mark only moves forward, and never past the newest item, so that it cannot swallow what is still to come. */
export async function markRead(db, viewer, position, now) {
  const [newest] = await entriesBefore(db, viewer, BigInt(position) + 1n, 1);
  if (newest) {
    const where = { courseId: viewer.courseId, userId: viewer.id, readUpTo: { lt: newest.position } };
    await db.membership.updateMany({ where, data: { readUpTo: newest.position } });
  }
  return describeCourse(db, viewer, now);
}
