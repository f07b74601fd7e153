import { pathOf } from "@els/core/api/route";
import { routes } from "@els/core/api/routes";
import { createTestCourse } from "../../api/test/testCourse.js";
import { signIn } from "./signIn.js";

export const DEMO_COURSE = "Introduction to Statistics (demo)";
export const TEST_COURSE = "Test course";

/** A running demo server, in the shape that the API tests' helpers take. Demo Teacher and Demo Student 1 to 8 can sign in. */
export function apiOn(server) {
  async function data(user, name, { params, query, body } = {}) {
    const response = await fetch(server.url + pathOf(routes[name], { params, query }), {
      method: routes[name].method,
      headers: { authorization: `Bearer ${user.accessToken}`, "content-type": "application/json" },
      body: body && JSON.stringify(body),
    });
    const reply = await response.json();
    if (!reply.ok) throw new Error(`${name}: ${reply.error}`);
    return reply.data;
  }
  function createUser({ role, name: asked }) {
    const name = role === "teacher" ? "Demo Teacher" : asked;
    return server.createUser({ role, name, username: name.toLowerCase().replaceAll(" ", "-") });
  }
  return { data, createUser };
}

/** The API tests' course and its shorthands, taught by Demo Teacher. */
export const createCourseOn = (server, studentNames = ["Demo Student 1", "Demo Student 2"]) => createTestCourse(apiOn(server), studentNames);

/** Opens the app, signs in by a demo button and opens a course's thread. */
export async function enterCourse(openApp, who, title, options) {
  const app = await openApp({ takePart: false, ...options });
  await signIn(app, who);
  await app.row(title).click();
  return app;
}

export const setOffline = ({ page }, offline) => page.context().setOffline(offline);

/** The cards on the screen in front whose text holds `words`. */
export const cards = ({ page }, words) => page.getByTestId("item").filter({ hasText: words, visible: true });

export const openCard = (app, words) => cards(app, words).first().getByRole("button").first().click();

export async function chooseAction(app, words, key) {
  await cards(app, words)
    .first()
    .getByRole("button", { name: app.t("feedback.menu.open") })
    .click();
  await app.confirm(key);
}

export async function writeComment(app, text, field = "feedback.composer.comment") {
  await app.field(field).fill(text);
  await app.button("feedback.composer.send").click();
}
