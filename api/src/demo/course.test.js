import { expect, test } from "@jest/globals";
import { startTestApi } from "../../test/testApi.js";
import { seedDemoCourse } from "./course.js";

test("the demo course is lived in, and nothing in it lies in the future just after midnight", async () => {
  const now = new Date(2026, 9, 26, 0, 5);
  const api = await startTestApi({ now });
  try {
    const teacher = await api.createUser({ role: "teacher" });
    const students = await Promise.all(Array.from({ length: 8 }, () => api.createUser({ role: "student" })));
    await seedDemoCourse({ db: api.db, teacher, students, now });

    const [{ id: courseId, nextDue }] = await api.data(students[0], "listCourses");
    expect(nextDue.title).toBe("Measure something ten times");
    const { items } = await api.data(teacher, "listItems", { params: { courseId } });
    const times = items.map((item) => item.createdAt);
    expect([now.toISOString(), ...times]).toEqual([now.toISOString(), ...times].toSorted().reverse());
    expect(items.find(({ kind }) => kind === "transcript")).toMatchObject({
      lectureDate: "2026-10-25",
      startsAt: new Date(2026, 9, 25, 10, 15).toISOString(),
    });

    const itemId = items.findLast(({ kind }) => kind === "assignment").id;
    const { counts } = await api.data(teacher, "getRoster", { params: { courseId, itemId } });
    expect(counts).toEqual({ all: 8, submitted: 4, late: 1, missing: 3, unanswered: 4 });
    const [mostShared] = (await api.data(teacher, "listOpenQuestions", { params: { courseId } })).items;
    expect(mostShared).toMatchObject({ meTooCount: 5, passage: { text: expect.stringContaining("cross term") } });
  } finally {
    await api.close();
  }
});
