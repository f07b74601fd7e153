import fc from "fast-check";
import { speakersOf, withCorrection, withIds, withoutPassage } from "./passageEdits";

const passage = (text, startMs = null, speaker = null) => ({ startMs, endMs: null, speaker, text });
const idsOf = (passages) => passages.map(({ id }) => id);

test("corrections and removals leave every other id with its words", () => {
  const imported = withIds([passage("one"), passage("two"), passage("three")], "a");
  const edited = withCorrection(withoutPassage(imported, "a-0"), "a-2", { text: "3" });
  expect(edited.map(({ id, text }) => [id, text])).toEqual([
    ["a-1", "two"],
    ["a-2", "3"],
  ]);
});

test("a second import keeps an id only for the same words at the same time", () => {
  const earlier = withIds([passage("Yes.", 0), passage("Yes.", 9000), passage("old", 20_000)], "a");
  expect(idsOf(withIds([passage("Yes.", 9000), passage("new", 20_000)], "b", earlier))).toEqual(["a-1", "b-1"]);
});

test("ids stay unique, and never move to other words", () => {
  const texts = fc.array(fc.constantFrom("a", "b", "c").map((text) => passage(text)));
  const property = fc.property(texts, texts, (first, second) => {
    const earlier = withIds(first, "x");
    const later = withIds(second, "y", earlier);
    expect(new Set(idsOf(later)).size).toBe(second.length);
    for (const { id, text } of later) expect(earlier.find((old) => old.id === id)?.text ?? text).toBe(text);
  });
  fc.assert(property, { seed: 4 });
});

test("speakers are counted in the order in which they first speak", () => {
  const passages = [passage("a", 0, "B"), passage("b"), passage("c", 0, "A"), passage("d", 0, "B")];
  expect(speakersOf(passages)).toEqual([
    { name: "B", count: 2 },
    { name: "A", count: 1 },
  ]);
});
