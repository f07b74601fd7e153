import { useFeedback } from "@/hooks/useFeedback";

// A screen behind another stops listening, and must still have its text when it comes back.
const KEPT = { keepPrevious: true };

/** The queries of a transcript or submission. */
export function useText(courseId, itemId) {
  return {
    item: useFeedback("item", [courseId, itemId], KEPT),
    text: useFeedback("passages", [courseId, itemId], KEPT),
    comments: useFeedback("passageComments", [courseId, itemId], KEPT),
  };
}
