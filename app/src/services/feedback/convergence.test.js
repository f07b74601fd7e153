import fc from "fast-check";
import { dropReply, dropRequest, portal } from "@test/faultyLine";
import { withRealServer } from "@test/realServer";
import { startTestClass } from "@test/testClass";

const server = withRealServer();
const WRITES = /^(POST|PUT|DELETE) .*\/items/;
const ACTS = "post post post reply reply edit edit remove meToo hide offline online restart drop repeat sync sync".split(" ");
const step = fc.record({ phone: fc.nat(2), act: fc.constantFrom(...ACTS), pick: fc.nat(999) });
const choose = (list, pick) => list[pick % list.length];

/** Plays the steps without waiting for the network, so that sends and polls overlap with what follows. */
async function play(course, steps) {
  const { courseId, teacher } = course;
  const phones = [teacher, ...course.students];
  const intended = new Map();
  const echoes = [];
  const disturbances = [];

  for (const [index, { phone: which, act, pick }] of steps.entries()) {
    const phone = phones[which];
    const { feedback, line } = phone;
    const body = `Text ${index}`;
    const items = (await course.shownOn(phone)).filter((item) => !item.deleted);
    const any = (fits) => choose(items.filter(fits), pick);
    const own = any((item) => item.editable);
    const sentByOther = any((item) => !item.mine);
    const visibility = choose(["course", "course", "anonymous", "teachers"], pick >> 3);
    const post = async (parentId) => intended.set(await feedback.post(courseId, { kind: "comment", body, parentId, visibility }), body);

    if (act === "post") await post(null);
    if (act === "reply") await post(any(() => true)?.id);
    if (act === "edit" && own) await feedback.edit(courseId, own.id, { body }).then(() => intended.set(own.id, body));
    if (act === "remove" && own) await feedback.remove(courseId, own.id).then(() => intended.delete(own.id));
    if (act === "meToo" && sentByOther) await feedback.setMeToo(courseId, sentByOther.id, !sentByOther.meToo).catch(() => {});
    if (act === "hide" && sentByOther) await teacher.feedback.setHidden(courseId, sentByOther.id, pick % 3 > 0).catch(() => {});
    if (act === "offline" || act === "online") phone.setOnline(act === "online");
    if (act === "restart") await phone.restart();
    if (act === "sync") await phone.sync().catch(() => {});
    if (act === "drop") disturbances.push(line.disturb(choose([WRITES, /./], pick), choose([dropRequest, dropReply, portal], pick), 1 + (pick % 4)));
    // The network delivers a copy of the request once more, long after.
    if (act === "repeat") disturbances.push(line.disturb(WRITES, (forward) => (echoes.push(forward), forward()), 2));
  }

  disturbances.forEach((end) => end());
  for (const phone of phones) phone.setOnline(true);
  for (const phone of phones) await phone.sync().catch(() => {});
  await course.syncAll();
  for (const echo of echoes) await echo();
  await course.syncAll();
  return { phones, intended };
}

test("three phones converge on the server's thread, with nothing lost or doubled", async () => {
  const converges = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 60 }), async (steps) => {
    const course = await startTestClass(server, { students: 2 });
    const { phones, intended } = await play(course, steps);

    const kept = (await course.onServer()).filter((item) => !item.deleted);
    for (const phone of phones) {
      const shown = await course.shownOn(phone);
      const unsent = shown.filter((item) => item.unsent);
      // Only a reply whose parent was deleted or hidden meanwhile may stay behind, with the replies to it.
      for (const item of unsent) expect(item.failure === "parent_not_found" || unsent.some(({ id }) => id === item.parentId)).toBe(true);
      expect(shown.filter((item) => !item.unsent)).toMatchObject(await course.onServer(phone));
      kept.push(...unsent);
      phone.kill();
    }
    expect(kept.map(({ id, body }) => [id, body]).sort()).toEqual([...intended].sort());
  });
  await fc.assert(converges, { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? 8), endOnFailure: true });
}, 300_000);
