import fc from "fast-check";
import { firstWindow, indexOfFirstNew, MAX_WINDOW, newerWindow, olderWindow, queryOf } from "./threadWindow";

const threadOf = (count) => Array.from({ length: count }, (_, index) => ({ position: index + 1, mine: false }));

function read(thread, window) {
  const { limit, before = Infinity } = queryOf(window);
  const below = thread.filter((item) => item.position < before);
  return { items: below.slice(-limit), hasOlder: below.length > limit };
}

test("scrolling to the start and back passes every item, in a bounded window that always overlaps the last", () => {
  const property = fc.property(fc.integer({ min: 1, max: 3000 }), fc.nat(700), (count, unread) => {
    const thread = threadOf(count);
    let window = firstWindow(unread);
    let page = read(thread, window);
    function move(next) {
      const previous = page.items;
      [window, page] = [next, read(thread, next)];
      expect(page.items.length).toBeLessThanOrEqual(MAX_WINDOW);
      expect(page.items.some((item) => item === previous[0] || item === previous.at(-1))).toBe(true);
    }
    while (page.hasOlder) move(olderWindow(window, page.items));
    expect(page.items[0]).toBe(thread[0]);
    while (window.befores.length) move(newerWindow(window));
    expect(page.items.at(-1)).toBe(thread.at(-1));
  });
  fc.assert(property, { seed: 3, numRuns: 50 });
});

test("the divider stands above the first unread item of someone else", () => {
  const thread = threadOf(1000);
  thread[700].mine = true;
  const page = read(thread, firstWindow(299));
  expect(page.items[indexOfFirstNew(page, 700)].position).toBe(702);
  expect(indexOfFirstNew(page, 1000)).toBe(-1);
  expect(indexOfFirstNew(page, 0)).toBe(-1);
  expect(indexOfFirstNew(read(thread, firstWindow(900)), 100)).toBe(-1);
});
