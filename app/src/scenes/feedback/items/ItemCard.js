import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors, useWording } from "@/context/AppearanceContext";
import { TARGET } from "@/theme/sizes";
import { Byline } from "./Byline";
import { useCommentEditor } from "./CommentEditor";
import { Refusal } from "./Delivery";
import { Highlighted } from "./Highlighted";
import { ItemMenu } from "./ItemMenu";
import { ItemTags } from "./ItemTags";
import { headlineOf } from "./itemWords";
import { Quote } from "./Quote";
import { Reactions } from "./Reactions";
import { useCourseRole } from "./useCourseRole";

const PREVIEW_LINES = { comment: 6, assignment: 3, transcript: 3, submission: 2 };

function Content({ item, preview, showParent, terms, lead }) {
  const { t } = useWording();
  if (item.deleted) return <Text color="onSurfaceVariant">{headlineOf(item, t)}</Text>;
  const text = item.body || item.preview;
  // Text that may never be delivered can always be read whole, and copied.
  const whole = !preview || item.delivery === "failed";
  // A whole text can fill many screens, and must not push its deadline or date out of sight.
  const tagsFirst = !preview && Boolean(item.title);

  return (
    <>
      <Byline item={item} style={{ paddingRight: TARGET - 12 }} />
      {showParent && item.parentId ? (
        <Row gap={4}>
          <Icon name="arrow-right-bottom" size={16} color="onSurfaceVariant" />
          <Text variant="secondary" numberOfLines={1}>
            {t("feedback.item.on", { parent: item.parent ? headlineOf(item.parent, t) : t("feedback.item.unavailable") })}
          </Text>
        </Row>
      ) : null}
      {item.title ? <Highlighted variant="cardTitle" selectable={whole} text={item.title} terms={terms} /> : null}
      {tagsFirst ? <ItemTags item={item} /> : null}
      {lead ? <View style={styles.lead}>{lead}</View> : null}
      {text ? <Highlighted selectable={whole} numberOfLines={whole ? undefined : PREVIEW_LINES[item.kind]} text={text} terms={terms} /> : null}
      {tagsFirst ? null : <ItemTags item={item} besideReceipt={Boolean(lead)} />}
    </>
  );
}

/**
 * Any ITEM, with its menu, "me too" and delivery. A `preview` is cut to a few lines, and opens the item when tapped.
 * `showParent` and `showQuote` say what it refers to, `terms` are marked, and `onReply(item)` adds a button.
 * `lead` goes above the text, `children` below it, and `foot` beside the reply button.
 */
export const ItemCard = memo(function ItemCard({ item, preview, showParent = preview, showQuote = true, terms, onReply, lead, foot, children }) {
  const navigation = useNavigation();
  const colors = useColors();
  const role = useCourseRole(item.courseId);
  const [editComment, editor] = useCommentEditor();
  const { courseId, id: itemId, kind, parentId } = item;

  const open = () => navigation.push("Item", { courseId, itemId });
  const edit = () => (kind === "comment" ? editComment(item) : navigation.push("Compose", { courseId, kind, itemId, ...(parentId && { parentId }) }));
  const reply = role && (onReply ? () => onReply(item) : preview && open);
  const read = preview && kind === "transcript" && item.passageCount > 0 && (() => navigation.push("Reader", { courseId, itemId }));
  const Body = preview ? Touchable : View;
  const quoted = showQuote && item.passage;
  const failed = item.delivery === "failed";

  return (
    <Card testID="item" gap={0} style={[styles.card, item.deleted && { borderStyle: "dashed" }, item.title && { borderColor: colors.primary }]}>
      <Body {...(preview && { onPress: open })} style={[styles.body, item.deleted && { paddingBottom: 12 }]}>
        <Content item={item} preview={preview} showParent={showParent} terms={terms} lead={lead} />
      </Body>
      <ItemMenu item={item} role={role} onEdit={edit} style={styles.menu} />
      {quoted || failed || children ? (
        <Stack gap={8} style={styles.more}>
          {quoted ? <Quote courseId={courseId} itemId={parentId} passage={item.passage} /> : null}
          {children}
          {failed ? <Refusal item={item} onEdit={edit} /> : null}
        </Stack>
      ) : null}
      {item.deleted ? null : (
        <Reactions item={item} role={role} onReply={!failed && reply} onRead={read} counted={!onReply}>
          {foot}
        </Reactions>
      )}
      {editor}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { gap: 6, padding: 12, paddingBottom: 2 },
  lead: { marginVertical: 4 },
  more: { paddingHorizontal: 12, paddingVertical: 6 },
  menu: { position: "absolute", top: 6, right: 2 },
});
