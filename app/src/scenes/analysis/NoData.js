import { EmptyState } from "@/components/EmptyState";
import { useWording } from "@/context/AppearanceContext";

export function NoData() {
  const { t } = useWording();
  return <EmptyState icon="chart-box-outline" title={t("analysis.empty")} text={t("analysis.emptyText")} />;
}
