import { useRef, useState } from "react";
import { useServices } from "@/context/ServicesContext";
import { initialFields } from "./formFields";

const UNDO_STEPS = 100;

/** Passages have a key of their own, so that a keystroke doesn't store a whole lecture. */
export function draftKeysOf({ kind, parentId, itemId }) {
  const fields = `compose:${kind}:${itemId ?? parentId ?? "new"}`;
  return { fields, passages: `${fields}:passages` };
}

/** The form's fields and passages, stored as a draft on each change. `passages` is undefined until they are imported or changed. */
export function useComposition({ place, keys, item, draft }) {
  const { courseId } = place;
  const { feedback, clock } = useServices();
  const blank = () => ({ fields: initialFields(item, clock.now()), passages: undefined, steps: [], touched: false });
  const [state, setState] = useState(() =>
    draft.fields ? { ...blank(), fields: draft.fields, passages: draft.passages ?? undefined, touched: true } : blank(),
  );
  const [unsaved, setUnsaved] = useState(false);
  // An import ends long after the render that began it.
  const latest = useRef(state);
  const storedPassages = useRef(state.passages);

  async function store({ fields, passages }) {
    const write = (key, value) => (value ? feedback.saveDraft(courseId, key, value) : feedback.clearDraft(courseId, key));
    const worthKeeping = item || fields.title || fields.body || fields.pasted || passages?.length;
    // The list of drafts reopens the form at `route`.
    const writes = [write(keys.fields, worthKeeping && { ...fields, route: ["Compose", { ...place, itemId: item?.id }] })];
    if (passages !== storedPassages.current) writes.push(write(keys.passages, (item || passages?.length) && passages));
    storedPassages.current = passages;
    try {
      await Promise.all(writes);
      setUnsaved(false);
    } catch {
      storedPassages.current = null;
      setUnsaved(true);
    }
  }

  function apply(changeOf) {
    latest.current = { ...latest.current, ...changeOf(latest.current), touched: true };
    setState(latest.current);
    store(latest.current);
  }

  return {
    ...state,
    /** True while the newest change could not be stored. */
    unsaved,
    lastStep: state.steps[state.steps.length - 1],
    change: (change) => apply(({ fields }) => ({ fields: { ...fields, ...change } })),

    /** `what` names the step for its undo. `takenFrom` is the field that an import has used up. */
    setPassages: (what, next, takenFrom) =>
      apply(({ fields, passages, steps }) => ({
        passages: next,
        fields: takenFrom ? { ...fields, [takenFrom]: "" } : fields,
        steps: [...steps.slice(-UNDO_STEPS), { what, passages, takenFrom, taken: fields[takenFrom] }],
      })),

    undo: () =>
      apply(({ fields, steps }) => {
        const { passages, takenFrom, taken } = steps[steps.length - 1];
        const givenBack = takenFrom && { [takenFrom]: [taken, fields[takenFrom]].filter(Boolean).join("\n\n") };
        return { passages, fields: { ...fields, ...givenBack }, steps: steps.slice(0, -1) };
      }),

    async discard() {
      for (const key of [keys.passages, keys.fields]) await feedback.clearDraft(courseId, key);
      latest.current = blank();
      storedPassages.current = undefined;
      setState(latest.current);
    },
  };
}
