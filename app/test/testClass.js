import { startTestPhone } from "./testPhone";

let people = 0;

/** A new course with a teacher's phone and some students', all signed in and up to date. Each phone has its `user`. */
export async function startTestClass(server, { students = 1, phoneOptions = () => ({}) } = {}) {
  async function phoneOf(role) {
    const user = await server.createUser({ role, name: `Test ${role} ${++people}`, username: `${role}-${people}` });
    return Object.assign(await startTestPhone(server, { user, ...phoneOptions() }), { user });
  }

  const teacher = await phoneOf("teacher");
  const { id: courseId, joinCode } = await teacher.feedback.createCourse("Statistics");
  const phones = [teacher];
  for (let count = 0; count < students; count++) {
    phones.push(await phoneOf("student"));
    await phones.at(-1).feedback.joinCourse(joinCode);
  }
  const syncAll = async () => {
    for (const phone of phones) await phone.sync();
  };
  await syncAll();

  return {
    courseId,
    joinCode,
    teacher,
    student: phones[1],
    students: phones.slice(1),
    syncAll,
    /** Posts from one phone and brings all up to date. Resolves to the id. */
    async publish(phone, content) {
      const id = await phone.feedback.post(courseId, content);
      await phone.sync();
      await syncAll();
      return id;
    },
    shownOn: async (phone, options) => (await phone.feedback.thread(courseId, { limit: 1000, ...options })).items,
    /** The thread as the server gives it to this phone's user, oldest first. */
    onServer: async (phone = teacher) =>
      (await phone.backend.call(phone.user.id, "listItems", { params: { courseId }, query: { limit: 200 } })).items.reverse(),
  };
}
