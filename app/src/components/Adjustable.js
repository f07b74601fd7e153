import { View } from "react-native";

const STEPS = { increment: 1, ArrowRight: 1, ArrowUp: 1, decrement: -1, ArrowLeft: -1, ArrowDown: -1, Home: -Infinity, End: Infinity };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Makes whatever is dragged inside it a slider over whole numbers for screen readers and keyboards. */
export function Adjustable({ label, min, max, value, valueText, onChange, ...rest }) {
  function step(event, name) {
    if (!STEPS[name]) return;
    event.preventDefault();
    onChange(Math.min(max, Math.max(min, value + STEPS[name])));
  }

  return (
    <View
      accessible
      // With role="slider", VoiceOver offers no swipe to adjust it.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={(event) => step(event, event.nativeEvent.actionName)}
      onKeyDown={(event) => step(event, event.key)}
      {...rest}
    />
  );
}
