import { useWording } from "@/context/AppearanceContext";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Stands in for a screen that threw while it was drawn. */
export function ScreenFailure({ resetErrorBoundary }) {
  const { t } = useWording();
  const retry = { label: t("common.retry"), onPress: resetErrorBoundary };
  return (
    <Screen title={t("common.appName")}>
      <EmptyState icon="alert-circle-outline" title={t("common.screenFailure.title")} text={t("common.screenFailure.text")} action={retry} />
    </Screen>
  );
}
