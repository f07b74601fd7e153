import { ActivityIndicator } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { useColors, useWording } from "@/context/AppearanceContext";
import { useOffline } from "@/hooks/useFeedback";

/** Stands for what the server has yet to send. */
export function NotLoaded() {
  const { t } = useWording();
  const colors = useColors();
  if (useOffline()) return <EmptyState icon="cloud-off-outline" title={t("courses.notLoaded")} text={t("courses.notLoadedText")} />;
  return <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} style={{ margin: 32 }} />;
}
