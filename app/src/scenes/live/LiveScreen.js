import { Button } from "@/components/Button";
import { ConsentNeeded } from "@/components/ConsentNeeded";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { RingPicture } from "@/components/RingPicture";
import { Screen } from "@/components/Screen";
import { SimulatorAction } from "@/components/Simulator";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { hasConsent } from "@/entities/settings";
import { useSettings, useStore } from "@/hooks/useStore";
import { EndedNotice, StatusNotice } from "./LiveNotices";
import { LiveReadings } from "./LiveReadings";

export function LiveScreen({ navigation }) {
  const { t } = useWording();
  const { status, session, ended, learningRange, backgroundFailed } = useStore(useServices().recorder);
  const consented = hasConsent(useSettings());

  const logMood = <Button kind="outlined" icon="emoticon-outline" label={t("mood.log")} onPress={() => navigation.navigate("MoodEntry")} />;
  const toDevices = { label: t("live.toDevices"), onPress: () => navigation.navigate("Devices") };

  return (
    <Screen title={t("common.tabs.Live")} actions={<SimulatorAction />}>
      <EndedNotice ended={ended} />
      {!consented ? (
        <ConsentNeeded />
      ) : status === "no-ring" && !session ? (
        <>
          <EmptyState picture={<RingPicture />} title={t("live.noRing")} text={t("live.noRingText")} action={toDevices} />
          {logMood}
        </>
      ) : (
        <>
          <StatusNotice status={status} />
          {session && backgroundFailed && <Notice tone="warning" text={t("live.backgroundFailed")} />}
          <LiveReadings status={status} session={session}>
            {logMood}
          </LiveReadings>
          {learningRange && <Notice tone="neutral" icon="school-outline" title={t("live.learning")} text={t("live.learningText")} />}
          <Text variant="caption">{t("charts.disclaimer")}</Text>
        </>
      )}
    </Screen>
  );
}
