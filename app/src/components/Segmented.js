import { StyleSheet, View } from "react-native";
import { useColors } from "@/context/AppearanceContext";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A pill track for two to four short choices. `options` are `{ value, label }`. */
export function Segmented({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.primary }]}
          >
            <Text variant="label" color={chosen ? "onPrimary" : "onSurface"} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: 2, borderRadius: 24 },
  segment: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 8, borderRadius: 22 },
});
