import { effectiveDueAt, isLate } from "@els/core/feedback/deadlines";
import { useState } from "react";
import { Button } from "@/components/Button";
import { DateTimeField } from "@/components/DateTimeField";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { aWeekAfter } from "@/entities/postForm";
import { useMoment } from "@/scenes/feedback/parts/useMoment";
import { useSheetAction } from "@/scenes/feedback/parts/useSheetAction";

/** The end of the extension granted to one student, or with a null id to all. */
export const extensionOf = (assignment, studentId) => assignment.extensions.find((extension) => extension.studentId === studentId)?.dueAt;

/** `student` is `{ userId, name }`, with a null id for everyone. */
export function ExtensionSheet({ assignment, student: { userId: studentId, name }, onClose }) {
  const { t } = useWording();
  const moment = useMoment();
  const { feedback, clock } = useServices();
  const granted = extensionOf(assignment, studentId);
  const without = studentId ? effectiveDueAt(assignment, null) : assignment.dueAt;
  const [until, setUntil] = useState(() => (granted ? Date.parse(granted) : aWeekAfter(Math.max(Date.parse(without), clock.now()))));
  const error = isLate(until, without) ? undefined : t("teaching.extension.tooEarly", { when: moment(without) });

  const saving = useSheetAction(onClose, async (dueAt) => {
    await feedback.setExtension(assignment.courseId, assignment.id, { studentId, dueAt });
    return dueAt ? t("teaching.extension.granted", { when: moment(dueAt) }) : t("teaching.extension.takenBack");
  });

  return (
    <Sheet title={studentId ? t("teaching.extension.forName", { name }) : t("teaching.extension.forAll")} onClose={onClose}>
      <Text>{t(studentId ? "teaching.extension.aboutOne" : "teaching.extension.aboutAll", { when: moment(without) })}</Text>
      <DateTimeField label={t("teaching.extension.newDeadline")} error={error} value={until} onChange={setUntil} />
      {saving.failure && <Notice tone="error" text={saving.failure} />}
      <Button
        label={t("teaching.extension.grant")}
        busy={saving.busy}
        disabled={Boolean(error)}
        onPress={() => saving.run(new Date(until).toISOString())}
      />
      {granted && <Button kind="outlined" tone="error" label={t("teaching.extension.takeBack")} onPress={() => saving.run(null)} />}
      <Button kind="outlined" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
