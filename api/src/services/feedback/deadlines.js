import { ApiError } from "@els/core/api/errors";
import { isLate } from "@els/core/feedback/deadlines";
import { buildRoster } from "@els/core/feedback/roster";
import { enforce, membershipKey, WHOLE_COURSE } from "./access.js";
import { announce, announcePrivately } from "./publishing.js";
import { presentExtension, receiptFor, requireItem } from "./viewing.js";

async function requireAssignment(db, viewer, itemId) {
  const item = await requireItem(db, viewer, itemId);
  if (item.kind !== "assignment") enforce("wrong_kind");
  return item;
}

/** A moved deadline changes which submissions are late: one student's, or everyone's. */
export async function announceSubmissions(write, assignmentId, studentId) {
  const where = { parentId: assignmentId, kind: "submission", ...(studentId && { authorId: studentId }) };
  const ids = (await write.tx.item.findMany({ where, select: { id: true } })).map((item) => item.id);
  await announce(write, ids);
}

export async function setExtension(write, itemId, { studentId, dueAt }) {
  const { tx, viewer, courseId, now } = write;
  const assignment = await requireAssignment(tx, viewer, itemId);
  if (assignment.deleted) enforce("item_deleted");
  if (dueAt && !isLate(dueAt, assignment.dueAt)) throw new ApiError("extension_too_early", "An extension must end after the due date.");
  if (studentId && (await tx.membership.findUnique({ where: membershipKey(courseId, studentId) }))?.role !== "student") {
    throw new ApiError("member_not_found", "There is no such student in this course.");
  }

  const key = { itemId, audience: studentId ?? WHOLE_COURSE };
  await tx.extension.deleteMany({ where: key });
  if (dueAt) await tx.extension.create({ data: { ...key, dueAt } });
  await (studentId ? announcePrivately(write, assignment, studentId) : announce(write, [itemId]));
  await announceSubmissions(write, itemId, studentId);
  return receiptFor(tx, viewer, itemId, now);
}

export async function rosterOf(db, viewer, itemId) {
  await requireAssignment(db, viewer, itemId);
  const { dueAt, extensions } = await db.item.findUnique({ where: { id: itemId }, select: { dueAt: true, extensions: true } });
  const submissions = await db.$queryRaw`
    SELECT s.id, s."authorId", s."createdAt", s."updatedAt", s."writtenAt",
      (SELECT max("createdAt") FROM "Item" WHERE "submissionId" = s.id AND "authorRole" = 'teacher' AND NOT deleted AND NOT hidden) AS "repliedAt"
    FROM "Item" s WHERE s."parentId" = ${itemId}::uuid AND s.kind = 'submission' AND NOT s.deleted ORDER BY s.position`;
  const students = await db.$queryRaw`
    SELECT m."userId", u.name, u.username, (m.status = 'active' AND m.role = 'student') AS member
    FROM "Membership" m JOIN "User" u ON u.id = m."userId" WHERE m."courseId" = ${viewer.courseId}::uuid`;
  return buildRoster({ assignment: { id: itemId, dueAt, extensions: extensions.map(presentExtension) }, students, submissions });
}
