import { EventEmitter } from "node:events";
import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { createUploadQueue } from "./uploadQueue.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function arrive(queue, id, { stalled = false } = {}) {
  const res = new EventEmitter();
  const upload = { state: "waiting", finish: () => res.emit("close") };
  const next = (error) => (upload.state = error ? `${error.status}, retry ${error.retryAfterSeconds > 0}` : "running");
  try {
    queue.admit({ user: { id }, readableEnded: !stalled, destroy: () => (upload.state = "cut") }, res, next);
  } catch (error) {
    next(error);
  }
  return upload;
}

const statesOf = (uploads) => uploads.map(({ state }) => state);
const BUSY = "429, retry true";

test("uploads take turns, and hear 429 past the bound, past a user's share or after too long a wait", () => {
  const queue = createUploadQueue({ places: 1, admitted: 3, admittedPerUser: 1 });
  const uploads = ["a", "a", "b", "c", "d"].map((id) => arrive(queue, id));
  expect(statesOf(uploads)).toEqual(["running", BUSY, "waiting", "waiting", BUSY]);
  uploads[0].finish();
  jest.advanceTimersByTime(10_000);
  expect(statesOf(uploads.slice(2, 4))).toEqual(["running", BUSY]);
});

test("a stalled upload soon gives up its place, and is cut after a minute", () => {
  const queue = createUploadQueue({ places: 1 });
  const uploads = [arrive(queue, "a", { stalled: true }), arrive(queue, "b")];
  jest.advanceTimersByTime(250);
  expect(statesOf(uploads)).toEqual(["running", "running"]);
  jest.advanceTimersByTime(60_000);
  expect(statesOf(uploads)).toEqual(["cut", "running"]);
});

test("no upload starts while connections are coming in", () => {
  const queue = createUploadQueue();
  queue.giveWay();
  const upload = arrive(queue, "a");
  expect(upload.state).toBe("waiting");
  jest.advanceTimersByTime(5);
  expect(upload.state).toBe("running");
});
