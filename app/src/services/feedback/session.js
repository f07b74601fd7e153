import { listCourses } from "@/database/courses";
import { createSender } from "@/services/outbox/sender";
import { createCourseList } from "./courseList";
import { catchUp } from "./mirror";
import { createRoutine } from "./routine";

const THREAD_POLL_MS = 3000;

/** All that runs in the background for one signed-in account, until `end()`. */
export function startSession({ db, clock, backend, network, foreground, user, onListed, onMeTooRefused }) {
  const ending = new AbortController();
  const session = {
    db,
    clock,
    foreground,
    accountId: user.id,
    ended: ending.signal,
    isOnline: () => network.get().online && !ending.signal.aborted,
    call: (route, options) => backend.call(user.id, route, { ...options, signal: ending.signal }),
  };
  const mirrors = new Map();
  const sender = createSender(session, onAnswered, onMeTooRefused);
  const courseList = createCourseList(session, (changedIds) => {
    onListed();
    changedIds.forEach((courseId) => mirrorOf(courseId).wake());
  });

  function onAnswered(entries) {
    new Set(entries.map((entry) => entry.courseId)).forEach((courseId) => mirrorOf(courseId).wake());
    // Assignments and submissions change what is due next.
    if (entries.some(({ action, fields }) => action !== "meToo" && fields.kind !== "comment")) courseList.wake();
  }

  function mirrorOf(courseId) {
    if (!mirrors.has(courseId))
      mirrors.set(
        courseId,
        createRoutine(session, () => catchUp(session, courseList, courseId), { everyMs: THREAD_POLL_MS }),
      );
    return mirrors.get(courseId);
  }

  /** Fetches every course, so that it can be read later without a signal. */
  async function refresh() {
    await courseList.run();
    const courses = await db.read((tx) => listCourses(tx, user.id));
    await Promise.all(courses.map((course) => mirrorOf(course.id).run()));
  }

  function resume() {
    if (!session.isOnline()) return;
    sender.wake();
    if (foreground.get().active) refresh().catch(() => {});
  }

  const subscriptions = [
    network.subscribe(resume),
    foreground.subscribe(({ active }) => active && resume()),
    // Behind a portal the network never changes; the first reply to any request shows that the way is free.
    backend.connection.subscribe(({ status }) => status === "online" && sender.nudge()),
  ];
  resume();

  return {
    ...session,
    user,
    sender,
    courseList,
    mirrorOf,
    refresh,
    end() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      ending.abort();
    },
  };
}
