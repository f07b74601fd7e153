import { ScrollView, StyleSheet, View } from "react-native";
import { Surface } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/context/AppearanceContext";
import { Dialog } from "@/platform/dialogs";
import { KeyboardAvoidingView } from "@/platform/keyboard";
import { GUTTER, RADIUS } from "@/theme/sizes";
import { Text } from "./Text";

/**
 * A dialog over the screen, shown for as long as it is rendered. Give it a button that closes it.
 * It is React Native's Modal, which unlike Paper's holds the focus and closes on Escape or Back.
 */
export function Sheet({ title, onClose, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Dialog title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.backdrop }}>
        <View style={[styles.centre, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Surface mode="flat" style={[styles.panel, { borderColor: colors.outlineVariant }]}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {/* A browser's focus starts here, so that a second Enter confirms nothing. */}
              <Text variant="section" tabIndex={-1} style={{ outlineWidth: 0 }}>
                {title}
              </Text>
              {children}
            </ScrollView>
          </Surface>
        </View>
      </KeyboardAvoidingView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: "center", justifyContent: "center", padding: GUTTER },
  panel: { width: "100%", maxWidth: 440, maxHeight: "100%", borderWidth: 1, borderRadius: RADIUS.card },
  content: { padding: 20, gap: 12 },
});
