import { View } from "react-native";
import { useColors, useWording } from "@/context/AppearanceContext";
import { COLUMN, GUTTER } from "@/theme/sizes";
import { EmptyState } from "./EmptyState";
import { Header } from "./Header";

export function StartupFailure({ error }) {
  const { t } = useWording();
  const text = t(`common.startup.${error.name}`, { defaultValue: t("common.startup.other") });
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <Header title={t("common.appName")} />
      <View role="main" style={[COLUMN, { padding: GUTTER }]}>
        <EmptyState icon="database-alert-outline" title={t("common.startup.title")} text={text} />
      </View>
    </View>
  );
}
