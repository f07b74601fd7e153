import { useNavigation } from "@react-navigation/native";
import { LinkRow, RowGroup } from "@/components/Rows";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { hasConsent } from "@/entities/settings";
import { useUser } from "@/hooks/useFeedback";
import { useSettings } from "@/hooks/useStore";

export function StudyGroup() {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { environment } = useServices();
  const settings = useSettings();
  const user = useUser();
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
    </RowGroup>
  );
}
