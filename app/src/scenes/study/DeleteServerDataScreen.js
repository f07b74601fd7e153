import { useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { OptionTiles } from "@/components/Options";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useSignIn } from "@/hooks/useSignIn";
import { useStore } from "@/hooks/useStore";
import { countWords } from "@/i18n/countWords";

const CHOICES = ["study", "all"];

function lossesOf(t, choice, { sessions, moodEntries, submissions, comments, courses }) {
  const itemWords = (counts) => countWords(t, "study.deletion", counts);
  const feedbackLosses = [
    t(submissions ? "study.deletion.submissionLoss" : "study.deletion.feedbackLoss", { items: itemWords({ submissions, comments }) }),
    ...courses.map(({ title, assignments, transcripts }) =>
      t("study.deletion.courseLoss", { title, items: itemWords({ assignments, transcripts }) }),
    ),
  ];
  const studyLoss = t("study.deletion.studyLoss", { records: countWords(t, "study", { sessions, moodEntries }) });
  return [studyLoss, ...(choice === "all" ? feedbackLosses : []), t("study.deletion.final")].join("\n\n");
}

export function DeleteServerDataScreen() {
  const { t } = useWording();
  const { confirm } = usePrompts();
  const { sync, account } = useServices();
  const { user } = useStore(account);
  const signIn = useSignIn();
  const [choice, setChoice] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const [remove, busy] = useAction(async () => {
    setOutcome(choice ? null : { tone: "warning", text: t("study.deletion.choose") });
    if (!choice) return;
    const body = lossesOf(t, choice, await sync.countServerData());
    const question = { title: t(`study.deletion.confirmTitle.${choice}`), body, confirmLabel: t("study.deletion.confirm"), destructive: true };
    if (!(await confirm(question))) return;
    try {
      await sync.deleteServerData(choice);
      setOutcome({ tone: "success", text: t(`study.deletion.done.${choice}`) });
      setChoice(null);
    } catch {
      setOutcome({ tone: "error", text: t("study.deletion.unsure") });
    }
  }, "errors");

  if (!user) {
    return (
      <Screen title={t("study.deletion.title")}>
        <EmptyState icon="account-outline" title={t("study.deletion.signInTitle")} text={t("study.deletion.signInText")} action={signIn} />
      </Screen>
    );
  }

  const options = CHOICES.map((value) => ({ value, ...t(`study.deletion.${value}`) }));
  const footer = (
    <>
      {outcome && <Notice {...outcome} />}
      <Button tone="error" label={t("study.deletion.next")} busy={busy} onPress={remove} />
    </>
  );
  return (
    <Screen title={t("study.deletion.title")} footer={footer}>
      <Text variant="section">{t("study.deletion.question")}</Text>
      <OptionTiles label={t("study.deletion.question")} options={options} value={choice} onChange={setChoice} />
      <Text variant="secondary">{t("study.deletion.stays")}</Text>
    </Screen>
  );
}
