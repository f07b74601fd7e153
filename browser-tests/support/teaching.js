import { TEST_COURSE } from "./course.js";

export async function openCourse(app) {
  await app.openTab("Feedback");
  await app.row(TEST_COURSE).click();
}

export const addColleague = (server) => server.createUser({ role: "teacher", name: "Second Teacher", username: "second-teacher" });

/** Picks the entry with the text `entryKey` from the menu whose button has the text `menuKey`, the last one if there are several. */
export async function choose(app, menuKey, entryKey) {
  await app.button(menuKey).last().click();
  await app.page
    .getByRole("dialog")
    .getByRole("button", { name: app.t(entryKey) })
    .click();
}

export async function openRoster(app, title) {
  await app.row(title).first().click();
  await app.button("feedback.item.roster").click();
}
