import { useCallback, useEffect, useRef, useState } from "react";
import { useServices } from "@/context/ServicesContext";

const SAVE_AFTER_MS = 400;

/**
 * Returns `[saved, remember]`. `saved` is `{ passageId, shiftMs }` as it was on opening, or undefined until it is read.
 * `remember` takes either field. A place that can't be read or stored is no reason to interrupt the reading.
 */
export function useReadingPlace(courseId, itemId) {
  const { feedback } = useServices();
  const [saved, setSaved] = useState();
  const latest = useRef(null);
  const timer = useRef(null);

  const save = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = null;
    feedback.saveReadingPlace(courseId, itemId, latest.current).catch(() => {});
  }, [feedback, courseId, itemId]);

  useEffect(() => {
    feedback
      .readingPlace(courseId, itemId)
      .catch(() => null)
      .then((place) => {
        latest.current = { passageId: null, shiftMs: 0, ...place };
        setSaved(latest.current);
      });
    return () => void (timer.current && save());
  }, [feedback, courseId, itemId, save]);

  const remember = useCallback(
    (change) => {
      latest.current = { ...latest.current, ...change };
      timer.current ??= setTimeout(save, SAVE_AFTER_MS);
    },
    [save],
  );
  return [saved, remember];
}
