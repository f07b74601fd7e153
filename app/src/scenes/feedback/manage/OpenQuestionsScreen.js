import { useState } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/components/Button";
import { ColumnList } from "@/components/ColumnList";
import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Screen } from "@/components/Screen";
import { Fill, Row } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { UndoBar } from "@/components/UndoBar";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useFeedback, useWatching } from "@/hooks/useFeedback";
import { CourseGate } from "@/scenes/feedback/courses/CourseGate";
import { NotLoaded } from "@/scenes/feedback/courses/NotLoaded";
import { CommentComposer } from "@/scenes/feedback/items/CommentComposer";
import { ItemCard } from "@/scenes/feedback/items/ItemCard";
import { headlineOf } from "@/scenes/feedback/items/itemWords";

function Question({ question, onAnswer, onMarked }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const [mark, busy] = useAction(async () => {
    await feedback.setAnswered(question.courseId, question.id, true);
    onMarked(question);
  }, "errors");

  return (
    <View style={{ marginBottom: 8 }}>
      <ItemCard preview item={question} onReply={onAnswer}>
        <Row wrap>
          <Button compact kind="outlined" icon="check" label={t("teaching.questions.markAnswered")} busy={busy} onPress={mark} />
          {question.replyCount > 0 && <Tag icon="comment-outline" label={t("feedback.item.replies", { count: question.replyCount })} />}
        </Row>
      </ItemCard>
    </View>
  );
}

function Answer({ question, onClose }) {
  const { t } = useWording();
  return (
    <>
      <Row style={{ marginVertical: -8 }}>
        <Fill>
          <Text variant="label" numberOfLines={2}>
            {headlineOf(question, t)}
          </Text>
        </Fill>
        <IconButton icon="close" label={t("teaching.questions.stopAnswering")} onPress={onClose} />
      </Row>
      <CommentComposer autoFocus courseId={question.courseId} parent={question} onSent={onClose} />
    </>
  );
}

function OpenQuestions({ courseId }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const questions = useFeedback("openQuestions", [courseId]);
  const complete = useFeedback("thread", [courseId, { limit: 1 }]).data?.complete;
  const [answering, setAnswering] = useState(null);
  const [marked, setMarked] = useState(null);
  const [reopen] = useAction(() => feedback.setAnswered(courseId, marked.id, false).then(() => setMarked(null)), "errors");
  const count = questions.data?.length;

  const header = (
    <>
      <OfflineNotice />
      {count > 0 && <Text color="onSurfaceVariant">{t("teaching.questions.count", { count })}</Text>}
    </>
  );
  const none = () =>
    !complete ? (
      <NotLoaded />
    ) : (
      <EmptyState icon="check-circle-outline" title={t("teaching.questions.none")} text={t("teaching.questions.noneText")} />
    );
  const footer = answering ? (
    <Answer question={answering} onClose={() => setAnswering(null)} />
  ) : (
    marked && <UndoBar text={t("teaching.questions.marked")} onUndo={reopen} />
  );

  return (
    <Screen title={t("teaching.questions.title")} scroll={false} footer={footer}>
      <ColumnList
        header={header}
        data={questions.data}
        keyExtractor={(question) => question.id}
        renderItem={({ item }) => <Question question={item} onAnswer={setAnswering} onMarked={setMarked} />}
        empty={<Loaded query={questions}>{none}</Loaded>}
      />
    </Screen>
  );
}

export function OpenQuestionsScreen({ route }) {
  useWatching(route.params.courseId);
  return <CourseGate courseId={route.params.courseId}>{() => <OpenQuestions {...route.params} />}</CourseGate>;
}
