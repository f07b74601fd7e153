import { ApiError } from "@els/core/api/errors";
import { MAX_PAGE_SIZE, PAGE_SIZE } from "@els/core/feedback/limits";
import { eraseCourses, findCourse, forgetCourse, listCourses, listEveryonesCourses, saveReadMark } from "@/database/courses";
import * as drafts from "@/database/drafts";
import { newestSentPosition } from "@/database/itemQueries";
import { COURSES, DRAFTS, FEEDBACK_TOPICS, ITEMS } from "@/entities/feedbackTopics";
import { BackendError } from "@/services/backend/errors";
import * as queue from "@/services/outbox/queue";
import { createStore } from "@/services/store";
import { createDraftWriter } from "./draftWriter";
import { createFetchedReads, ifQuick } from "./fetchedReads";
import { createOnlineActs } from "./onlineActs";
import * as reads from "./reads";
import { search, trimQuery } from "./search";
import { startSession } from "./session";

const NO_NEWS = { listed: false, meTooRefusal: null };
const NO_THREAD = { items: [], hasOlder: false, loaded: true, complete: true };
const NO_HITS = { hits: [], hasMore: false, everywhere: false };

/**
 * Lecture feedback for whoever is signed in. Failures carry a `code`: one of core's ERROR_STATUS or of BackendError.
 *
 * An ITEM is core's `replies.item` as the user left it, unsent changes included, plus:
 * - `delivery`: "sent", "pending" or "failed"; `failure`: the refusal's code, or null
 * - `unsent`: what waits or has failed ("create", "edit" or "delete"), or null. Until a post is sent its times are the phone's,
 *   its `version` is null and its `position` lies above all others
 * - `editable`: whether to offer edit and delete
 * - `replyCount`: the comments below it, at any depth
 * - `parent`: `{ id, kind, title, excerpt, authorName, authorRole, mine, deleted, visibility }`, or null
 *
 * A COURSE is core's `replies.course` plus `pendingCount`, `failedCount` and `member`, which is false for a former course that is
 * listed only because it holds unsent work or drafts.
 */
