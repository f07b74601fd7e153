import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/context/AppearanceContext";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from "@/platform/keyboard";
import { COLUMN, GUTTER, TAB_BAR } from "@/theme/sizes";
import { Header } from "./Header";

/**
 * The frame of every screen: header, content and a `footer` that stays above the keyboard.
 * A tab leaves room for the tab bar; any other screen gets a back arrow. `header` replaces the usual one.
 * With `scroll={false}` the children fill the space and bring their own list. `floating` lies above the tab bar.
 */
export function Screen({ title, actions, header, footer, floating, scroll = true, scrollRef, children }) {
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isTab = navigation.getState().type === "tab";
  const clearance = insets.bottom + (isTab ? TAB_BAR.height + TAB_BAR.inset : 0);

  const pinned = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={{ paddingBottom: clearance, borderTopWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface }}
    >
      <View style={[COLUMN, { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 8 }]}>{footer}</View>
    </View>
  ) : null;
  const paddingBottom = GUTTER + (footer ? 0 : clearance) + (floating ? 72 : 0);

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      {header ?? <Header title={title} actions={actions} onBack={isTab ? undefined : () => navigation.goBack()} />}
      {scroll ? (
        <View role="main" style={{ flex: 1 }}>
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            bottomOffset={footerHeight + GUTTER}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[COLUMN, { padding: GUTTER, paddingBottom, gap: GUTTER }]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: clearance }}>{pinned}</KeyboardStickyView>
          {floating ? <View style={[COLUMN, styles.floating, { bottom: clearance + 12 }]}>{floating}</View> : null}
        </View>
      ) : (
        <KeyboardAvoidingView role="main" behavior="padding" keyboardVerticalOffset={-clearance} style={{ flex: 1 }}>
          <View style={{ flex: 1, paddingBottom: footer ? 0 : clearance }}>{children}</View>
          {pinned}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute", alignItems: "flex-end", paddingRight: GUTTER, pointerEvents: "box-none" },
});
