import { normaliseJoinCode } from "@els/core/feedback/joinCode";
import { STUDY_CODE_LENGTH } from "@els/core/sync/studyCode";
import { randomCode } from "../feedback/joining.js";

export const createStudy = (db, { title, now, code = randomCode(STUDY_CODE_LENGTH) }) =>
  db.study.create({ data: { title, code: normaliseJoinCode(code), createdAt: now } });

/** The study with this code, however it was typed, or null. The caller slows down guessing. */
export async function findStudyByCode(db, typedCode) {
  const code = normaliseJoinCode(typedCode);
  return /^\w+$/.test(code) ? db.study.findUnique({ where: { code } }) : null;
}

export const listStudies = (db) =>
  db.study.findMany({
    include: { _count: { select: { participants: true, sessions: true, moodEntries: true } } },
    orderBy: [{ createdAt: "asc" }, { title: "asc" }],
  });
