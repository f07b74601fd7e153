import { Text as NativeText } from "react-native";
import { useColors } from "@/context/AppearanceContext";
import { MAX_TEXT_SCALE, TYPE } from "@/theme/fonts";

const MUTED = ["secondary", "caption"];
const HEADING_LEVELS = { title: 1, section: 2 };

/** `variant` names a style of the theme, and `color` one of its colour roles. */
export function Text({ variant = "body", color = MUTED.includes(variant) ? "onSurfaceVariant" : "onSurface", center, style, ...rest }) {
  const colors = useColors();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: "heading", "aria-level": level })}
      maxFontSizeMultiplier={MAX_TEXT_SCALE[variant] ?? MAX_TEXT_SCALE.body}
      style={[TYPE[variant], { color: colors[color], flexShrink: 1 }, center && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
