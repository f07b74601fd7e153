import { ApiError } from "@els/core/api/errors";
import { membershipKey } from "./access.js";

const PERSON = { id: true, name: true, username: true };
const presentPerson = ({ id, name, username }) => ({ userId: id, name, username });

export async function listMembers(db, courseId) {
  const memberships = await db.membership.findMany({
    where: { courseId, status: { not: "left" } },
    include: { user: { select: PERSON } },
    orderBy: [{ role: "desc" }, { user: { name: "asc" } }, { userId: "asc" }],
  });
  return memberships.map(({ user, role, joinedAt, status }) => ({
    ...presentPerson(user),
    role,
    joinedAt: joinedAt.toISOString(),
    removed: status === "removed",
  }));
}

export async function listTeacherCandidates(db, courseId) {
  const where = { role: "teacher", memberships: { none: { courseId, role: "teacher", status: "active" } } };
  return (await db.user.findMany({ where, select: PERSON, orderBy: { name: "asc" } })).map(presentPerson);
}

export async function addTeacher({ tx, courseId, now }, userId) {
  if (!(await tx.user.count({ where: { id: userId, role: "teacher" } })))
    throw new ApiError("teacher_not_found", "There is no such teacher account.");
  const teaching = { role: "teacher", status: "active" };
  await tx.membership.upsert({ where: membershipKey(courseId, userId), create: { courseId, userId, joinedAt: now, ...teaching }, update: teaching });
}

async function requireMember({ tx, courseId }, userId) {
  const membership = await tx.membership.findUnique({ where: membershipKey(courseId, userId) });
  if (!membership || membership.status === "left") throw new ApiError("member_not_found", "There is no such member in this course.");
  return membership;
}

/** `status` is "left", "removed" or "active". The member's items stay, and a course always keeps a teacher. */
export async function setMemberStatus(write, userId, status) {
  const { tx, courseId } = write;
  await requireMember(write, userId);
  await tx.membership.update({ where: membershipKey(courseId, userId), data: { status } });
  if (!(await tx.membership.count({ where: { courseId, role: "teacher", status: "active" } }))) {
    throw new ApiError("last_teacher", "Add another teacher first.");
  }
}
