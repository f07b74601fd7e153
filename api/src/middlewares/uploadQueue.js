import { randomInt } from "node:crypto";
import { ApiError } from "@els/core/api/errors";

const LIMITS = {
  /** Few enough to leave the database's connections and the event loop to Feedback. */
  places: 4,
  /** Waiting, or still arriving. */
  admitted: 1000,
  admittedPerUser: 4,
  /** Shorter than the app's time-out, so that a crowd hears 429, which costs it no retry. */
  waitMs: 10_000,
  /** A body that takes longer to arrive gives up its place, and goes on without one. */
  placeMs: 250,
  bodyMs: 60_000,
};

// A spread, so that a refused hall doesn't return all at once.
const busy = () =>
  Object.assign(new ApiError("rate_limited", "Too many uploads at once. Try again shortly."), { retryAfterSeconds: randomInt(5, 31) });

/**
 * `admit` is middleware that lets a few uploads at a time on to the body parser, in order of arrival. The others' bodies stay unread
 * meanwhile. Call `giveWay` for each new connection.
 */
export function createUploadQueue(overrides) {
  const limits = { ...LIMITS, ...overrides };
  const waiting = new Set();
  const placed = new Set();
  const admittedOf = new Map();
  let admitted = 0;
  let newConnections = 0;

  function count(userId, step) {
    admitted += step;
    const own = (admittedOf.get(userId) ?? 0) + step;
    if (own) admittedOf.set(userId, own);
    else admittedOf.delete(userId);
  }

  function fillPlaces() {
    for (const start of waiting) {
      if (newConnections > 0 || placed.size >= limits.places) return;
      waiting.delete(start);
      placed.add(start);
      start();
    }
  }

  /**
   * Node accepts one connection in each turn of its loop. With uploads in every turn, whoever connects behind a hall would wait for
   * hundreds of them. So none starts until a turn has passed without a new connection.
   */
  function giveWay() {
    newConnections++;
    setImmediate(() => setImmediate(() => (newConnections--, fillPlaces())));
  }

  function admit(req, res, next) {
    // The caller may have left while its token was checked, and "close" would then never come.
    if (res.closed) return;
    if (admitted >= limits.admitted || admittedOf.get(req.user.id) >= limits.admittedPerUser) throw busy();
    const timers = [setTimeout(() => waiting.delete(start) && next(busy()), limits.waitMs)];
    const ifStillArriving = (ms, act) => timers.push(setTimeout(() => req.readableEnded || act(), ms));

    function start() {
      ifStillArriving(limits.placeMs, leave);
      ifStillArriving(limits.bodyMs, () => req.destroy());
      next();
    }

    function leave() {
      waiting.delete(start);
      placed.delete(start);
      fillPlaces();
    }

    count(req.user.id, 1);
    res.once("close", () => {
      timers.forEach(clearTimeout);
      count(req.user.id, -1);
      leave();
    });
    waiting.add(start);
    fillPlaces();
  }

  return { admit, giveWay };
}
