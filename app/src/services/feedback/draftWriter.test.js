import { createStandIn } from "@test/stand-in/standIn";
import { startTestClass } from "@test/testClass";

let courseId, student, feedback;

beforeEach(async () => {
  ({ courseId, student } = await startTestClass(createStandIn()));
  ({ feedback } = student);
});

test("keystrokes that come faster than the database share a write, and the last one is kept", async () => {
  const writes = jest.fn();
  student.db.onChange(writes);
  await Promise.all(["H", "He", "Hel", "Hell", "Hello"].map((text) => feedback.saveDraft(courseId, "new", text)));
  expect(writes).toHaveBeenCalledTimes(1);
  await student.restart();
  expect(await student.feedback.draft(courseId, "new")).toBe("Hello");
});

test("what is typed after Send outlives the post that clears the draft", async () => {
  await Promise.all([
    feedback.saveDraft(courseId, "new", "First"),
    feedback.post(courseId, { kind: "comment", body: "First" }, { draftKeys: ["new"] }),
    feedback.saveDraft(courseId, "new", "Second"),
  ]);
  expect(await feedback.draft(courseId, "new")).toBe("Second");
});

test("drafts don't replace each other, and a failed write doesn't swallow the next", async () => {
  await Promise.all([feedback.saveDraft(courseId, "a", "A"), feedback.saveDraft(courseId, "b", "B"), feedback.clearDraft(courseId, "a")]);
  expect(await feedback.drafts(courseId)).toMatchObject([{ key: "b", value: "B" }]);

  student.sqlite.raw.pragma("query_only = ON");
  await expect(feedback.saveDraft(courseId, "b", "Refused")).rejects.toMatchObject({ code: "SQLITE_READONLY" });
  student.sqlite.raw.pragma("query_only = OFF");
  await feedback.saveDraft(courseId, "b", "Kept");
  expect(await feedback.draft(courseId, "b")).toBe("Kept");
});
