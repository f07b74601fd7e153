import { useState } from "react";
import { useServices } from "@/context/ServicesContext";
import { useStore } from "@/hooks/useStore";
import { createComposition } from "@/services/feedback/composition";

/** A composition's state and its methods. It is made once, from the `draft` that was stored when the form opened. */
export function useComposition(options) {
  const { feedback, clock } = useServices();
  const [{ store, methods }] = useState(() => createComposition({ feedback, clock, ...options }));
  const state = useStore(store);
  return { ...state, ...methods, lastStep: state.steps[state.steps.length - 1] };
}
