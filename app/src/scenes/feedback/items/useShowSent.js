import { useEffect, useRef, useState } from "react";

/** Returns a Screen's `scrollRef` and a composer's `onSent`. The screen scrolls down once the sent comment is the last of `comments`. */
export function useShowSent(comments) {
  const scrollRef = useRef(null);
  const [sentId, onSent] = useState(null);
  const sentIsLast = sentId !== null && comments[comments.length - 1]?.id === sentId;

  useEffect(() => {
    if (!sentIsLast) return;
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [sentIsLast, sentId]);
  return [scrollRef, onSent];
}
