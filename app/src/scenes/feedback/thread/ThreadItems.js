import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/components/Button";
import { Fill, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { ItemCard } from "@/scenes/feedback/items/ItemCard";
import { COLUMN, GUTTER } from "@/theme/sizes";
import { CardList } from "./CardList";
import { ListRow } from "./ListRow";
import { indexOfFirstNew } from "./threadWindow";
import { useReadMark } from "./useReadMark";

const VIEWABILITY = { itemVisiblePercentThreshold: 20 };

function NewDivider() {
  const { t } = useWording();
  const line = <Fill style={{ height: 1, backgroundColor: useColors().secondary }} />;
  return (
    <Row>
      {line}
      <Text variant="label" color="secondary">
        {t("courses.thread.new")}
      </Text>
      {line}
    </Row>
  );
}

function ToNewest({ hasNew, onPress }) {
  const { t } = useWording();
  const { surface, outline } = useColors();
  const round = { borderWidth: 1, borderColor: outline, backgroundColor: surface };
  return (
    <View style={[COLUMN, { height: 0 }]}>
      <View style={{ position: "absolute", right: GUTTER, bottom: 12 }}>
        {hasNew ? (
          <Button compact icon="arrow-down" label={t("courses.thread.newBelow")} onPress={onPress} />
        ) : (
          <IconButton icon="arrow-down" label={t("courses.thread.toNewest")} onPress={onPress} style={round} />
        )}
      </View>
    </View>
  );
}

/** Opens at the "new" divider or the end, and follows the end only while the reader is there. */
export function ThreadItems({ ref, course, page, readUpTo, marksRead, atLatest, onOlder, onNewer, onRestart }) {
  const list = useRef(null);
  const toNewest = () => (atLatest ? list.current.scrollToEnd({ animated: false }) : onRestart());
  useImperativeHandle(ref, () => ({ toNewest }));
  const markSeen = useReadMark(course.id);
  const firstNew = indexOfFirstNew(page, readUpTo);
  const dividerId = page.items[firstNew]?.id;
  const [start] = useState(firstNew < 0 ? { initialScrollAtEnd: true } : { initialScrollIndex: firstNew });
  const [nearEnd, setNearEnd] = useState(firstNew < 0);

  function measure() {
    const { distanceFromEnd, scrollLength } = list.current.getState();
    setNearEnd(distanceFromEnd < scrollLength / 4);
  }

  return (
    <>
      <CardList
        ref={list}
        data={page.items}
        extraData={dividerId}
        renderItem={({ item }) => (
          <ListRow>
            {item.id === dividerId ? <NewDivider /> : null}
            <ItemCard preview item={item} />
          </ListRow>
        )}
        {...start}
        maintainVisibleContentPosition
        maintainScrollAtEnd={atLatest}
        onStartReached={onOlder}
        onStartReachedThreshold={2}
        onEndReached={onNewer}
        onEndReachedThreshold={2}
        onLoad={measure}
        onScroll={measure}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={marksRead ? markSeen : undefined}
      />
      {nearEnd && atLatest ? null : <ToNewest hasNew={marksRead && course.unreadCount > 0} onPress={toNewest} />}
    </>
  );
}
