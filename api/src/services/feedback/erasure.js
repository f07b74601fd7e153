import { lockCourse } from "./access.js";
import { blankItems } from "./content.js";
import { announce } from "./publishing.js";

/** What `eraseFeedback` would remove: counts of the user's own items, and the courses that would lose assignments or transcripts. */
export async function countFeedback(db, userId) {
  const courses = await db.$queryRaw`
    SELECT c.id, c.title,
      count(*) FILTER (WHERE kind = 'submission')::int AS submissions, count(*) FILTER (WHERE kind = 'comment')::int AS comments,
      count(*) FILTER (WHERE kind = 'assignment')::int AS assignments, count(*) FILTER (WHERE kind = 'transcript')::int AS transcripts
    FROM "Item" i JOIN "Course" c ON c.id = i."courseId" WHERE i."authorId" = ${userId}::uuid AND NOT i.deleted GROUP BY c.id ORDER BY c.title`;
  const total = (kind) => courses.reduce((sum, course) => sum + course[kind], 0);
  return {
    submissions: total("submissions"),
    comments: total("comments"),
    courses: courses
      .filter((course) => course.assignments + course.transcripts > 0)
      .map(({ id, title, assignments, transcripts }) => ({ id, title, assignments, transcripts })),
  };
}

async function eraseInCourse(write, userId) {
  const { tx, courseId } = write;
  const own = { courseId, authorId: userId };
  await blankItems(write, { ...own, deleted: false });

  const unmarked = await tx.$queryRaw`
    DELETE FROM "MeToo" m USING "Item" i WHERE m."userId" = ${userId}::uuid AND i.id = m."itemId" AND i."courseId" = ${courseId}::uuid RETURNING i.id`;
  await announce(
    write,
    unmarked.map((item) => item.id),
  );

  // Only placeholders above other people's items keep a row. Each round frees the next level up.
  while ((await tx.item.deleteMany({ where: { ...own, replies: { none: {} } } })).count > 0);
  await tx.$executeRaw`
    DELETE FROM "ItemEdit" e USING "Item" i WHERE i.id = e."itemId" AND i."authorId" = ${userId}::uuid AND i."courseId" = ${courseId}::uuid`;
  // These would tell how many private posts there were. The user's phones start over instead of reading them.
  await tx.feedEntry.deleteMany({ where: { courseId, audience: userId, present: false } });
}

/** Removes all of a user's feedback texts inside the caller's transaction. Writes that were queued before `now` are refused from then on. */
export async function eraseFeedback(tx, userId, now) {
  // Cursors tell a new erasure by its time, so that rises even if the server's clock doesn't.
  await tx.$executeRaw`
    INSERT INTO "FeedbackErasure" AS e ("userId", "erasedAt") VALUES (${userId}::uuid, ${now.toISOString()}::timestamptz)
    ON CONFLICT ("userId") DO UPDATE SET "erasedAt" = GREATEST(excluded."erasedAt", e."erasedAt" + interval '1 millisecond')`;
  // Courses are locked in one order, so that two erasures cannot wait for each other.
  const memberships = await tx.membership.findMany({ where: { userId }, orderBy: { courseId: "asc" } });
  for (const { courseId } of memberships) await eraseInCourse({ tx, courseId, stamp: await lockCourse(tx, courseId), now }, userId);
}
