import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { hasConsent } from "@/entities/settings";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/useStore";
import { ConsentText } from "./ConsentText";

export function ConsentScreen({ navigation }) {
  const { t, format } = useWording();
  const { confirm } = usePrompts();
  const { settings } = useServices();
  const current = useSettings();
  const given = hasConsent(current);

  const [agree] = useAction(async () => {
    await settings.giveConsent();
    navigation.goBack();
  });
  const [withdraw] = useAction(async () => {
    const question = { title: t("consent.withdrawTitle"), body: t("consent.withdrawBody"), confirmLabel: t("consent.withdraw"), destructive: true };
    if (await confirm(question)) await settings.withdrawConsent();
  });

  const footer = given ? (
    <Button kind="outlined" tone="error" label={t("consent.withdraw")} onPress={withdraw} />
  ) : (
    <Button label={t("consent.agree")} onPress={agree} />
  );
  return (
    <Screen title={t("consent.title")} footer={footer}>
      {given && <Notice tone="success" text={t("consent.given", { date: format.date(current.consentAt) })} />}
      <ConsentText />
    </Screen>
  );
}
