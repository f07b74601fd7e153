import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors, useWording } from "@/context/AppearanceContext";
import { COLUMN, RADIUS, TAB_BAR } from "@/theme/sizes";

export function TabBar({ state, descriptors, navigation }) {
  const { t } = useWording();
  const colors = useColors();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR.inset;

  return (
    <View role="navigation" style={[styles.anchor, { paddingBottom: bottom }]}>
      <View style={[styles.skirt, { backgroundColor: colors.background }]} />
      <View role="tablist" style={[COLUMN, styles.slab, { backgroundColor: colors.band, borderColor: colors.activeTab }]}>
        {state.routes.map((route, index) => (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, index === state.index && { backgroundColor: colors.activeTab }]}
          >
            <Icon name={descriptors[route.key].options.icon} color="onBand" />
            <Text variant="caption" color="onBand" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(`common.tabs.${route.name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: 0, right: 0, bottom: 0, paddingHorizontal: TAB_BAR.inset, pointerEvents: "box-none" },
  // Hides the slivers of content that would show below the slab.
  skirt: { position: "absolute", top: TAB_BAR.height / 2, left: 0, right: 0, bottom: 0 },
  slab: {
    maxWidth: COLUMN.maxWidth - 2 * TAB_BAR.inset,
    height: TAB_BAR.height,
    flexDirection: "row",
    padding: 5,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  // Each tab starts from its label's width, so that "Einstellungen" fits on 320 points.
  tab: { flexGrow: 1, minWidth: "16%", paddingHorizontal: 2, alignItems: "center", justifyContent: "center", gap: 2, borderRadius: RADIUS.group },
});
