/** What `eraseStudyData` would remove. */
export async function countStudyData(db, userId) {
  const participant = { userId };
  const [sessions, moodEntries, minutes] = await Promise.all([
    db.studySession.count({ where: { participant } }),
    db.moodEntry.count({ where: { participant } }),
    db.sampleMinute.aggregate({ where: { session: { participant } }, _sum: { count: true } }),
  ]);
  return { sessions, moodEntries, samples: minutes._sum.count ?? 0 };
}

/** Removes the participant, and so all that is filed under it, inside the caller's transaction. */
export async function eraseStudyData(tx, userId, now) {
  // Phones tell a new deletion by its time, so that rises even if the server's clock doesn't.
  await tx.$executeRaw`
    INSERT INTO "StudyErasure" AS e ("userId", "erasedAt") VALUES (${userId}::uuid, ${now.toISOString()}::timestamptz)
    ON CONFLICT ("userId") DO UPDATE SET "erasedAt" = GREATEST(excluded."erasedAt", e."erasedAt" + interval '1 millisecond')`;
  await tx.$executeRaw`DELETE FROM "Participant" WHERE "userId" = ${userId}::uuid`;
}
