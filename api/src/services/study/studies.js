import { normaliseJoinCode } from "@els/core/feedback/joinCode";
import { STUDY_CODE_LENGTH } from "@els/core/sync/studyCode";
import { randomCode } from "../feedback/joining.js";

const newStudyCode = () => randomCode(STUDY_CODE_LENGTH);

export const createStudy = (db, { title, now, code = newStudyCode() }) =>
  db.study.create({ data: { title, code: normaliseJoinCode(code), createdAt: now } });

/** The study with this code, however it was typed, or null. The caller slows down guessing. */
export async function findStudyByCode(db, typedCode, { evenIfClosed = false } = {}) {
  const code = normaliseJoinCode(typedCode);
  const study = /^\w+$/.test(code) ? await db.study.findUnique({ where: { code } }) : null;
  return study?.codeOpen || evenIfClosed ? study : null;
}

export const closeStudyCode = (db, id) => db.study.update({ where: { id }, data: { codeOpen: false } });
export const renewStudyCode = (db, id) => db.study.update({ where: { id }, data: { code: newStudyCode(), codeOpen: true } });

export const listStudies = (db) =>
  db.study.findMany({
    include: { _count: { select: { participants: true, sessions: true, moodEntries: true } } },
    orderBy: [{ createdAt: "asc" }, { title: "asc" }],
  });