export function createFeedback({ db, clock, backend, account, network, foreground, forgetOnSignOut = false }) {
  const status = createStore(NO_NEWS);
  const reports = { onListed: () => status.set({ listed: true }), onMeTooRefused: (code) => status.set({ meTooRefusal: code }) };
  let session = null;

  function followAccount({ user }) {
    if (session && session.user === user) return;
    session?.end();
    status.set(NO_NEWS);
    session = user && startSession({ db, clock, backend, network, foreground, user, ...reports });
    if (session) session.fetched = createFetchedReads(session);
    db.write(FEEDBACK_TOPICS, async (tx) => {
      if (!user && forgetOnSignOut) for (const course of await listEveryonesCourses(tx)) await forgetCourse(tx, course);
    }).catch(() => {});
  }
  const unsubscribe = account.subscribe(followAccount);
  followAccount(account.get());

  function signedIn() {
    if (!session) throw new BackendError("signed_out");
    return session;
  }

  /** Makes a method `(courseId, ...args)` of a read. Without that course it gives `otherwise`. */
  const reading =
    (read, otherwise) =>
    (courseId, ...args) => {
      const user = session?.user;
      return db.read(async (tx) => {
        const course = user && (await findCourse(tx, user.id, courseId));
        return course ? read({ tx, course, user, now: clock.now() }, ...args) : otherwise;
      });
    };

  const writeIn = (topics, user, courseId, work) =>
    db.write(topics, async (tx) => {
      const course = await findCourse(tx, user.id, courseId);
      if (!course) throw new ApiError("course_not_found");
      return work({ tx, course, user, now: clock.now() });
    });

  async function enqueue(courseId, step, args, { draftKeys = [] } = {}) {
    const { user, sender } = signedIn();
    if (draftKeys.length) draftWriter.closeWaiting();
    const result = await writeIn(draftKeys.length ? [ITEMS, DRAFTS] : [ITEMS], user, courseId, async (scope) => {
      for (const key of draftKeys) await drafts.dropDraft(scope.tx, scope.course.ref, key);
      return step(scope, ...args);
    });
    sender.wake();
    return result;
  }

  // A form that closes because the sign-in has just ended still saves into that account.
  const keep = (topics, courseId, work) => writeIn(topics, { id: account.lastAccountId() }, courseId, work);
  const draftWriter = createDraftWriter({ keep, lastAccountId: account.lastAccountId });
  const fetched = (name) => async (courseId, itemId) => signedIn().fetched[name](courseId, itemId);
  const searchHere = reading(search, NO_HITS);

  return {
    /**
     * A store of `listed`, whether the server has listed the courses since this sign-in or launch, and `meTooRefusal`, the code with
     * which it refused a "me too", until that is taken.
     */
    status: { get: status.get, subscribe: status.subscribe },
    takeMeTooRefusal() {
      const { meTooRefusal } = status.get();
      status.set({ meTooRefusal: null });
      return meTooRefusal;
    },

    /** Keep the course list, or one course, fresh until the function that they return is called. */
    watchCourses: () => session?.courseList.watch() ?? (() => {}),
    watchCourse: (courseId) => session?.mirrorOf(courseId).watch() ?? (() => {}),
    /** Sends what waits and fetches everything, now. Rejects when the server can't be reached. */
    async refresh() {
      await Promise.all([signedIn().sender.run(), signedIn().refresh()]);
    },

    /** -> [COURSE] */
    courses() {
      const user = session?.user;
      return db.read(async (tx) => {
        const courses = [];
        for (const course of user ? await listCourses(tx, user.id) : []) courses.push(await reads.course({ tx, course, now: clock.now() }));
        return courses;
      });
    },
    /** (courseId) -> COURSE or null */
    course: reading(reads.course, null),
    /**
     * (courseId, { kinds, limit, before }) -> `{ items, hasOlder, loaded, complete }`: the newest `limit` ITEMs below the
     * position `before`, oldest first. `loaded` is false until the first page is on the phone, `complete` until all are.
     */
    thread: reading(reads.thread, NO_THREAD),
    /** (courseId) -> [ITEM] */
    pinned: reading(reads.pinned, []),
    unsent: reading(reads.unsent, []),
    /** (courseId, { limit }) -> `{ items, total }`: the first `limit` ITEMs, most shared first */
    openQuestions: reading(reads.openQuestions, { items: [], total: 0 }),
    /** (courseId, itemId) -> ITEM or null */
    item: reading(reads.item, null),
    /**
     * (courseId, itemId) -> `{ item, ancestors, replies, versions }` or null. `ancestors` runs from the parent upwards; `replies` are all
     * comments below, oldest first. `versions` are submissions, oldest first, each with its `replies`: on an assignment the user's own,
     * on a submission its author's.
     */
    conversation: reading(reads.conversation, null),
    /** (courseId, itemId) -> the [ITEM] that quote one of its passages */
    passageComments: reading(reads.passageComments, []),

    /** -> `{ hits: [{ item, passages }], hasMore, everywhere }`, newest first. Unless `everywhere`, unopened transcripts were left out. */
    async search(courseId, query, { limit = PAGE_SIZE } = {}) {
      const q = trimQuery(query);
      const asking = q && session?.call("searchItems", { params: { courseId }, query: { q, limit: Math.min(limit, MAX_PAGE_SIZE) } });
      return searchHere(courseId, q, { limit, fromServer: asking ? await ifQuick(clock, asking).catch(() => null) : null });
    },

    /** Like `search`, without waiting for the server. */
    searchHere,

    // (courseId, itemId). These ask the server. `outdated` marks an older copy; with no copy they reject (offline, unreachable).
    /** -> `{ passages, outdated }`, unsent ones included. Fetched once for each revision. */
    passages: fetched("passages"),
    /** -> `{ texts, fetchedAt, outdated }` */
    earlierTexts: fetched("earlierTexts"),
    /** -> `{ counts, rows, fetchedAt, outdated }` */
    roster: fetched("roster"),
    /** (courseId) -> `{ members, fetchedAt, outdated }` */
    members: fetched("members"),

    // Queued: these resolve once stored. `draftKeys` in the options are cleared in the same step. Passages without an id are given one.
    /** `content` is core's `requests.newItem` without id and times. Resolves to the id. */
    post: (courseId, content, options) => enqueue(courseId, queue.post, [content], options),
    /** `content` is the whole text of that kind; leaving `passages` out keeps them. Also sends a failed item again. */
    edit: (courseId, itemId, content, options) => enqueue(courseId, queue.edit, [itemId, content], options),
    remove: (courseId, itemId) => enqueue(courseId, queue.remove, [itemId]),
    setMeToo: (courseId, itemId, on) => enqueue(courseId, queue.setMeToo, [itemId, on]),
    retry: (courseId, itemId) => enqueue(courseId, queue.retry, [itemId]),
    /** Gives up a failed post, edit or deletion. */
    discard: (courseId, itemId) => enqueue(courseId, queue.discard, [itemId]),

    /** Marks the thread read up to `position`, or all of it. Works offline. */
    async markRead(courseId, position = Infinity) {
      const { user, mirrorOf } = signedIn();
      const moved = await writeIn([], user, courseId, async ({ tx, course }) => {
        const readUpTo = Math.min(position, await newestSentPosition(tx, course.ref));
        return readUpTo > course.readUpTo && saveReadMark(tx, course.ref, readUpTo);
      });
      if (!moved) return;
      await db.write([COURSES], () => {});
      mirrorOf(courseId).wake();
    },

    /** (courseId, key) -> the saved value, or null. A key is any string, a value any JSON. */
    draft: reading(({ tx, course }, key) => drafts.readDraft(tx, course.ref, key), null),
    /** (courseId) -> [{ key, savedAt, value }], newest first */
    drafts: reading(({ tx, course }) => drafts.listDrafts(tx, course.ref), []),
    saveDraft: draftWriter.write,
    clearDraft: (courseId, key) => draftWriter.write(courseId, key, null),
    /** (courseId, itemId) -> what the reader saved for that transcript, or null. It never leaves the phone. */
    readingPlace: reading(({ tx, course }, itemId) => drafts.readPlace(tx, course.ref, itemId), null),
    saveReadingPlace: (courseId, itemId, place) => keep([], courseId, ({ tx, course }) => drafts.savePlace(tx, course.ref, itemId, place)),

    ...createOnlineActs(signedIn),

    /** Deletes courses, drafts and unsent work from this phone: one account's, or without an id everyone's. */
    async erase(accountId = null) {
      await db.write(FEEDBACK_TOPICS, (tx) => eraseCourses(tx, accountId));
      session?.refresh().catch(() => {});
    },
    stop() {
      unsubscribe();
      session?.end();
    },
  };
}
