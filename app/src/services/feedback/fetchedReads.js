import { ApiError } from "@els/core/api/errors";
import { cachedRevision, passagesKey, readReply, saveReply } from "@/database/cachedReplies";
import { findCourse } from "@/database/courses";
import { findItem } from "@/database/itemQueries";
import { entriesOfItem } from "@/database/outbox";
import { ITEMS } from "@/entities/feedbackTopics";
import { isPassing } from "@/services/backend/errors";
import { unsentPassages } from "@/services/outbox/queue";

const WAIT_WITH_A_COPY_MS = 2000;
const LONG_TEXT_TIMEOUT_MS = 150_000;

/** Resolves to `fetching`'s result, or to null if that takes over two seconds or the server can't be reached. */
export function ifQuick(clock, fetching) {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(WAIT_WITH_A_COPY_MS, () => resolve(null));
    fetching.then(resolve, (error) => (isPassing(error) ? resolve(null) : reject(error))).finally(cancel);
  });
}

/** Reads of what the mirror doesn't hold. They ask the server and keep its reply, which stands in when there is no quick answer. */
export function createFetchedReads(session) {
  const { db, clock, accountId } = session;
  // The reader asks again after every change in the course. The same object spares it parsing and comparing a whole lecture.
  let lastText = { key: null };
  const downloads = new Map();

  async function inCourse(courseId, work) {
    return db.read(async (tx) => {
      const course = await findCourse(tx, accountId, courseId);
      if (!course) throw new ApiError("course_not_found");
      return work(tx, course.ref);
    });
  }

  /** For long texts, which a screen may ask for again while they are still on their way. */
  function sharingDownloads(route, { params }) {
    const key = `${route} ${params.itemId}`;
    const download = downloads.get(key) ?? session.call(route, { params, timeoutMs: LONG_TEXT_TIMEOUT_MS }).finally(() => downloads.delete(key));
    downloads.set(key, download);
    return download;
  }

  async function fetchOrRecall(courseId, key, call = session.call) {
    const kept = await inCourse(courseId, (tx, ref) => readReply(tx, ref, key));
    let answeredWithCopy = false;
    const fetching = call(key.route, { params: { courseId, itemId: key.itemId } }).then(async (data) => {
      const changed = await db.write([], async (tx) => {
        const course = await findCourse(tx, accountId, courseId);
        return course?.member && saveReply(tx, course.ref, key, data, clock.now());
      });
      if (changed && answeredWithCopy) await db.write([ITEMS], () => {});
      return { data, fetchedAt: clock.now(), outdated: false };
    });
    const fresh = await (kept ? ifQuick(clock, fetching) : fetching);
    answeredWithCopy = !fresh;
    return fresh ?? { ...kept, outdated: true };
  }

  async function remember(key, load) {
    if (lastText.key !== key) lastText = { key, text: { passages: await load(), outdated: false } };
    return lastText.text;
  }

  async function passagesAtHand(tx, ref, itemId) {
    const item = await findItem(tx, ref, itemId);
    const carriers = (await entriesOfItem(tx, ref, itemId)).filter((entry) => entry.summary);
    if (carriers.length) return { passages: await unsentPassages(tx, carriers), outdated: false };
    if (item?.passageCount === 0) return { passages: [], outdated: false };
    const revision = await cachedRevision(tx, ref, passagesKey(itemId));
    if (!item || revision === null || revision < item.revision) return null;
    return remember(`${itemId} ${revision}`, async () => (await readReply(tx, ref, passagesKey(itemId))).data.passages);
  }

  return {
    async passages(courseId, itemId) {
      const atHand = await inCourse(courseId, (tx, ref) => passagesAtHand(tx, ref, itemId));
      if (atHand) return atHand;
      const { data, outdated } = await fetchOrRecall(courseId, passagesKey(itemId), sharingDownloads);
      return { passages: data.passages, outdated };
    },
    async earlierTexts(courseId, itemId) {
      const { data, ...age } = await fetchOrRecall(courseId, { route: "getEarlierTexts", itemId }, sharingDownloads);
      return { texts: data.texts, ...age };
    },
    async roster(courseId, itemId) {
      const { data, ...age } = await fetchOrRecall(courseId, { route: "getRoster", itemId });
      return { ...data, ...age };
    },
    async members(courseId) {
      const { data, ...age } = await fetchOrRecall(courseId, { route: "listMembers" });
      return { members: data, ...age };
    },
  };
}
