import { DateTimeField } from "@/components/DateTimeField";
import { DateTimeInput } from "@/components/DateTimeInput";
import { Field } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { RowGroup, SwitchRow } from "@/components/Rows";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { daySpan, timeZoneName } from "@/entities/calendar";
import { movedLecture } from "@/entities/postForm";
import { useMoment } from "@/scenes/feedback/parts/useMoment";

export function DueFields({ fields: { hasDueAt, dueAt }, change, error, now }) {
  const { t } = useWording();
  const hint = t("compose.dueHint", { zone: timeZoneName() });
  return (
    <>
      <RowGroup>
        <SwitchRow title={t("compose.giveDue")} value={hasDueAt} onChange={(on) => change({ hasDueAt: on })} />
      </RowGroup>
      {hasDueAt && <DateTimeField label={t("compose.due")} hint={hint} error={error} value={dueAt} onChange={(ms) => change({ dueAt: ms })} />}
      {hasDueAt && dueAt < now && <Notice tone="warning" text={t("compose.duePassed")} />}
    </>
  );
}

/** For the footer: on a small phone the deadline lies below the fold, and must not be posted unseen. */
export function DueLine({ fields: { hasDueAt, dueAt } }) {
  const { t } = useWording();
  const moment = useMoment();
  return (
    <Text center variant="secondary">
      {hasDueAt ? t("feedback.tags.due", { when: moment(dueAt) }) : t("teaching.noDeadline")}
    </Text>
  );
}

export function LectureFields({ fields, change, error }) {
  const { t } = useWording();
  const day = daySpan(fields.lectureDate).from;
  return (
    <>
      <DateTimeField dateOnly label={t("compose.lectureDate")} error={error} value={day} onChange={(ms) => change(movedLecture(fields, ms))} />
      <RowGroup>
        <SwitchRow
          title={t("compose.giveStart")}
          description={t("compose.startHint")}
          value={fields.hasStart}
          onChange={(on) => change({ hasStart: on })}
        />
      </RowGroup>
      {fields.hasStart && (
        <Field label={t("compose.startTime")} hint={t("compose.startTimeHint", { zone: timeZoneName() })}>
          <DateTimeInput mode="time" label={t("compose.startTime")} value={fields.startsAt} onChange={(startsAt) => change({ startsAt })} />
        </Field>
      )}
    </>
  );
}
