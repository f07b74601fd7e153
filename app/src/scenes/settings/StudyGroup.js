import { useNavigation } from "@react-navigation/native";
import { LinkRow, RowGroup } from "@/components/Rows";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { hasConsent } from "@/entities/settings";
import { useUser } from "@/hooks/useFeedback";
import { useSettings } from "@/hooks/useStore";
import { useSyncStatus } from "@/hooks/useSyncStatus";

export function StudyGroup() {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { environment } = useServices();
  const settings = useSettings();
  const user = useUser();
  const { words } = useSyncStatus();
  const consent = hasConsent(settings) ? t("consent.given", { date: format.date(settings.consentAt) }) : t("settings.notTakingPart");

  return (
    <RowGroup title={t("settings.study")}>
      <LinkRow
        icon="account-outline"
        title={t("account.title")}
        description={user?.name ?? t("account.signedOut")}
        onPress={() => navigation.navigate("Account")}
      />
      {environment.canRecord && (
        <LinkRow icon="shield-check-outline" title={t("consent.title")} description={consent} onPress={() => navigation.navigate("Consent")} />
      )}
      {environment.canRecord && (
        <LinkRow icon="cloud-sync-outline" title={t("study.title")} description={words} onPress={() => navigation.navigate("Study")} />
      )}
      {user && (
        <LinkRow
          icon="cloud-remove-outline"
          title={t("study.deletion.title")}
          description={t("study.deletion.hint")}
          onPress={() => navigation.navigate("DeleteServerData")}
        />
      )}
    </RowGroup>
  );
}
