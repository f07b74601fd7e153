import { initialFields } from "@/entities/postForm";
import { createStore } from "@/services/store";

const UNDO_STEPS = 100;

/** Passages have a key of their own, so that a keystroke doesn't store a whole lecture. */
export function draftKeysOf({ kind, parentId, itemId }) {
  const fields = `compose:${kind}:${itemId ?? parentId ?? "new"}`;
  return { fields, passages: `${fields}:passages` };
}

/**
 * The form's `fields` and `passages`, stored as a draft on each change. `passages` is undefined until they are imported or changed.
 * `unsaved` is true while the newest change could not be stored.
 */
export function createComposition({ feedback, clock, place, keys, item, draft }) {
  const blank = () => ({ fields: initialFields(item, clock.now()), passages: undefined, steps: [], touched: false, unsaved: false });
  const store = createStore({ ...blank(), ...(draft.fields && { fields: draft.fields, passages: draft.passages ?? undefined, touched: true }) });
  // Null, where it isn't known what is stored, differs from any state.
  let storedPassages = draft.passages ? (store.get().passages ?? null) : undefined;

  const write = (key, value) => (value ? feedback.saveDraft(place.courseId, key, value) : feedback.clearDraft(place.courseId, key));

  async function apply(change) {
    store.set({ ...change, touched: true });
    const { fields, passages } = store.get();
    const keepsPassages = Boolean(item) || passages?.length > 0;
    const keepsFields = keepsPassages || fields.title || fields.body || fields.pasted;
    // The list of drafts reopens the form at `route`.
    const writes = [write(keys.fields, keepsFields && { ...fields, route: ["Compose", { ...place, itemId: item?.id }] })];
    if (passages !== storedPassages) writes.push(write(keys.passages, keepsPassages && passages));
    storedPassages = passages;
    const unsaved = (await Promise.allSettled(writes)).some(({ status }) => status === "rejected");
    if (unsaved) storedPassages = null;
    if (unsaved !== store.get().unsaved) store.set({ unsaved });
  }

  const methods = {
    change: (change) => apply({ fields: { ...store.get().fields, ...change } }),

    /** `what` names the step for its undo. `takenFrom` is the field that an import has used up. */
    setPassages(what, next, takenFrom) {
      const { fields, passages, steps } = store.get();
      return apply({
        passages: next,
        fields: takenFrom ? { ...fields, [takenFrom]: "" } : fields,
        steps: [...steps.slice(1 - UNDO_STEPS), { what, passages, takenFrom, taken: fields[takenFrom] }],
      });
    },

    undo() {
      const { fields, steps } = store.get();
      if (!steps.length) return;
      const { passages, takenFrom, taken } = steps[steps.length - 1];
      const givenBack = takenFrom && { [takenFrom]: [taken, fields[takenFrom]].filter(Boolean).join("\n\n") };
      return apply({ passages, fields: { ...fields, ...givenBack }, steps: steps.slice(0, -1) });
    },

    async discard() {
      storedPassages = null;
      for (const key of [keys.passages, keys.fields]) await write(key, null);
      store.set(blank());
    },
  };
  return { store, methods };
}
