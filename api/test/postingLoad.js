import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

async function callApi({ url }, user, method, path, body) {
  const headers = { authorization: `Bearer ${user.accessToken}`, "content-type": "application/json" };
  const reply = await (await fetch(url + path, { method, headers, body: body && JSON.stringify(body) })).json();
  if (!reply.ok) throw new Error(reply.error);
  return reply.data;
}

/** A teacher and a course on a server process, and ways to post to it through any server on the same database. */
export async function coursePoster(server) {
  const teacher = await server.createUser({ role: "teacher" });
  const { id } = await callApi(server, teacher, "POST", "/courses", { title: "Test course" });
  const acknowledged = [];

  async function post(via) {
    const receipt = await callApi(via, teacher, "POST", `/courses/${id}/items`, { id: randomUUID(), kind: "comment", body: "A test comment" });
    acknowledged.push(receipt.id);
  }

  return {
    teacher,
    courseId: id,
    post,
    /** Keeps four posts under way on each server, whether or not they succeed. */
    startLoad(servers) {
      let running = true;
      const loops = [...servers, ...servers, ...servers, ...servers].map(async (via) => {
        while (running) await post(via).catch(() => setTimeout(20));
      });
      return {
        async untilMore(count) {
          const goal = acknowledged.length + count;
          while (acknowledged.length < goal) await setTimeout(5);
        },
        stop: () => ((running = false), Promise.all(loops)),
      };
    },
    /** The acknowledged items that this server's change feed lacks. */
    async missingFrom(via) {
      const missing = new Set(acknowledged);
      for (let page = { more: true }; page.more;) {
        page = await callApi(via, teacher, "GET", `/courses/${id}/changes${page.cursor ? `?cursor=${encodeURIComponent(page.cursor)}` : ""}`);
        for (const item of page.items) missing.delete(item.id);
      }
      return [...missing];
    },
  };
}
