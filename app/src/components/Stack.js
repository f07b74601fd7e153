import { View } from "react-native";

export function Stack({ gap = 12, style, ...rest }) {
  return <View style={[{ gap }, style]} {...rest} />;
}

/** `spread` pushes the children apart, and `wrap` lets them flow onto further lines. */
export function Row({ gap = 8, spread, wrap, style, ...rest }) {
  const layout = { flexDirection: "row", alignItems: "center", gap };
  return <View style={[layout, spread && { justifyContent: "space-between" }, wrap && { flexWrap: "wrap" }, style]} {...rest} />;
}

/** Takes the room that is left in a Row. */
export function Fill({ gap = 0, style, ...rest }) {
  return <View style={[{ flex: 1, gap }, style]} {...rest} />;
}
