import { createComposition, draftKeysOf } from "./composition";

const place = { courseId: "c", kind: "transcript" };
const keys = draftKeysOf(place);
const PASSAGES = [{ id: "p", text: "Words" }];

function open(disk = { drafts: new Map(), written: [] }) {
  const feedback = {
    async saveDraft(_courseId, key, value) {
      if (disk.full) throw new Error("The disk is full.");
      disk.written.push(key);
      disk.drafts.set(key, JSON.parse(JSON.stringify(value)));
    },
    clearDraft: async (_courseId, key) => void disk.drafts.delete(key),
  };
  const draft = { fields: disk.drafts.get(keys.fields), passages: disk.drafts.get(keys.passages) };
  const { store, methods } = createComposition({ feedback, clock: { now: () => 0 }, place, keys, item: null, draft });
  return { disk, state: store.get, ...methods };
}

test("typing doesn't store the passages again", async () => {
  const form = open();
  await form.setPassages("imported", PASSAGES);
  await form.change({ title: "T" });
  expect(form.disk.written).toEqual([keys.fields, keys.passages, keys.fields]);
  expect(open(form.disk).state()).toMatchObject({ fields: { title: "T" }, passages: PASSAGES });
});

test("a failed write is reported, and made up for by the next change", async () => {
  const form = open();
  form.disk.full = true;
  await form.setPassages("imported", PASSAGES);
  expect(form.state()).toMatchObject({ unsaved: true, passages: PASSAGES });
  form.disk.full = false;
  await form.change({ title: "T" });
  expect(form.state().unsaved).toBe(false);
  expect(open(form.disk).state().passages).toEqual(PASSAGES);
});

test("undoing an import gives the text back without losing what was typed since", async () => {
  const form = open();
  await form.change({ body: "Words" });
  await form.setPassages("imported", PASSAGES, "body");
  await form.change({ body: "An introduction" });
  await form.undo();
  expect(open(form.disk).state()).toMatchObject({ fields: { body: "Words\n\nAn introduction" }, passages: undefined });
});

test("an emptied form leaves no draft", async () => {
  const form = open();
  await form.setPassages("imported", PASSAGES);
  await form.setPassages("cleared", []);
  expect(form.disk.drafts.size).toBe(0);
});
