import { PAGE_SIZE } from "@els/core/feedback/limits";

// The thread is read again after every change, so only a window of it is held, however far back one scrolls.
// A window is `{ limit, befores }`: the `limit` items below the last of `befores`, or the newest ones while there is none.
const STEP = 100;
export const MAX_WINDOW = 550;

/** Reaches back to the first unread item, where a window can. */
export function firstWindow(unreadCount) {
  const limit = PAGE_SIZE + unreadCount;
  return { limit: limit <= MAX_WINDOW ? limit : PAGE_SIZE, befores: [] };
}

export const queryOf = ({ limit, befores }) => ({ limit, before: befores[befores.length - 1] });

/** `items` are those of the window, oldest first. */
export function olderWindow({ limit, befores }, items) {
  if (limit < MAX_WINDOW) return { limit: Math.min(limit + STEP, MAX_WINDOW), befores };
  return { limit, befores: [...befores, items[items.length - STEP].position] };
}

export const newerWindow = ({ limit, befores }) => ({ limit, befores: befores.slice(0, -1) });

/** Where the "new" divider goes, or -1. On a first visit nothing counts as new, and nor does it when the place lies above the window. */
export function indexOfFirstNew({ items, hasOlder }, readUpTo) {
  if (readUpTo === 0 || (hasOlder && items[0].position > readUpTo)) return -1;
  return items.findIndex((item) => !item.mine && item.position > readUpTo);
}
