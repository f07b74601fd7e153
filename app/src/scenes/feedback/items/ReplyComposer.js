import { IconButton } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Fill, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { CommentComposer } from "./CommentComposer";
import { headlineOf } from "./itemWords";

/** A composer that names the post that it answers, for screens that show several. */
export function ReplyComposer({ parent, onSent, onClose }) {
  const { t } = useWording();
  return (
    <>
      <Row gap={6} style={{ marginVertical: -8 }}>
        <Icon name="reply-outline" size={18} color="onSurfaceVariant" />
        <Fill>
          <Text variant="secondary" numberOfLines={1}>
            {headlineOf(parent, t)}
          </Text>
        </Fill>
        <IconButton icon="close" color="onSurfaceVariant" label={t("feedback.composer.stopReplying")} onPress={onClose} />
      </Row>
      <CommentComposer autoFocus courseId={parent.courseId} parent={parent} onSent={onSent} />
    </>
  );
}
