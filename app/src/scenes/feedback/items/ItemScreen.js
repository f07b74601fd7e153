import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { IconButton } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { Loaded } from "@/components/Loaded";
import { OfflineNotice } from "@/components/OfflineNotice";
import { LinkRow, RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { Fill, Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback, useWatching } from "@/hooks/useFeedback";
import { CourseGate } from "@/scenes/feedback/courses/CourseGate";
import { NotLoaded } from "@/scenes/feedback/courses/NotLoaded";
import { CommentComposer } from "./CommentComposer";
import { Replies } from "./Conversation";
import { FullItem } from "./FullItem";
import { headlineOf, KIND_ICONS } from "./itemWords";
import { OtherVersions, OwnWork } from "./OwnWork";
import { useShowSent } from "./useShowSent";

function ParentLink({ parent }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const open = () => navigation.push("Item", { courseId: parent.courseId, itemId: parent.id });
  return (
    <RowGroup>
      <LinkRow icon={KIND_ICONS[parent.kind]} title={t(`feedback.item.parent.${parent.kind}`)} description={headlineOf(parent, t)} onPress={open} />
    </RowGroup>
  );
}

function ReplyingTo({ item, onCancel }) {
  const { t } = useWording();
  return (
    <Row gap={6} style={{ marginTop: -8 }}>
      <Icon name="reply-outline" size={18} color="onSurfaceVariant" />
      <Fill>
        <Text variant="secondary" numberOfLines={1}>
          {headlineOf(item, t)}
        </Text>
      </Fill>
      <IconButton icon="close" color="onSurfaceVariant" label={t("feedback.composer.stopReplying")} onPress={onCancel} />
    </Row>
  );
}

function ItemView({ course, conversation: { item, ancestors, replies, versions } }) {
  const { t } = useWording();
  const [scrollRef, onSent] = useShowSent(replies);
  // Held as it was: if it is deleted meanwhile, a half-written private reply must not move to a wider audience.
  const [target, setTarget] = useState(null);
  const takesComments = Boolean(item.title);

  const footer = course.member && (target || !item.deleted) && (
    <>
      {target ? <ReplyingTo item={target} onCancel={() => setTarget(null)} /> : null}
      <CommentComposer courseId={course.id} parent={target ?? item} autoFocus={Boolean(target)} onSent={onSent} />
    </>
  );

  return (
    <Screen title={t(`feedback.kinds.${item.kind}`)} footer={footer} scrollRef={scrollRef}>
      <OfflineNotice />
      {ancestors.length ? <ParentLink parent={ancestors[0]} /> : null}
      <FullItem item={item} />
      {item.kind === "assignment" && course.role === "student" ? <OwnWork assignment={item} versions={versions} onReply={setTarget} /> : null}
      {item.kind === "submission" ? <OtherVersions versions={versions} shown={item} /> : null}
      <Stack gap={8}>
        <Text variant="section">{t(takesComments ? "feedback.item.comments" : "feedback.item.conversation")}</Text>
        {replies.length ? null : <Text color="onSurfaceVariant">{t(takesComments ? "feedback.item.noComments" : "feedback.item.noReplies")}</Text>}
        <Replies itemId={item.id} replies={replies} onReply={setTarget} />
      </Stack>
    </Screen>
  );
}

function Missing({ courseId }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const complete = useFeedback("thread", [courseId, { limit: 1 }]).data?.complete;
  const action = { label: t("feedback.item.toCourse"), onPress: () => navigation.popTo("CourseThread", { courseId }) };
  return complete ? (
    <EmptyState icon="comment-off-outline" title={t("feedback.item.gone")} text={t("feedback.item.goneText")} action={action} />
  ) : (
    <NotLoaded />
  );
}

export function ItemScreen({ route }) {
  const { t } = useWording();
  const { courseId, itemId } = route.params;
  const query = useFeedback("conversation", [courseId, itemId]);
  useWatching(courseId);

  return (
    <CourseGate courseId={courseId}>
      {(course) =>
        query.data ? (
          <ItemView key={itemId} course={course} conversation={query.data} />
        ) : (
          <Screen title={t("feedback.item.post")}>
            <Loaded query={query}>{() => <Missing courseId={courseId} />}</Loaded>
          </Screen>
        )
      }
    </CourseGate>
  );
}
