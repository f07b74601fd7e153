import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { courseScreen } from "@/scenes/feedback/courses/CourseGate";
import { CommentComposer } from "@/scenes/feedback/items/CommentComposer";
import { Conversation } from "@/scenes/feedback/items/Conversation";
import { ItemCard } from "@/scenes/feedback/items/ItemCard";
import { useShowSent } from "@/scenes/feedback/items/useShowSent";
import { sourceOf } from "@/scenes/feedback/parts/placeName";
import { GUTTER } from "@/theme/sizes";
import { isReadable, Unreadable } from "./Unreadable";
import { useText } from "./useText";

function Discussion({ comment, words, onReply }) {
  const { courseId, id, passage, replyCount } = comment;
  return (
    <Stack gap={8}>
      <ItemCard item={comment} showQuote={passage.state !== "current" || passage.text !== words} onReply={onReply} />
      {replyCount > 0 && (
        <Stack style={{ marginLeft: GUTTER }}>
          <Conversation courseId={courseId} itemId={id} onReply={onReply} />
        </Stack>
      )}
    </Stack>
  );
}

function PassageView({ item, text, passageId, comments, canWrite, onReply }) {
  const wording = useWording();
  const { t } = wording;
  const colors = useColors();
  const [scrollRef, onSent] = useShowSent(comments);
  // Held as it was on opening: an edit that arrives meanwhile must not change the words that a comment is being written on.
  const [index] = useState(text.passages.findIndex(({ id }) => id === passageId));
  const [passage] = useState(text.passages[index]);
  // A draft on a removed passage can still be sent. The server keeps no quote for it.
  const quoted = passage ?? (text.outdated ? null : { id: passageId, text: "…" });
  const composer = canWrite && quoted ? <CommentComposer courseId={item.courseId} parent={item} passage={quoted} onSent={onSent} /> : null;

  return (
    <Screen title={t("reader.passage.title")} footer={composer} scrollRef={scrollRef}>
      <OfflineNotice />
      {passage ? (
        <Card gap={4} style={{ backgroundColor: colors.elevation.level4 }}>
          <Text variant="label" color="primary">
            {sourceOf(wording, passage, index)}
          </Text>
          <Text selectable variant="reading">
            {passage.text}
          </Text>
        </Card>
      ) : (
        <Notice tone="warning" text={t("reader.passageGone")} />
      )}
      {comments.map((comment) => (
        <Discussion key={comment.id} comment={comment} words={passage?.text} onReply={onReply} />
      ))}
      {comments.length === 0 && composer ? (
        <Text variant="secondary" center>
          {t("reader.passage.noComments")}
        </Text>
      ) : null}
    </Screen>
  );
}

function LoadingPassage({ courseId, itemId, passageId, course }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const queries = useText(courseId, itemId);
  const { item, text, comments } = queries;

  if (!isReadable(queries)) return <Unreadable title={t("reader.passage.title")} queries={queries} />;
  return (
    <PassageView
      item={item.data}
      text={text.data}
      passageId={passageId}
      comments={comments.data.filter(({ passage }) => passage.id === passageId)}
      canWrite={course.member}
      onReply={({ id }) => navigation.push("Item", { courseId, itemId: id })}
    />
  );
}

/** One passage with its comments. Params: `{ courseId, itemId, passageId }`. It isn't told how the user came here. */
export const PassageScreen = courseScreen(LoadingPassage);
