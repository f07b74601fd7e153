import { useState } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/Button";
import { OptionTiles } from "@/components/Options";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useAppearanceChoices } from "@/hooks/useAppearanceChoices";
import { useBackButton } from "@/platform/useBackButton";
import { ConsentText } from "./ConsentText";
import { BluetoothPicture, WelcomePicture } from "./Pictures";
import { StepHeader } from "./StepHeader";

const STEPS = ["language", "theme", "consent", "bluetooth"];

function Explanation({ picture, title, text, children }) {
  return (
    <Stack gap={8} style={{ marginTop: 16 }}>
      {picture}
      <Text variant="section" center>
        {title}
      </Text>
      <Text color="onSurfaceVariant" center>
        {text}
      </Text>
      {children}
    </Stack>
  );
}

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
      {choices[step] && <OptionTiles {...choices[step]} />}
      {step === "language" && <Explanation picture={<WelcomePicture />} title={t("onboarding.welcomeTitle")} text={t("onboarding.welcome")} />}
      {step === "theme" && <Text variant="secondary">{t("settings.dynamicHint")}</Text>}
      {step === "consent" && <ConsentText />}
      {step === "bluetooth" && (
        <Explanation picture={<BluetoothPicture />} title={t("onboarding.bluetoothTitle")} text={t("onboarding.bluetoothWhy")}>
          {Platform.OS === "android" && (
            <Text variant="secondary" center>
              {t("onboarding.bluetoothLocation")}
            </Text>
          )}
        </Explanation>
      )}
    </Screen>
  );
}
