import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { Stack } from "@/components/Stack";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback } from "@/hooks/useFeedback";
import { ItemCard } from "./ItemCard";

const AT_A_TIME = 30;
const SCREENFUL = 6;

/** How many replies to draw: a screenful more at each frame. A deferred render of all the rest would start over at every keystroke. */
function useDrawnCount() {
  const [count, setCount] = useState(SCREENFUL);
  useEffect(() => {
    if (count >= AT_A_TIME) return;
    const frame = requestAnimationFrame(() => setCount(count + SCREENFUL));
    return () => cancelAnimationFrame(frame);
  }, [count]);
  return count < AT_A_TIME ? count : Infinity;
}

/** The newest `replies` below the item `itemId`. `onReply(comment)` answers one in place; without it, that comment opens. */
export function Replies({ itemId, replies, onReply }) {
  const { t } = useWording();
  const navigation = useNavigation();
  // Counted from the oldest, so that a new reply pushes none out from under the reader.
  const [skipped, setSkipped] = useState(Math.max(0, replies.length - AT_A_TIME));
  const first = Math.min(skipped, Math.max(0, replies.length - 1));
  const end = first + useDrawnCount();
  const open = useCallback(({ courseId, id }) => navigation.push("Item", { courseId, itemId: id }), [navigation]);

  if (!replies.length) return null;
  return (
    <Stack gap={8}>
      {first > 0 ? (
        <Button kind="text" label={t("feedback.item.earlier", { count: first })} onPress={() => setSkipped(Math.max(0, first - AT_A_TIME))} />
      ) : null}
      {replies.slice(first, end).map((reply, index, shown) => {
        const nested = reply.parentId !== itemId;
        return (
          <Stack key={reply.id} style={nested && { marginLeft: 16 }}>
            <ItemCard item={reply} showParent={nested && shown[index - 1]?.id !== reply.parentId} onReply={onReply ?? open} />
          </Stack>
        );
      })}
    </Stack>
  );
}

/** Loads and shows the comments below an item. */
export function Conversation({ courseId, itemId, onReply }) {
  const conversation = useFeedback("conversation", [courseId, itemId]).data;
  return conversation ? <Replies key={itemId} itemId={itemId} replies={conversation.replies} onReply={onReply} /> : null;
}
