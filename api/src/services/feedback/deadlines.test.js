import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { startTestApi } from "../../../test/testApi.js";
import { createMirror, createTestCourse } from "../../../test/testCourse.js";
import { rosterCsv } from "@els/core/feedback/roster";

let api;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());

// In Berlin the clocks go back at 01:00 UTC on this day, so 02:30 comes twice. The deadline is the first one.
const CLOCK_CHANGE = new Date("2026-10-25T01:00:00Z");
const berlin = (date) => (date < CLOCK_CHANGE ? 120 : 60);
const at = (time) => api.clock.set(`2026-10-25T${time}Z`);

test("the roster, its counts and its CSV are right on a deadline day when the clocks change", async () => {
  at("00:00:00");
  const names = ["1 On time", "2 Late", "3 Missing", "4 Resubmitted", "5 Extended", "6 Edited", "7 Withdrawn", "8 Left", '=9 "Formula", Ü', "Gone"];
  const course = await createTestCourse(api, names);
  const [onTime, late, missing, resubmitted, extended, edited, withdrawn, left, formula, gone] = course.students;
  const assignment = await course.assign({ dueAt: "2026-10-25T02:30:00+02:00" });
  await course.extend(assignment, extended, "2026-10-25T02:30:00+01:00");

  at("00:10:00");
  await course.comment(course.teacher, await course.submit(resubmitted, assignment), "Please add an example");
  const toEdit = await course.submit(edited, assignment);
  await course.comment(edited, toEdit, "A student's own remark is no answer");
  await course.remove(withdrawn, await course.submit(withdrawn, assignment));
  await course.submit(left, assignment);
  for (const student of [left, gone]) await course.data(student, "leaveCourse");
  at("00:30:00");
  await course.comment(course.teacher, await course.submit(onTime, assignment), "Good");
  await course.submit(resubmitted, assignment);
  at("01:15:00");
  await course.submit(late, assignment, { writtenAt: "2026-10-25T02:20:00+02:00" });
  await course.submit(extended, assignment);
  await course.edit(edited, toEdit, { body: "Improved" });

  const roster = await course.data(course.teacher, "getRoster", { item: assignment });
  expect(roster.counts).toEqual({ all: 9, submitted: 4, late: 2, missing: 3, unanswered: 5 });
  const summer = (time) => `2026-10-25T${time}:00+02:00`;
  const winter = (time) => `2026-10-25T${time}:00+01:00`;
  const due = summer("02:30");
  expect(rosterCsv(roster.rows, berlin).split("\r\n")).toEqual([
    "\ufeffname,username,state,due_at,extended,versions,first_submitted_at,submitted_at,written_at_by_phone,answered,member",
    `"'=9 ""Formula"", Ü",${formula.username},missing,${due},no,0,,,,,yes`,
    `1 On time,${onTime.username},submitted,${due},no,1,${due},${due},,yes,yes`,
    `2 Late,${late.username},late,${due},no,1,${winter("02:15")},${winter("02:15")},${summer("02:20")},no,yes`,
    `3 Missing,${missing.username},missing,${due},no,0,,,,,yes`,
    `4 Resubmitted,${resubmitted.username},submitted,${due},no,2,${summer("02:10")},${due},,no,yes`,
    `5 Extended,${extended.username},submitted,${winter("02:30")},yes,1,${winter("02:15")},${winter("02:15")},,no,yes`,
    `6 Edited,${edited.username},late,${due},no,1,${summer("02:10")},${winter("02:15")},,no,yes`,
    `7 Withdrawn,${withdrawn.username},missing,${due},no,0,,,,,yes`,
    `8 Left,${left.username},submitted,${due},no,1,${summer("02:10")},${summer("02:10")},,no,no`,
    "",
  ]);
});

test("extensions and a moved due date reach the phones, and can be taken back", async () => {
  at("12:00:00");
  const course = await createTestCourse(api);
  const [student] = course.students;
  const assignment = await course.assign({ dueAt: "2026-10-25T11:00:00Z" });
  await course.submit(student, assignment);
  const mirror = createMirror(course, student);
  const expectDeadline = async (time, late) => {
    const effectiveDueAt = `2026-10-25T${time}:00.000Z`;
    expect(await mirror.catchUp()).toMatchObject([{ effectiveDueAt }, { effectiveDueAt, late }]);
  };

  await expectDeadline("11:00", true);
  await course.extend(assignment, student, "2026-10-25T14:00:00Z");
  await expectDeadline("14:00", false);
  await course.extend(assignment, null, "2026-10-25T13:00:00Z");
  await expectDeadline("14:00", false);
  await course.extend(assignment, student, null);
  await expectDeadline("13:00", false);
  await course.extend(assignment, null, null);
  await expectDeadline("11:00", true);
  await course.edit(course.teacher, assignment, { dueAt: "2026-10-25T15:00:00Z" });
  await expectDeadline("15:00", false);
  expect(await course.refusal(course.teacher, "setExtension", { item: assignment, body: { dueAt: "2026-10-25T14:00:00Z" } })).toBe(
    "extension_too_early",
  );
});
