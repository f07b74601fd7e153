import { ActivityIndicator } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { useColors, useWording } from "@/context/AppearanceContext";
import { useFeedback, useOffline } from "@/hooks/useFeedback";

/** Stands for what the server has yet to send. */
export function NotLoaded() {
  const { t } = useWording();
  const colors = useColors();
  if (useOffline()) return <EmptyState icon="cloud-off-outline" title={t("courses.notLoaded")} text={t("courses.notLoadedText")} />;
  return <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} style={{ margin: 32 }} />;
}

/** Holds back a statement that something isn't there until the whole course is on the device. */
export function OnceComplete({ courseId, children }) {
  return useFeedback("thread", [courseId, { limit: 1 }]).data?.complete ? children : <NotLoaded />;
}
