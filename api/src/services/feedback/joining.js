import { randomInt } from "node:crypto";
import { ApiError } from "@els/core/api/errors";
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH, normaliseJoinCode } from "@els/core/feedback/joinCode";
import { membershipKey } from "./access.js";

export const randomCode = (length) => Array.from({ length }, () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)]).join("");
export const newJoinCode = () => randomCode(JOIN_CODE_LENGTH);

/** The open course with this code, however it was typed, or null. The caller slows down guessing. */
export async function findCourseByJoinCode(db, typedCode) {
  const joinCode = normaliseJoinCode(typedCode);
  return /^\w+$/.test(joinCode) ? db.course.findUnique({ where: { joinCode }, select: { id: true, title: true } }) : null;
}

/** A code only ever makes a student. Someone who is a member already keeps their role. */
export async function enrol(db, { courseId, userId, now }) {
  const student = { role: "student", status: "active", joinedAt: now };
  await db.membership.createMany({ data: { courseId, userId, ...student }, skipDuplicates: true });
  await db.membership.updateMany({ where: { courseId, userId, status: "left" }, data: student });
  const { status, role } = await db.membership.findUnique({ where: membershipKey(courseId, userId) });
  if (status === "removed") throw new ApiError("removed_from_course", "A teacher has removed you from this course.");
  return { id: userId, role, courseId };
}
