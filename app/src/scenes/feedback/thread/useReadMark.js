import { useCallback, useEffect, useRef } from "react";
import { useServices } from "@/context/ServicesContext";

const GATHER_MS = 300;

/** Returns an `onViewableItemsChanged` that marks the thread read as far as it has been on screen. */
export function useReadMark(courseId) {
  const { feedback } = useServices();
  const seen = useRef({ position: 0, timer: null });

  const save = useCallback(() => {
    const { position, timer } = seen.current;
    clearTimeout(timer);
    seen.current = { position: 0, timer: null };
    // A mark that is lost only leaves items new.
    if (position) feedback.markRead(courseId, position).catch(() => {});
  }, [feedback, courseId]);
  useEffect(() => save, [save]);

  return useCallback(
    ({ viewableItems }) => {
      const { position, timer } = seen.current;
      seen.current = { position: Math.max(position, ...viewableItems.map(({ item }) => item.position)), timer: timer ?? setTimeout(save, GATHER_MS) };
    },
    [save],
  );
}
