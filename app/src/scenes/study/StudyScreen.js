import { useEffect } from "react";
import { ConsentNeeded } from "@/components/ConsentNeeded";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { hasConsent } from "@/entities/settings";
import { useSignIn } from "@/hooks/useSignIn";
import { useSettings, useStore } from "@/hooks/useStore";
import { StudyCode } from "./StudyCode";
import { SyncStatus } from "./SyncStatus";
import { SyncSwitches } from "./SyncSwitches";

export function StudyScreen() {
  const { t } = useWording();
  const { sync, account } = useServices();
  const { user } = useStore(account);
  const settings = useSettings();
  const signIn = useSignIn();
  useEffect(() => void sync.refresh(), [sync]);

  return (
    <Screen title={t("study.title")}>
      {hasConsent(settings) ? (
        <>
          <SyncStatus />
          {user ? <StudyCode /> : <EmptyState icon="account-outline" title={t("study.signInTitle")} text={t("study.signInText")} action={signIn} />}
          <SyncSwitches />
        </>
      ) : (
        <ConsentNeeded />
      )}
    </Screen>
  );
}
