import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/Button";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { Dialog } from "@/platform/dialogs";
import { COLUMN, GUTTER, RADIUS } from "@/theme/sizes";

/** A panel over the lower part of the text, which stays where it is behind it. */
export function Drawer({ title, onClose, children }) {
  const { t } = useWording();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Dialog title={title} onClose={onClose}>
      <View style={{ flex: 1, backgroundColor: colors.backdrop }}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={{ flexGrow: 1, minHeight: insets.top + 56 }} />
        <View style={[styles.panel, { borderColor: colors.outlineVariant, backgroundColor: colors.background }]}>
          <Row spread style={styles.head}>
            <Text variant="section">{title}</Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  panel: { ...COLUMN, flexShrink: 1, borderWidth: 1, borderBottomWidth: 0, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  head: { paddingVertical: 8, paddingLeft: GUTTER, paddingRight: 4 },
  content: { gap: GUTTER, paddingHorizontal: GUTTER },
});
