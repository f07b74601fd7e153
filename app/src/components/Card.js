import { View } from "react-native";
import { useColors } from "@/context/AppearanceContext";
import { GUTTER, RADIUS } from "@/theme/sizes";
import { Touchable } from "./Touchable";

/** With `onPress` the whole card is one button, and must hold no other control. */
export function Card({ gap = 8, style, ...rest }) {
  const colors = useColors();
  const Base = rest.onPress ? Touchable : View;
  const look = {
    gap,
    padding: GUTTER,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  };
  return <Base style={[look, style]} {...rest} />;
}
