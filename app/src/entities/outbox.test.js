import fc from "fast-check";
import { nextEntry } from "./outbox";

// Each step starts an item, possibly below an earlier one, or edits an earlier one.
const queues = fc
  .array(fc.record({ edits: fc.boolean(), target: fc.option(fc.nat(), { freq: 3 }), fails: fc.nat(4) }), { maxLength: 30 })
  .map((steps) => {
    const ids = [];
    return steps.map(({ edits, target, fails }, seq) => {
      const earlier = target === null ? null : (ids[target % ids.length] ?? null);
      const common = { seq, failure: fails === 0 ? "teachers_only" : null };
      if (edits && earlier) return { ...common, action: "edit", itemId: earlier, parentId: null };
      ids.push(`item ${seq}`);
      return { ...common, action: "create", itemId: `item ${seq}`, parentId: earlier };
    });
  });

test("a queue goes out oldest first, but for what depends on a failed entry", () => {
  const sendsWhatItCan = fc.property(queues, (entries) => {
    const dependsOn = (entry, other) =>
      other.seq < entry.seq && (other.itemId === entry.itemId || (other.action === "create" && other.itemId === entry.parentId));
    const staysBehind = [];
    for (const entry of entries) if (entry.failure || staysBehind.some((other) => dependsOn(entry, other))) staysBehind.push(entry);

    const sent = [];
    for (let next; (next = nextEntry(entries.filter((entry) => !sent.includes(entry))));) sent.push(next);
    expect(sent).toEqual(entries.filter((entry) => !staysBehind.includes(entry)));
  });
  fc.assert(sendsWhatItCan, { seed: 3 });
});
