import { LegendList } from "@legendapp/list/react-native";
import { useEffect, useMemo, useRef, useState } from "react";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { PassageRow } from "./PassageRow";

const keyOf = (passage) => passage.id;
// One point into the row, so that rounding never leaves the row above as the first visible one.
const viewOffset = -1;
// The room to show around a hit, whose height in its row is only estimated.
const AROUND_A_HIT = 100;

async function land(list, { id, depth }) {
  await list.scrollToKey({ key: id, viewOffset, animated: false });
  const index = list.getState().indexByKey(id);
  if (!depth || index === undefined) return;
  const itemOffset = Math.max(0, depth * list.getState().sizeAtIndex(index) - AROUND_A_HIT / 2);
  await list.scrollIndexIntoView({ index, itemOffset, itemLength: 2 * AROUND_A_HIT, animated: false });
}

function renderRow({ item, index, extraData: { counts, hits, terms, markedId, ...shared } }) {
  const own = { count: counts.get(item.id) ?? 0, terms: hits.has(index) ? terms : null, marked: item.id === markedId };
  return <PassageRow passage={item} index={index} {...shared} {...own} />;
}

/**
 * The passages, of which only those near the screen are drawn. It opens at `index`, and moves to each new `jump`:
 * `{ id, depth }`, where `depth` is how far down the row something must be visible.
 */
export function PassageList({ passages, index, jump, header, onPlace, line, stress, counts, search, onOpen }) {
  const { t } = useWording();
  const list = useRef(null);
  const [initialScroll] = useState(index > 0 ? { index, viewOffset } : undefined);
  const [ready, setReady] = useState(false);
  const { terms, hits } = search;
  const rows = useMemo(
    () => ({ line, stress, counts, terms, hits: new Set(hits), markedId: jump?.id, onOpen }),
    [line, stress, counts, terms, hits, jump, onOpen],
  );

  useEffect(() => {
    if (jump && ready) land(list.current, jump);
  }, [jump, ready]);

  // The last passages never reach the top, so the one jumped to counts for as long as it shows.
  function reportPlace({ key }) {
    if (!ready) return;
    const { start, end, indexByKey } = list.current.getState();
    const jumpedTo = jump ? indexByKey(jump.id) : -1;
    onPlace(jumpedTo >= start && jumpedTo <= end ? jump.id : key);
  }

  return (
    <LegendList
      ref={list}
      role="region"
      aria-label={t("reader.text")}
      tabIndex={0}
      style={{ flex: 1 }}
      data={passages}
      extraData={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      // A recycled row would carry its focus and selection over to other words.
      recycleItems={false}
      estimatedItemSize={200}
      drawDistance={500}
      initialScrollIndex={initialScroll}
      maintainVisibleContentPosition
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onLoad={() => setReady(true)}
      onFirstVisibleItemChanged={reportPlace}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Text variant="caption" center style={{ padding: 32 }}>
          {t("reader.end")}
        </Text>
      }
    />
  );
}
