import { enrol, findCourseByJoinCode } from "../feedback/joining.js";
import { enterStudy } from "../study/participants.js";
import { findStudyByCode } from "../study/studies.js";
import { findInvitation, spendInvitation } from "./invitations.js";

/**
 * The kinds of code that let someone register; the code decides the role. `find(db, typedCode, now)` gives what the code names, or
 * null. `admit(tx, { found, userId, now })` runs in the transaction that makes the account, and may return false to refuse.
 */
const ADMISSIONS = [
  { role: "teacher", find: findInvitation, admit: (tx, { found }) => spendInvitation(tx, found) },
  { role: "student", find: findCourseByJoinCode, admit: (tx, { found, userId, now }) => enrol(tx, { courseId: found.id, userId, now }) },
  { role: "student", find: (db, code) => findStudyByCode(db, code), admit: (tx, { found, userId }) => enterStudy(tx, { studyId: found.id, userId }) },
];

export async function findAdmission(db, typedCode, now) {
  for (const { role, find, admit } of ADMISSIONS) {
    const found = await find(db, typedCode, now);
    if (found) return { role, admit: async (tx, userId) => (await admit(tx, { found, userId, now })) !== false };
  }
  return null;
}
