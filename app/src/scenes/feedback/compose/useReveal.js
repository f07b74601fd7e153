import { useRef, useState } from "react";

/** After `request()`, scrolls `list` to the part of its header that has this `key` and `onLayout`. A new key has it measured anew. */
export function useReveal(list) {
  const [key, setKey] = useState(0);
  const revealed = useRef(0);

  function onLayout({ nativeEvent }) {
    if (revealed.current === key) return;
    revealed.current = key;
    list.current?.scrollToOffset({ offset: nativeEvent.layout.y, animated: false });
  }
  return { key, onLayout, request: () => setKey((count) => count + 1) };
}
