import { cards, createCourseOn, enterCourse, setOffline, TEST_COURSE } from "./support/course.js";
import { expect, test } from "./support/fixtures.js";

test("a me too that waited offline says so when its comment has gone", async ({ server, openApp }) => {
  const course = await createCourseOn(server);
  const [author] = course.students;
  const question = await course.comment(author, null, "Why n − 1?");
  const classmate = await enterCourse(openApp, "Demo Student 2", TEST_COURSE);
  await expect(cards(classmate, question.body)).toBeVisible();

  await setOffline(classmate, true);
  await classmate.toggle("feedback.item.meToo").click();
  await expect(cards(classmate, question.body)).toContainText("Me too · 1");
  await course.remove(author, question);
  await setOffline(classmate, false);
  await expect(classmate.words("Your change to “Me too” was not saved. This post is no longer there.")).toBeVisible();
  await expect(cards(classmate, question.body)).toHaveCount(0);
});
