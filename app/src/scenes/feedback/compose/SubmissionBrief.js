import { isLate } from "@els/core/feedback/deadlines";
import { useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback } from "@/hooks/useFeedback";
import { Fact } from "@/scenes/feedback/parts/Fact";
import { useMoment } from "@/scenes/feedback/parts/useMoment";

/** The task, who will see the answer, and what the deadline means for it. `edited` is the submission that is being changed, if any. */
export function SubmissionBrief({ place: { courseId, parentId }, edited, now }) {
  const { t } = useWording();
  const moment = useMoment();
  const [showsTask, setShowsTask] = useState(false);
  const { item: assignment, versions = [] } = useFeedback("conversation", [courseId, parentId]).data ?? {};
  const dueAt = assignment?.effectiveDueAt;
  const warning = edited ? "editIsLate" : versions.length ? "versionIsLate" : "isLate";

  return (
    <>
      <Card>
        {assignment?.title ? <Text variant="cardTitle">{assignment.title}</Text> : null}
        {dueAt ? <Fact icon="clock-outline" text={t("compose.brief.due", { when: moment(dueAt) })} /> : null}
        <Fact icon="lock-outline" text={t("compose.brief.audience")} />
        {!edited && versions.length > 0 && <Fact icon="layers-outline" text={t("compose.brief.newVersion", { version: versions.length + 1 })} />}
        {showsTask && <Text selectable>{assignment?.body}</Text>}
        {assignment?.body ? (
          <Button
            compact
            kind="text"
            icon={showsTask ? "chevron-up" : "chevron-down"}
            style={{ marginLeft: -12, marginVertical: -8 }}
            aria-expanded={showsTask}
            label={t(showsTask ? "compose.brief.hideTask" : "compose.brief.showTask")}
            onPress={() => setShowsTask(!showsTask)}
          />
        ) : null}
      </Card>
      {isLate(now, dueAt) && <Notice tone="warning" text={t(`compose.brief.${warning}`)} />}
    </>
  );
}
