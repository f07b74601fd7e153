import { ApiError } from "@els/core/api/errors";
import pLimit from "p-limit";

// A viewer is `{ id, role, courseId, erasedAt }`: a user with their role in one course, and the time of their last "all my data", if any.

export const TEACHERS = "teachers";
export const WHOLE_COURSE = "course";

/** The feeds that a viewer reads. */
export const audiencesOf = (viewer) => (viewer.role === "teacher" ? [TEACHERS] : [WHOLE_COURSE, viewer.id]);

export const membershipKey = (courseId, userId) => ({ courseId_userId: { courseId, userId } });

async function findViewer(db, courseId, userId) {
  const [membership] = await db.$queryRaw`
    SELECT role, (SELECT "erasedAt" FROM "FeedbackErasure" WHERE "userId" = ${userId}::uuid) AS "erasedAt"
    FROM "Membership" WHERE "courseId" = ${courseId}::uuid AND "userId" = ${userId}::uuid AND status = 'active'`;
  return membership ? { id: userId, courseId, ...membership } : null;
}

export async function requireViewer(db, courseId, userId) {
  const viewer = await findViewer(db, courseId, userId);
  if (!viewer) throw new ApiError("course_not_found", "You are not a member of such a course.");
  return viewer;
}

const REASONS = {
  teachers_only: "Only teachers may do this.",
  students_only: "Only students may do this.",
  not_author: "Only its author may change an item.",
  edit_window_closed: "An item can be changed for 24 hours only.",
  item_deleted: "The item has been deleted.",
  wrong_kind: "This cannot be done with an item of this kind.",
};

/** Throws the refusal that a rule of core returned, if any. */
export function enforce(refusal) {
  if (refusal) throw new ApiError(refusal, REASONS[refusal]);
}

export const requireTeacher = (viewer) => enforce(viewer.role === "teacher" ? null : "teachers_only");

/**
 * Locks the course until the transaction ends and returns the stamp for its changes. Stamps therefore become visible in order, and a
 * cursor cannot pass one that is still to be committed. They are microseconds, as gaps in a counter would count others' private writes.
 */
export async function lockCourse(tx, courseId) {
  const [course] = await tx.$queryRaw`
    UPDATE "Course" SET stamp = GREATEST(stamp + 1, (extract(epoch FROM clock_timestamp()) * 1000000)::bigint)
    WHERE id = ${courseId}::uuid RETURNING stamp`;
  return course?.stamp;
}

/** One holds the course's lock and one waits for it. More would each keep a connection from everyone else while they wait. */
const WRITERS_IN_DATABASE = 2;
const writersByCourse = new Map();

async function inTurn(courseId, job) {
  const writers = writersByCourse.get(courseId) ?? { limit: pLimit(WRITERS_IN_DATABASE), count: 0 };
  writersByCourse.set(courseId, writers);
  writers.count++;
  try {
    return await writers.limit(job);
  } finally {
    if (--writers.count === 0) writersByCourse.delete(courseId);
  }
}

/** Runs `work({ tx, viewer, courseId, stamp, now })` as the course's only writer. */
export function writeInCourse(db, { courseId, userId, now }, work) {
  return inTurn(courseId, () =>
    db.$transaction(async (tx) => {
      const stamp = await lockCourse(tx, courseId);
      return work({ tx, viewer: await requireViewer(tx, courseId, userId), courseId, stamp, now });
    }),
  );
}
