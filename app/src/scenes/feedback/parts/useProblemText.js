import { useWording } from "@/context/AppearanceContext";

/** Returns a function that words one of postForm's problems, and gives undefined for none. */
export function useProblemText() {
  const { t, format } = useWording();
  return (problem) => problem && t(`compose.problems.${problem.reason}`, { limit: format.number(problem.limit ?? null) });
}
