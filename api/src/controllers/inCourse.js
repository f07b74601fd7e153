import { requireTeacher, requireViewer, writeInCourse } from "../services/feedback/access.js";

export const callOf = ({ params, user, now }) => ({ courseId: params.courseId, userId: user.id, now });

/** A controller for a course's members: `work({ db, viewer, now }, request)`. */
export const reading = (work) => async (request) => {
  const { db, params, user, now } = request;
  return work({ db, viewer: await requireViewer(db, params.courseId, user.id), now }, request);
};

/** A controller for a course's members that holds the course's lock: `work(write, request)`. */
export const writing = (work) => (request) => writeInCourse(request.db, callOf(request), (write) => work(write, request));

/** Narrows the work of `reading` or `writing` to the course's teachers. */
export const asTeacher = (work) => (scope, request) => {
  requireTeacher(scope.viewer);
  return work(scope, request);
};
