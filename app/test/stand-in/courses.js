import { randomUUID } from "node:crypto";
import { ApiError } from "@els/core/api/errors";
import { isAuthorOrTeacher, readersOf, seesAuthor } from "@els/core/feedback/audience";
import { isLate } from "@els/core/feedback/deadlines";
import { normaliseJoinCode } from "@els/core/feedback/joinCode";
import { refusalToChange, refusalToCreate } from "@els/core/feedback/permissions";
import { summarisePassages } from "@els/core/feedback/preview";
import { heldItemOf, textOf } from "@/entities/unsentItems";

function refuseIf(code) {
  if (code) throw new ApiError(code);
}

const reaches = (viewer, item) => viewer.role === "teacher" || !item.readers || item.readers.includes(viewer.id);
const repliesTo = (course, item) => course.items.filter((reply) => reply.parentId === item.id);
const sees = (viewer, item) => reaches(viewer, item) && (!item.deleted || repliesTo(viewer.course, item).some((reply) => sees(viewer, reply)));

function present(viewer, { readers, passages, receipts, ...item }) {
  const nameless = !seesAuthor(viewer, item) && { authorId: null, authorName: null };
  return { ...item, ...nameless, mine: item.authorId === viewer.id, writtenAt: isAuthorOrTeacher(viewer, item) ? item.writtenAt : null };
}

const visible = (viewer) => viewer.course.items.filter((item) => sees(viewer, item)).map((item) => present(viewer, item));
const stored = (viewer, id) => viewer.course.items.find((item) => item.id === id);
const lineage = (viewer, item) => (item ? [item, ...lineage(viewer, stored(viewer, item.parentId))] : []);

function seen(viewer, id, code = "item_not_found") {
  const item = stored(viewer, id);
  refuseIf(!(item && sees(viewer, item)) && code);
  return item;
}

function describe(viewer) {
  const { id, title, joinCode, members } = viewer.course;
  const named = (role) => [...members.values()].filter((member) => member.role === role).map((member) => member.name);
  const teaches = viewer.role === "teacher";
  const unreadCount = visible(viewer).filter((item) => !item.mine && !item.deleted && item.position > viewer.readUpTo).length;
  const forTeachers = { joinCode: teaches ? joinCode : null, studentCount: teaches ? named("student").length : null };
  return { id, title, role: viewer.role, teacherNames: named("teacher"), ...forTeachers, unreadCount, readUpTo: viewer.readUpTo, nextDue: null };
}

const contentOf = ({ passages, writtenAt = null, ...fields }) => ({
  ...textOf(fields),
  ...(passages && { passages, ...summarisePassages(passages) }),
  ...("dueAt" in fields && { effectiveDueAt: fields.dueAt }),
  writtenAt,
});
const BLANKED = { ...contentOf({ title: null, body: "", passages: [] }), deleted: true, edited: false, question: false, authorRole: null };

const writtenBy = (user, items, kind) => items.filter((item) => item.authorId === user.id && !item.deleted && (!kind || item.kind === kind));

