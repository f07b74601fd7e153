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
import { useSettings, useStore } from "@/hooks/useStore";
import { deletionWarning } from "./deletionWarning";

const CHOICES = ["study", "all"];

export function DeleteServerDataScreen() {
  const { t } = useWording();
  const { confirm } = usePrompts();
  const { sync, account } = useServices();
  const { user } = useStore(account);
  const { syncEnabled } = useSettings();
  const signIn = useSignIn();
  const [choice, setChoice] = useState(null);
  const [outcome, setOutcome] = useState(null);

  function choose(value) {
    setChoice(value);
    setOutcome(null);
  }

  const [remove, busy] = useAction(async () => {
    setOutcome(choice ? null : { tone: "warning", text: t("study.deletion.choose") });
    if (!choice) return;
    const body = deletionWarning(t, { choice, syncEnabled }, await sync.countServerData());
    const question = { title: t(`study.deletion.confirmTitle.${choice}`), body, confirmLabel: t("study.deletion.confirm"), destructive: true };
    if (!(await confirm(question))) return;
    try {
      await sync.deleteServerData(choice);
      setOutcome({ tone: "success", text: t(`study.deletion.done.${choice}`) });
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

  if (outcome?.tone === "success") {
    return (
      <Screen title={t("study.deletion.title")}>
        <Notice {...outcome} />
        <Text variant="secondary">{t("study.deletion.stays")}</Text>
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
      <OptionTiles label={t("study.deletion.question")} options={options} value={choice} onChange={choose} />
      <Text variant="secondary">{t("study.deletion.stays")}</Text>
    </Screen>
  );
}
