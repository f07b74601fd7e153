import { MINUTE } from "../clock.js";
import { createUploadQueue } from "./uploadQueue.js";

/** Above any typed post, and above a submission that holds a whole lecture. */
export const LARGE_POST_BYTES = 256 * 1024;

/** As long as Node gives any request, so that a transcript gets through on a slow line. */
const BODY_MS = 5 * MINUTE;
const LIMITS = {
  places: 16,
  /** The app's time-out grows with the body, and is longer than this for any large one. */
  waitMs: 30_000,
  /** A body keeps its place while it arrives, or the places would not bound memory. */
  placeMs: BODY_MS,
  bodyMs: BODY_MS,
};

/** Middleware that queues large bodies and those of unknown length, apart from uploads. All others pass at once. */
export function createLargePostQueue() {
  const { admit } = createUploadQueue(LIMITS);
  return (req, res, next) => (Number(req.get("content-length")) <= LARGE_POST_BYTES ? next() : admit(req, res, next));
}
