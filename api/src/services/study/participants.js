import { createHash, randomUUID } from "node:crypto";
import { formatStudyCode } from "@els/core/sync/studyCode";

/** Differs from study to study, so that two exports can't be linked. The letter keeps R and pandas from reading a number. */
export const pseudonymOf = (participantId, studyId) =>
  `P-${createHash("sha256").update(`${participantId} ${studyId}`).digest("hex").slice(0, 12).toUpperCase()}`;

export function enterStudy(db, { studyId, userId }) {
  return db.$executeRaw`
    INSERT INTO "Participant" (id, "userId", "studyId", code) SELECT ${randomUUID()}::uuid, ${userId}::uuid, id, code FROM "Study" WHERE id = ${studyId}::uuid
    ON CONFLICT ("userId") DO UPDATE SET "studyId" = excluded."studyId", code = excluded.code`;
}

/** One statement, so that a participant made after a deletion is never seen without that deletion. */
export async function describeParticipation(db, userId, now) {
  const [{ id, studyId, title, code, erasedAt }] = await db.$queryRaw`
    SELECT p.id, p."studyId", s.title, p.code, e."erasedAt" FROM "User" u
    LEFT JOIN "Participant" p ON p."userId" = u.id LEFT JOIN "Study" s ON s.id = p."studyId" LEFT JOIN "StudyErasure" e ON e."userId" = u.id
    WHERE u.id = ${userId}::uuid`;
  return {
    participant: id && { id, pseudonym: pseudonymOf(id, studyId), studyTitle: title, studyCode: formatStudyCode(code) },
    deletion: erasedAt && { at: erasedAt.getTime(), agoMs: now - erasedAt },
  };
}
