import { ApiError } from "@els/core/api/errors";
import { visibilityOf } from "@els/core/feedback/audience";
import { isLate } from "@els/core/feedback/deadlines";
import { MAX_REPLY_DEPTH } from "@els/core/feedback/limits";
import { refusalToCreate } from "@els/core/feedback/permissions";
import { isQuestion } from "@els/core/feedback/questions";
import { enforce, writeInCourse } from "./access.js";
import { bytesOf, spendAllowance } from "./allowance.js";
import { contentColumns, refuseIfErased } from "./content.js";
import { anchorOf, insertPassages } from "./passages.js";
import { lineageOf, publishNew } from "./publishing.js";
import { receiptFor, requireItem } from "./viewing.js";

const findEarlier = (db, id) =>
  db.item.findUnique({ where: { id }, select: { courseId: true, authorId: true, createdAt: true, receivedLate: true } });

async function nextVersion({ tx, viewer }, assignmentId) {
  const where = { authorId: viewer.id, parentId: assignmentId, kind: "submission", deleted: false };
  const { _max } = await tx.item.aggregate({ where, _max: { version: true } });
  return (_max.version ?? 0) + 1;
}

async function insertItem(write, input) {
  const { tx, viewer, courseId, stamp, now } = write;
  await refuseIfErased(write, input);
  const parent = input.parentId ? await requireItem(tx, viewer, input.parentId, "parent_not_found") : null;
  enforce(refusalToCreate(viewer.role, input, parent));
  const ancestors = parent ? (await lineageOf(tx, [parent.id])).map((item) => ({ ...item, mine: item.authorId === viewer.id })) : [];
  if (ancestors.length > MAX_REPLY_DEPTH) throw new ApiError("too_large", `Replies nest at most ${MAX_REPLY_DEPTH} deep.`);

  const visibility = visibilityOf(input, viewer.role, ancestors);
  const isSubmission = input.kind === "submission";
  const receivedLate = isSubmission && isLate(now, parent.effectiveDueAt);
  const data = {
    id: input.id,
    courseId,
    parentId: parent?.id,
    submissionId: ancestors.find((item) => item.kind === "submission")?.id,
    kind: input.kind,
    position: stamp,
    authorId: viewer.id,
    authorRole: viewer.role,
    visibility,
    question: isQuestion({ kind: input.kind, visibility }, viewer.role, parent),
    version: isSubmission ? await nextVersion(write, parent.id) : null,
    createdAt: now,
    receivedLate,
    ...contentColumns(input, now),
    ...(await anchorOf(tx, parent, input.passage)),
  };
  await spendAllowance(write, bytesOf(input, input.passages) + Buffer.byteLength(data.quote ?? ""));
  await tx.item.create({ data, select: { id: true } });
  await insertPassages(tx, input.id, input.passages ?? []);
  await publishNew(write, data, ancestors);
  return data;
}

/** Posts an item once. Every repeat gets the first receipt, whatever has become of the item or of its author's membership. */
export async function createItem(db, call, input) {
  const isRepeat = (earlier) => earlier?.authorId === call.userId && earlier.courseId === call.courseId;
  const { viewer, stored } = await writeInCourse(db, call, async (write) => {
    const earlier = await findEarlier(write.tx, input.id);
    if (earlier && !isRepeat(earlier)) throw new ApiError("id_taken", "Another item has this id.");
    return { viewer: write.viewer, stored: earlier ?? (await insertItem(write, input)) };
  }).catch(async (error) => {
    const earlier = error.code === "course_not_found" ? await findEarlier(db, input.id) : null;
    if (!isRepeat(earlier)) throw error;
    return { viewer: null, stored: earlier };
  });
  return receiptFor(db, viewer, input.id, stored.createdAt, stored.receivedLate);
}
