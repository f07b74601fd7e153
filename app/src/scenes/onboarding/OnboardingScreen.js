import { useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { OptionTiles } from "@/components/Options";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useAppearanceChoices } from "@/hooks/useAppearanceChoices";
import { useBackButton } from "@/platform/useBackButton";
import { ConsentText } from "./ConsentText";
import { StepHeader } from "./StepHeader";

const STEPS = ["language", "theme", "consent", "bluetooth"];

export function OnboardingScreen() {
  const { t, language } = useWording();
  const { settings, ring, clock, environment } = useServices();
  const choices = useAppearanceChoices();
  const [index, setIndex] = useState(0);
  const steps = environment.canRecord ? STEPS : STEPS.slice(0, 2);
  const step = steps[index];
  const back = () => setIndex(index - 1);
  useBackButton(index > 0 ? back : null);

  const finish = () => settings.update({ language, onboardedAt: clock.now() });
  const advance = () => (index + 1 < steps.length ? setIndex(index + 1) : finish());
  const [run] = useAction(async (...actions) => {
    for (const action of actions) await action();
  });

  const next = [{ label: t("common.next"), onPress: () => run(advance) }];
  const buttons = {
    language: next,
    theme: next,
    consent: [
      { label: t("consent.agree"), onPress: () => run(settings.giveConsent, advance) },
      { label: t("onboarding.skipStudy"), kind: "outlined", onPress: () => run(settings.withdrawConsent, finish) },
    ],
    bluetooth: [
      { label: t("onboarding.allowBluetooth"), onPress: () => run(ring.requestPermission, finish) },
      { label: t("onboarding.later"), kind: "text", onPress: () => run(finish) },
    ],
  };

  return (
    <Screen
      key={step}
      header={<StepHeader step={index + 1} total={steps.length} question={t(`onboarding.questions.${step}`)} onBack={back} />}
      footer={buttons[step].map((button) => (
        <Button key={button.label} {...button} />
      ))}
    >
      {step === "language" && <Text>{t("onboarding.welcome")}</Text>}
      {choices[step] && <OptionTiles {...choices[step]} />}
      {step === "theme" && <Text variant="secondary">{t("settings.dynamicHint")}</Text>}
      {step === "consent" && <ConsentText />}
      {step === "bluetooth" && <EmptyState icon="bluetooth" title={t("onboarding.bluetoothWhy")} text={t("onboarding.bluetoothLocation")} />}
    </Screen>
  );
}
