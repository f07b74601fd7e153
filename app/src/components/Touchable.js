import { Pressable } from "react-native";
import { TARGET } from "@/theme/sizes";

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = "button", style, disabled, onPress, ...rest }) {
  // react-native-web presses only buttons with the space bar.
  function onKeyDown(event) {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={onKeyDown}
      style={({ pressed }) => [{ minHeight: TARGET, minWidth: TARGET, opacity: disabled ? 0.45 : pressed ? 0.65 : 1 }, style]}
      {...rest}
    />
  );
}
