import { PAGE_SIZE } from "@els/core/feedback/limits";
import { useState } from "react";
import { View } from "react-native";
import { ColumnList } from "@/components/ColumnList";
import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Screen } from "@/components/Screen";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { UndoBar } from "@/components/UndoBar";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useFeedback } from "@/hooks/useFeedback";
import { courseScreen } from "@/scenes/feedback/courses/CourseGate";
import { OnceComplete } from "@/scenes/feedback/courses/NotLoaded";
import { ItemCard } from "@/scenes/feedback/items/ItemCard";
import { FootButton } from "@/scenes/feedback/items/Reactions";
import { ReplyComposer } from "@/scenes/feedback/items/ReplyComposer";

function Question({ question, onAnswer, onMarked }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const [mark, busy] = useAction(async () => {
    await feedback.setAnswered(question.courseId, question.id, true);
    onMarked(question);
  }, "errors");

  const foot = (
    <>
      <FootButton icon="check" label={t("teaching.questions.markAnswered")} busy={busy} onPress={mark} />
      {question.replyCount > 0 && <Tag icon="comment-outline" label={t("feedback.item.replies", { count: question.replyCount })} />}
    </>
  );

  return (
    <View style={{ marginBottom: 8 }}>
      <ItemCard preview item={question} onReply={onAnswer} foot={foot} />
    </View>
  );
}

function OpenQuestions({ courseId }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const questions = useFeedback("openQuestions", [courseId, { limit }], { keepPrevious: true });
  const [answering, setAnswering] = useState(null);
  const [marked, setMarked] = useState(null);
  const [reopen] = useAction(() => feedback.setAnswered(courseId, marked.id, false).then(() => setMarked(null)), "errors");
  const count = questions.data?.total;

  const header = (
    <>
      <OfflineNotice />
      {count > 0 && <Text color="onSurfaceVariant">{t("teaching.questions.count", { count })}</Text>}
    </>
  );
  const none = () => (
    <OnceComplete courseId={courseId}>
      <EmptyState icon="check-circle-outline" title={t("teaching.questions.none")} text={t("teaching.questions.noneText")} />
    </OnceComplete>
  );
  const stopAnswering = () => setAnswering(null);
  const footer = answering ? (
    <ReplyComposer parent={answering} onSent={stopAnswering} onClose={stopAnswering} />
  ) : (
    marked && <UndoBar text={t("teaching.questions.marked")} onUndo={reopen} />
  );

  return (
    <Screen title={t("courses.questions")} scroll={false} footer={footer}>
      <ColumnList
        header={header}
        data={questions.data?.items}
        onEndReached={() => !questions.isPlaceholderData && count > limit && setLimit(limit + PAGE_SIZE)}
        keyExtractor={(question) => question.id}
        renderItem={({ item }) => <Question question={item} onAnswer={setAnswering} onMarked={setMarked} />}
        empty={<Loaded query={questions}>{none}</Loaded>}
      />
    </Screen>
  );
}

export const OpenQuestionsScreen = courseScreen(OpenQuestions);
