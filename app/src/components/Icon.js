import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useColors } from "@/context/AppearanceContext";

/** Decoration only: the control around it carries the name. `color` is a role of the theme, or a colour. */
export function Icon({ name, size = 22, color = "primary" }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color] ?? color} />;
}
