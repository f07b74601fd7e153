import { useNavigation } from "@react-navigation/native";
import { useWording } from "@/context/AppearanceContext";
import { EmptyState } from "./EmptyState";

export function ConsentNeeded() {
  const { t } = useWording();
  const navigation = useNavigation();
  const action = { label: t("consent.read"), onPress: () => navigation.navigate("Consent") };
  return <EmptyState icon="shield-check-outline" title={t("consent.neededTitle")} text={t("consent.neededText")} action={action} />;
}
