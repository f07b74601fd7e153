import { expect, test } from "@jest/globals";
import { startTestApi } from "../../test/testApi.js";

test("the demo course is lived in, and nothing in it lies in the future just after midnight", async () => {
  const now = new Date(2026, 9, 26, 0, 5);
  const api = await startTestApi({ now, demo: true });
  try {
    const teacher = await api.createUser({ role: "teacher", username: "demo-teacher" });
    const student = await api.createUser({ role: "student", username: "demo-student-1" });

    const [{ id: courseId, nextDue }] = await api.data(student, "listCourses");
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
