import { MAX_TITLE_CHARS } from "@els/core/feedback/limits";
import { courseEdit } from "@els/core/feedback/requests";
import { useState } from "react";
import { Button } from "@/components/Button";
import { Stack } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { problemsIn } from "@/entities/postForm";
import { useAction } from "@/hooks/useAction";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useProblemText } from "@/scenes/feedback/parts/useProblemText";

export function CourseTitle({ course }) {
  const { t } = useWording();
  const { notify } = usePrompts();
  const { feedback } = useServices();
  const [typed, setTyped] = useState(null);
  const title = (typed ?? course.title).trim();
  const changed = title !== course.title.trim();
  const error = useProblemText()(problemsIn(courseEdit, { title }).title);
  useLeaveGuard(changed);

  const [rename, busy] = useAction(async () => {
    if (!changed || error) return;
    await feedback.renameCourse(course.id, title);
    setTyped((latest) => (latest === typed ? null : latest));
    notify(t("teaching.renamed"));
  }, "errors");

  return (
    <Stack gap={8}>
      <TextField
        label={t("courses.name")}
        value={typed ?? course.title}
        limit={MAX_TITLE_CHARS}
        error={error}
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={rename}
      />
      {changed && <Button label={t("teaching.rename")} busy={busy} disabled={Boolean(error)} onPress={rename} />}
    </Stack>
  );
}
