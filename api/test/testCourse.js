import { randomUUID } from "node:crypto";

/** A course with a teacher and one student for each name, and shorthands for calling routes inside it. */
export async function createTestCourse(api, studentNames = ["Student A", "Student B"]) {
  const teacher = await api.createUser({ role: "teacher", name: "Test Teacher" });
  const { id, joinCode } = await api.data(teacher, "createCourse", { body: { title: "Test course" } });

  async function admit(name) {
    const student = await api.createUser({ role: "student", name });
    await api.data(student, "joinCourse", { body: { code: joinCode } });
    return student;
  }
  const students = [];
  for (const name of studentNames) students.push(await admit(name));

  const partsOf = ({ item, userId, ...parts } = {}) => ({ params: { courseId: id, itemId: item?.id, userId }, ...parts });
  const call = (user, name, parts) => api.call(user, name, partsOf(parts));
  const data = (user, name, parts) => api.data(user, name, partsOf(parts));
  const post = async (user, fields) => (await data(user, "createItem", { body: { id: randomUUID(), ...fields } })).item;

  return {
    id,
    joinCode,
    teacher,
    students,
    admit,
    call,
    data,
    post,
    /** The code that a call is refused with; undefined when it succeeds. */
    refusal: async (user, name, parts) => (await call(user, name, parts)).body.code,
    assign: (fields) => post(teacher, { kind: "assignment", title: "Test assignment", ...fields }),
    lecture: (passages) => post(teacher, { kind: "transcript", title: "Test lecture", lectureDate: "2026-10-19", passages }),
    submit: (user, assignment, fields) => post(user, { kind: "submission", parentId: assignment.id, body: "An answer", ...fields }),
    comment: (user, parent, body, fields) => post(user, { kind: "comment", parentId: parent?.id, body, ...fields }),
    edit(user, item, fields) {
      const { kind, title, body, dueAt, lectureDate } = item;
      return data(user, "editItem", { item, body: { editId: randomUUID(), kind, title, body, dueAt, lectureDate, ...fields } });
    },
    remove: (user, item) => data(user, "deleteItem", { item }),
    set: (user, name, item, on = true) => data(user, name, { item, body: { on } }),
    extend: (item, student, dueAt) => data(teacher, "setExtension", { item, body: { studentId: student?.id, dueAt } }),
    view: (user, item) => data(user, "getItem", { item }),
    /** Oldest first. */
    thread: async (user) => (await data(user, "listItems", { query: { limit: 200 } })).items.reverse(),
  };
}

/** A client's copy of a course, kept by the change feed alone. `catchUp()` resolves to its items, oldest first; `resets` counts its fresh starts. */
export function createMirror(course, user, limit) {
  const items = new Map();
  let cursor;
  return {
    resets: 0,
    async catchUp() {
      for (let more = true; more;) {
        const changes = await course.data(user, "listChanges", { query: { cursor, limit } });
        if (changes.reset) {
          items.clear();
          this.resets++;
        }
        for (const item of changes.items) items.set(item.id, item);
        for (const id of changes.removed) items.delete(id);
        ({ cursor, more } = changes);
      }
      return [...items.values()].sort((a, b) => a.position - b.position);
    },
  };
}
