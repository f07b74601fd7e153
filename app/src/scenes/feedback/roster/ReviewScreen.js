import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Platform } from "react-native";
import { IconButton } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { HeaderAction } from "@/components/Header";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { OfflineNotice } from "@/components/OfflineNotice";
import { OptionChips } from "@/components/Options";
import { Screen } from "@/components/Screen";
import { Fill, Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback } from "@/hooks/useFeedback";
import { courseScreen } from "@/scenes/feedback/courses/CourseGate";
import { CommentComposer } from "@/scenes/feedback/items/CommentComposer";
import { Replies } from "@/scenes/feedback/items/Conversation";
import { FullItem } from "@/scenes/feedback/items/FullItem";
import { useShowSent } from "@/scenes/feedback/items/useShowSent";
import { ExtensionSheet } from "./ExtensionSheet";
import { StateTags } from "./RosterRow";

function Student({ row, assignment }) {
  const { t } = useWording();
  const [extending, setExtending] = useState(false);
  return (
    <Stack gap={6}>
      <Row>
        <Fill>
          <Text variant="section">{row.name}</Text>
          <Text variant="secondary">{[row.username, assignment?.title].filter(Boolean).join(" · ")}</Text>
        </Fill>
        {assignment?.dueAt && (
          <IconButton icon="clock-plus-outline" label={t("teaching.extension.forName", { name: row.name })} onPress={() => setExtending(true)} />
        )}
      </Row>
      <StateTags row={row} />
      {extending && <ExtensionSheet assignment={assignment} student={row} onClose={() => setExtending(false)} />}
    </Stack>
  );
}

function Version({ conversation: { item, versions, replies }, onChoose }) {
  const { t } = useWording();
  const options = versions.map(({ id, version }) => ({ value: id, label: t("feedback.tags.version", { version }) }));
  return (
    <>
      {versions.length > 1 && <OptionChips label={t("teaching.review.versions")} options={options} value={item.id} onChange={onChoose} />}
      {versions[versions.length - 1]?.position > item.position && <Notice text={t("teaching.review.newer")} />}
      <FullItem key={item.id} item={item} />
      <Replies key={`below ${item.id}`} itemId={item.id} replies={replies} />
    </>
  );
}

function Review({ courseId, itemId, roster, row, frame, repliedTo, isLast, onReplied }) {
  const { t } = useWording();
  const navigation = useNavigation();
  // A version that arrives while the teacher writes must not take the place of the one that they are answering.
  const [shownId, setShownId] = useState(null);
  const conversation = useFeedback("conversation", [courseId, shownId], { enabled: Boolean(shownId) });
  const assignment = useFeedback("item", [courseId, itemId]).data;
  const submission = conversation.data?.item;
  const withdrawn = conversation.data === null || submission?.deleted;
  const newestId = row?.submissionId ?? null;
  if ((!shownId || withdrawn) && shownId !== newestId) setShownId(newestId);

  const version = (found) => (found ? <Version conversation={found} onChoose={setShownId} /> : <Notice text={t("teaching.review.notHere")} />);
  const nothing = () => <EmptyState icon="tray-remove" title={t("teaching.review.nothing")} text={t("teaching.review.nothingText")} />;
  // With a hardware keyboard the next reply can be typed at once. A phone's would cover the text that is to be read.
  const autoFocus = Platform.OS === "web" && Boolean(repliedTo);
  const [scrollRef, showSent] = useShowSent(conversation.data?.replies ?? []);
  function onSent(id) {
    showSent(id);
    onReplied();
  }
  const footer = submission && <CommentComposer courseId={courseId} parent={submission} autoFocus={autoFocus} onSent={onSent} />;
  const finished = repliedTo && repliedTo.userId === row?.userId;

  return (
    <Screen {...frame} footer={footer} scrollRef={scrollRef}>
      <OfflineNotice />
      {repliedTo && !finished && <Notice tone="success" text={t("teaching.review.replied", { name: repliedTo.name })} />}
      {row && <Student row={row} assignment={assignment} />}
      {shownId ? <Loaded query={conversation}>{version}</Loaded> : <Loaded query={roster}>{nothing}</Loaded>}
      {finished && (
        <Notice tone="success" text={t("teaching.review.finished")} action={{ label: t("teaching.review.toList"), onPress: navigation.goBack }} />
      )}
      {submission && !isLast && <Text variant="secondary">{t("teaching.review.goesOn")}</Text>}
    </Screen>
  );
}

/** Steps through the students whose ids are in `queue`, from `studentId` on. */
function Queue({ courseId, itemId, studentId, queue }) {
  const { t } = useWording();
  const roster = useFeedback("roster", [courseId, itemId]);
  const [{ index, repliedTo }, setPlace] = useState({ index: queue.indexOf(studentId) });
  const row = roster.data?.rows.find(({ userId }) => userId === queue[index]);
  const isLast = index === queue.length - 1;

  const frame = {
    title: t("teaching.review.place", { number: index + 1, total: queue.length }),
    actions: (
      <>
        <HeaderAction
          iconOnly
          icon="chevron-up"
          label={t("teaching.review.previous")}
          disabled={index === 0}
          onPress={() => setPlace({ index: index - 1 })}
        />
        <HeaderAction
          iconOnly
          icon="chevron-down"
          label={t("teaching.review.next")}
          disabled={isLast}
          onPress={() => setPlace({ index: index + 1 })}
        />
      </>
    ),
  };
  const onReplied = () => setPlace({ index: isLast ? index : index + 1, repliedTo: row });

  return <Review key={index} {...{ courseId, itemId, roster, row, frame, repliedTo, isLast, onReplied }} />;
}

export const ReviewScreen = courseScreen(Queue);
