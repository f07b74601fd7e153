import { createFakeClock } from "@test/fakeClock";
import { dropRequest, portal, refusing } from "@test/faultyLine";
import { createStandIn } from "@test/stand-in/standIn";
import { startTestClass } from "@test/testClass";

const CREATE = /^POST .*\/items$/;
let clock, server, course, courseId, phone;
const getMe = (options) => phone.backend.call(phone.user.id, "getMe", options).catch((error) => error);
const post = (body) => phone.feedback.post(courseId, { kind: "comment", body });
const deliveries = async () => (await course.shownOn(phone)).map((item) => item.delivery);

beforeEach(async () => {
  clock = createFakeClock();
  server = createStandIn({ clock });
  course = await startTestClass(server, { students: 0, phoneOptions: () => ({ clock }) });
  ({ courseId, teacher: phone } = course);
  await clock.advance(0);
});

test.each([
  ["no reply", dropRequest, { code: "unreachable", refused: false }],
  ["a portal's page", portal, { code: "unreachable", refused: false }],
  ["JSON of another shape", () => Response.json({ ok: true, data: {} }), { code: "unreachable", refused: false }],
  ["a proxy's 502", () => new Response("Bad Gateway", { status: 502 }), { code: "unreachable", refused: false }],
  ["a 408", () => new Response("", { status: 408 }), { code: "unreachable", refused: false }],
  ["a 401 after a refresh", refusing(401, "unauthorized"), { code: "unauthorized", refused: false }],
  ["a 429", refusing(429, "rate_limited", { "Retry-After": "90" }), { code: "rate_limited", refused: false, retryAfterMs: 90_000 }],
  ["a 500", refusing(500, "server_error"), { code: "server_error", refused: false }],
  ["a proxy's 413", () => new Response("Too large", { status: 413 }), { code: "too_large", refused: true }],
  ["a code from a newer server", refusing(409, "something_new"), { code: "something_new", refused: true }],
])("tells what %s means", async (_, fault, expected) => {
  phone.line.disturb(/^GET \/me/, fault);
  expect(await getMe()).toMatchObject(expected);
  expect(phone.account.get().user).not.toBeNull();
});

test("a 401 is met with one refresh, and the call is repeated", async () => {
  server.expireAccessTokens();
  expect((await getMe()).id).toBe(phone.user.id);
  expect(phone.line.sent().slice(-3)).toMatchObject([{ name: "GET /me" }, { name: "POST /auth/refresh" }, { name: "GET /me" }]);
});

test("a call ends when it is aborted, when the network goes, and when its account signs out", async () => {
  server.delayBy(10_000);
  const controller = new AbortController();
  const endedBy = async (end, options) => {
    const calling = getMe(options);
    await clock.advance(1);
    await end();
    return (await calling).code;
  };
  expect(await endedBy(() => controller.abort(), { signal: controller.signal })).toBe("aborted");
  expect(await endedBy(() => phone.setOnline(false))).toBe("unreachable");
  expect((await getMe()).code).toBe("offline");
  phone.setOnline(true);
  expect(await endedBy(phone.account.signOut)).toBe("aborted");
  expect((await getMe()).code).toBe("signed_out");
});

test("a reply that is too slow gets more time on the next try", async () => {
  server.delayBy(25_000);
  const first = getMe();
  await clock.advance(15_000);
  expect(await first).toMatchObject({ code: "unreachable", timedOut: true });
  const second = getMe();
  await clock.advance(25_000);
  expect((await second).id).toBe(phone.user.id);
});

test("a transcript of 400,000 characters gets through a line of 64 kbit/s at the first try", async () => {
  const passages = Array.from({ length: 800 }, () => ({ text: "Größe ".repeat(84).slice(0, 500) }));
  const slowly = (forward, { body }) => new Promise((resolve) => clock.after(Buffer.byteLength(body) / 8, resolve)).then(forward);
  phone.line.disturb(CREATE, slowly);
  await phone.feedback.post(courseId, { kind: "transcript", title: "Lecture", lectureDate: "2027-01-12", passages });
  await clock.advance(90_000);
  expect(await deliveries()).toEqual(["sent"]);
  expect(phone.line.sent(CREATE)).toHaveLength(1);
});

describe("the outbox", () => {
  test("sends as soon as the network is back", async () => {
    phone.setOnline(false);
    await post("Hello");
    await clock.advance(60_000);
    expect(phone.line.sent(CREATE)).toEqual([]);
    phone.setOnline(true);
    await clock.advance(1);
    expect(await deliveries()).toEqual(["sent"]);
  });

  test("backs off behind a portal, and sends within 15 seconds of leaving it", async () => {
    const leave = phone.line.disturb(/./, portal);
    await post("Hello");
    await clock.advance(300_000);
    expect(phone.line.sent(CREATE).length).toBeLessThan(25);
    leave();
    await clock.advance(15_000);
    expect(await deliveries()).toEqual(["sent"]);
  });

  test("waits out a Retry-After, whatever else happens", async () => {
    phone.line.disturb(CREATE, refusing(429, "rate_limited", { "Retry-After": "60" }), 1);
    await post("One");
    await clock.advance(30_000);
    await post("Two");
    await clock.advance(29_000);
    expect(await deliveries()).toEqual(["pending", "pending"]);
    await clock.advance(16_000);
    expect(await deliveries()).toEqual(["sent", "sent"]);
  });

  test("keeps its order through a passing server error", async () => {
    server.failWith("server_error", 2);
    await Promise.all([post("One"), post("Two")]);
    await clock.advance(10_000);
    expect(await course.onServer()).toMatchObject([{ body: "One" }, { body: "Two" }]);
  });

  test("keeps its order through a long outage", async () => {
    const end = phone.line.disturb(/./, refusing(500, "server_error"));
    await Promise.all([post("One"), post("Two")]);
    await clock.advance(120_000);
    expect(phone.line.sent(CREATE).filter(({ body }) => body.includes("Two"))).toEqual([]);
    end();
    await clock.advance(15_000);
    expect(await course.onServer()).toMatchObject([{ body: "One" }, { body: "Two" }]);
  });

  test.each([
    ["crashes the server", refusing(500, "server_error")],
    ["a proxy cuts off", dropRequest],
  ])("steps over a transcript that %s every time, and lets the user delete it", async (_, fault) => {
    phone.line.disturb(CREATE, (forward, { body }) => (body.includes("passages") ? fault() : forward()));
    const id = await phone.feedback.post(courseId, { kind: "transcript", title: "Long", lectureDate: "2027-01-12", passages: [{ text: "Words" }] });
    await post("Harmless");
    await clock.advance(10_000);
    expect(await course.shownOn(phone)).toMatchObject([
      { body: "Harmless", delivery: "sent" },
      { title: "Long", delivery: "pending" },
    ]);
    await phone.feedback.remove(courseId, id);
    await clock.advance(1);
    expect(await deliveries()).toEqual(["sent"]);
  });
});
