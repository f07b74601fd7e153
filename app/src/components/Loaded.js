import { ActivityIndicator } from "react-native";
import { useColors, useWording } from "@/context/AppearanceContext";
import { Notice } from "./Notice";

/** Shows a query's spinner or error, and calls `children` with its data once there is some. */
export function Loaded({ query, children }) {
  const { t } = useWording();
  const colors = useColors();
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <Notice tone="error" text={t("common.loadFailed")} action={{ label: t("common.retry"), onPress: query.refetch }} />;
  return <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} style={{ margin: 32 }} />;
}
