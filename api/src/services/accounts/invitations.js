import { normaliseJoinCode, formatJoinCode } from "@els/core/feedback/joinCode";
import { DAY, later } from "../../clock.js";
import { newJoinCode } from "../feedback/joining.js";
import { hashOf } from "./secrets.js";

export const INVITATION_DAYS = 14;

const hashOfCode = (typed) => hashOf(normaliseJoinCode(typed));

/** A one-time code that makes a teacher. It is typed like a join code, and twice as long. */
export async function inviteTeacher(db, now) {
  const code = [newJoinCode(), newJoinCode()].map(formatJoinCode).join("-");
  await db.teacherInvitation.create({ data: { hash: hashOfCode(code), expiresAt: later(now, INVITATION_DAYS * DAY) } });
  return code;
}

export const findInvitation = (db, typed, now) => db.teacherInvitation.findUnique({ where: { hash: hashOfCode(typed), expiresAt: { gt: now } } });

/** Returns false if someone else was quicker. */
export const spendInvitation = async (db, { hash }) => (await db.teacherInvitation.deleteMany({ where: { hash } })).count === 1;
