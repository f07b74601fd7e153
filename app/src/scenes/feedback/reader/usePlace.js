import { useCallback, useMemo, useState } from "react";

/**
 * Where the reader stands. `index` is the passage being read, and `jump` the last `{ id, depth }` that was asked for.
 * Both are held by id, so an edit of the text doesn't move them.
 */
export function usePlace({ passages, savedId, firstJump, remember }) {
  const indexes = useMemo(() => new Map(passages.map(({ id }, index) => [id, index])), [passages]);
  const [jump, setJump] = useState(firstJump);
  const [placeId, setPlaceId] = useState(jump?.id ?? savedId);

  const moveTo = useCallback(
    (passageId) => {
      setPlaceId(passageId);
      remember({ passageId });
    },
    [remember],
  );

  function jumpTo(index, depth = 0) {
    setJump({ id: passages[index].id, depth });
    moveTo(passages[index].id);
  }
  return { index: indexes.get(placeId) ?? 0, jump, jumpTo, moveTo };
}
