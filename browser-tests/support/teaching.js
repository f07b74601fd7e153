import { randomUUID } from "node:crypto";
import { signIn } from "./signIn.js";

const TITLE = "Test course";

/** A new course of the demo teacher, filled and read over HTTP. Students named "Demo Student 1" to 8 can sign in. */
export async function createClass(server, studentNames = []) {
  async function request(user, method, path, body) {
    const headers = { authorization: `Bearer ${user.accessToken}`, "content-type": "application/json" };
    const reply = await (await fetch(server.url + path, { method, headers, body: body && JSON.stringify(body) })).json();
    if (!reply.ok) throw new Error(reply.code);
    return reply.data;
  }
  const account = (role, name) => server.createUser({ role, name, username: name.toLowerCase().replace(/\W+/g, "-") });
  const teacher = await account("teacher", "Demo Teacher");
  const { id, joinCode } = await request(teacher, "POST", "/courses", { title: TITLE });
  const call = (user, method, path, body) => request(user, method, `/courses/${id}${path}`, body);
  const join = (user, code) => request(user, "POST", "/courses/join", { code });

  const students = [];
  for (const name of studentNames) students.push(await account("student", name));
  for (const student of students) await join(student, joinCode);

  return {
    teacher,
    students,
    joinCode,
    account,
    call,
    join,
    post: async (user, fields) => (await call(user, "POST", "/items", { id: randomUUID(), ...fields })).item,
    /** Newest first. */
    items: async (user = teacher) => (await call(user, "GET", "/items")).items,
    passages: async (item) => (await call(teacher, "GET", `/items/${item.id}/passages`)).passages,
  };
}

export async function openCourse(app) {
  await app.openTab("Feedback");
  await app.row(TITLE).click();
}

export async function enterCourse(app, who = "Demo Teacher") {
  await signIn(app, who);
  await openCourse(app);
  return app;
}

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
