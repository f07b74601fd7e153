import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "@/context/AppearanceContext";
import { textRoleOn } from "@/theme/colors";
import { MAX_TEXT_SCALE } from "@/theme/fonts";
import { CONTROL_HEIGHT, RADIUS, TARGET } from "@/theme/sizes";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** `kind` is filled, outlined or text. `tone` is a colour role. A `compact` button is only as wide as its label. */
export function Button({ label, icon, kind = "filled", tone = "primary", compact, busy, style, ...rest }) {
  const colors = useColors();
  const ink = kind === "filled" ? textRoleOn(tone) : tone;
  const paint = { backgroundColor: kind === "filled" ? colors[tone] : "transparent", borderColor: kind === "text" ? "transparent" : colors[tone] };

  return (
    <Touchable aria-busy={busy} style={[styles.button, compact && styles.compact, paint, style]} {...rest}>
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />}
      <Text variant={compact ? "label" : "strong"} color={ink} maxFontSizeMultiplier={MAX_TEXT_SCALE.button} center>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, color = "primary", style, ...rest }) {
  return (
    <Touchable aria-label={label} style={[styles.round, style]} {...rest}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: TARGET, maxWidth: "100%", alignSelf: "flex-start", gap: 6, paddingHorizontal: 12, borderRadius: TARGET / 2 },
  round: { alignItems: "center", justifyContent: "center", borderRadius: TARGET / 2 },
});