/** Courses and items. What teachers alone do (hiding, extensions, rosters) and the next due date are left to the real server. */
export function createCourses() {
  const courses = new Map();
  let stamp = 0;

  function enrol(course, user, role) {
    if (!course.members.has(user.id)) course.members.set(user.id, { ...user, role, course, readUpTo: 0 });
    return describe(course.members.get(user.id));
  }

  const inCourse = (handle) => (request) => {
    const viewer = courses.get(request.params.courseId)?.members.get(request.user.id);
    refuseIf(!viewer && "course_not_found");
    return handle(viewer, request);
  };

  /** Applies a write unless `key` shows it to be a repeat, and answers with its first receipt. */
  function writeOnce(viewer, item, key, now, changes) {
    if (!item.receipts.has(key)) {
      Object.assign(item, changes(), { stamp: ++stamp, updatedAt: now });
      item.late = item.kind === "submission" && isLate(now, item.effectiveDueAt);
      item.receipts.set(key, { id: item.id, receivedAt: now, late: item.late });
      for (const ancestor of lineage(viewer, item).filter((above) => above.deleted)) ancestor.stamp = ++stamp;
    }
    return { ...item.receipts.get(key), item: sees(viewer, item) ? present(viewer, item) : null };
  }

  function insert(viewer, fields, now) {
    const parent = fields.parentId && seen(viewer, fields.parentId, "parent_not_found");
    refuseIf(refusalToCreate(viewer.role, fields, parent));
    const ancestors = lineage(viewer, parent).map((above) => present(viewer, above));
    const item = heldItemOf({ fields, seq: 0, writtenAt: now }, { user: viewer, course: { id: viewer.course.id, role: viewer.role }, ancestors });
    const earlier = parent ? repliesTo(viewer.course, parent).filter(({ kind, authorId }) => kind === "submission" && authorId === viewer.id) : [];
    const version = item.kind === "submission" ? earlier.length + 1 : null;
    viewer.course.items.push({ ...item, version, position: ++stamp, readers: readersOf(item, parent), passages: [], receipts: new Map() });
    return stored(viewer, item.id);
  }

  const change = (keyOf, changesOf) =>
    inCourse((viewer, { params, body, now }) => {
      const own = stored(viewer, params.itemId);
      const item = own?.authorId === viewer.id ? own : seen(viewer, params.itemId);
      refuseIf(item.authorId !== viewer.id && "not_author");
      return writeOnce(viewer, item, keyOf(body), now, () => {
        refuseIf(refusalToChange(present(viewer, item), Date.parse(now)));
        return { ...changesOf(body), revision: item.revision + 1 };
      });
    });

  const handlers = {
    listCourses: ({ user }) => [...courses.values()].flatMap(({ members }) => (members.has(user.id) ? [describe(members.get(user.id))] : [])),
    createCourse({ user, body: { id = randomUUID(), title } }) {
      refuseIf(user.role !== "teacher" && "teachers_only");
      if (!courses.has(id)) courses.set(id, { id, title, joinCode: id.slice(0, 8).toUpperCase(), members: new Map(), items: [] });
      return enrol(courses.get(id), user, "teacher");
    },
    joinCourse({ user, body }) {
      const course = [...courses.values()].find(({ joinCode }) => joinCode === normaliseJoinCode(body.code));
      refuseIf(!course && "join_code_unknown");
      return enrol(course, user, "student");
    },
    markRead: inCourse((viewer, { body }) => describe(Object.assign(viewer, { readUpTo: Math.max(viewer.readUpTo, body.position) }))),

    listItems: inCourse((viewer, { query: { before = Infinity, limit } }) => {
      const older = visible(viewer).filter((item) => item.position < before);
      const items = older.slice(-limit).reverse();
      return { items, before: older.length > limit ? items.at(-1).position : null, cursor: String(stamp) };
    }),
    listChanges: inCourse((viewer, { query: { cursor = "0", limit } }) => {
      const changed = viewer.course.items.filter((item) => item.stamp > Number(cursor) && reaches(viewer, item)).sort((a, b) => a.stamp - b.stamp);
      const page = changed.slice(0, limit);
      const items = page.filter((item) => sees(viewer, item)).map((item) => present(viewer, item));
      const removed = page.filter((item) => !sees(viewer, item)).map((item) => item.id);
      return { items, removed, cursor: String(page.at(-1)?.stamp ?? cursor), more: changed.length > limit, reset: false };
    }),
    getPassages: inCourse((viewer, { params }) => {
      const { id, revision, passages } = seen(viewer, params.itemId);
      return { id, revision, passages };
    }),

    createItem: inCourse((viewer, { body, now }) => {
      const item = stored(viewer, body.id) ?? insert(viewer, body, now);
      refuseIf(item.authorId !== viewer.id && "id_taken");
      return writeOnce(viewer, item, "create", now, () => contentOf(body));
    }),
    editItem: change(
      (body) => body.editId,
      (body) => ({ ...contentOf(body), edited: true }),
    ),
    deleteItem: change(
      () => "delete",
      () => BLANKED,
    ),
  };

  const allItems = () => [...courses.values()].flatMap(({ items }) => items);
  return {
    handlers,
    count(user) {
      const count = (items, kind) => writtenBy(user, items, kind).length;
      const taught = [...courses.values()]
        .map(({ id, title, items }) => ({ id, title, assignments: count(items, "assignment"), transcripts: count(items, "transcript") }))
        .filter(({ assignments, transcripts }) => assignments + transcripts > 0);
      return { submissions: count(allItems(), "submission"), comments: count(allItems(), "comment"), courses: taught };
    },
    erase: (user) => writtenBy(user, allItems()).forEach((item) => Object.assign(item, BLANKED, { stamp: ++stamp })),
  };
}
