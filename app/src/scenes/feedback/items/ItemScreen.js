import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { OfflineNotice } from "@/components/OfflineNotice";
import { LinkRow, RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback } from "@/hooks/useFeedback";
import { courseScreen } from "@/scenes/feedback/courses/CourseGate";
import { OnceComplete } from "@/scenes/feedback/courses/NotLoaded";
import { CommentComposer } from "./CommentComposer";
import { Replies } from "./Conversation";
import { FullItem } from "./FullItem";
import { headlineOf, KIND_ICONS } from "./itemWords";
import { OtherVersions, OwnWork } from "./OwnWork";
import { ReplyComposer } from "./ReplyComposer";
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

function ItemView({ course, conversation: { item, ancestors, replies, versions } }) {
  const { t } = useWording();
  const [scrollRef, onSent] = useShowSent(replies);
  // Held as it was: if it is deleted meanwhile, a half-written private reply must not move to a wider audience.
  const [target, setTarget] = useState(null);
  const takesComments = Boolean(item.title);

  const composer = target ? (
    <ReplyComposer parent={target} onSent={onSent} onClose={() => setTarget(null)} />
  ) : (
    !item.deleted && <CommentComposer courseId={course.id} parent={item} onSent={onSent} />
  );

  return (
    <Screen title={t(`feedback.kinds.${item.kind}`)} footer={course.member && composer} scrollRef={scrollRef}>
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

function LoadingItem({ course, courseId, itemId }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const query = useFeedback("conversation", [courseId, itemId]);
  if (query.data) return <ItemView key={itemId} course={course} conversation={query.data} />;

  const action = { label: t("feedback.item.toCourse"), onPress: () => navigation.popTo("CourseThread", { courseId }) };
  const gone = () => (
    <OnceComplete courseId={courseId}>
      <EmptyState icon="comment-off-outline" title={t("feedback.item.gone")} text={t("feedback.item.goneText")} action={action} />
    </OnceComplete>
  );
  return (
    <Screen title={t("feedback.item.post")}>
      <Loaded query={query}>{gone}</Loaded>
    </Screen>
  );
}

export const ItemScreen = courseScreen(LoadingItem);
