import { StyleSheet } from "react-native";
import { useColors } from "@/context/AppearanceContext";
import { RADIUS } from "@/theme/sizes";
import { Icon } from "./Icon";
import { Fill, Row, Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

function Option({ chosen, style, ...rest }) {
  const colors = useColors();
  const paint = { borderColor: chosen ? colors.primary : colors.outlineVariant, backgroundColor: chosen ? colors.primaryContainer : colors.surface };
  return <Touchable role="radio" aria-checked={chosen} style={[styles.option, paint, style]} {...rest} />;
}

/** One choice among full-width tiles. `options` are `{ value, label, description?, icon? }`. */
export function OptionTiles({ label, options, value, onChange }) {
  return (
    <Stack role="radiogroup" aria-label={label} gap={8}>
      {options.map((option) => (
        <Option key={option.value} chosen={option.value === value} onPress={() => onChange(option.value)} style={styles.tile}>
          {option.icon ? <Icon name={option.icon} /> : null}
          <Fill>
            <Text variant="strong">{option.label}</Text>
            {option.description ? (
              <Text variant="secondary" color="onSurface">
                {option.description}
              </Text>
            ) : null}
          </Fill>
          <Icon name={option.value === value ? "radiobox-marked" : "radiobox-blank"} />
        </Option>
      ))}
    </Stack>
  );
}

/** One choice among small chips that wrap. `options` are `{ value, label, icon? }`. */
export function OptionChips({ label, options, value, onChange, wrap = true }) {
  return (
    <Row role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option) => {
        const icon = option.value === value ? "check" : option.icon;
        return (
          <Option key={option.value} chosen={option.value === value} onPress={() => onChange(option.value)}>
            {icon ? <Icon name={icon} size={18} /> : null}
            <Text variant="label">{option.label}</Text>
          </Option>
        );
      })}
    </Row>
  );
}

// The 6 points between two tiles, on the narrowest phone.
const GAP_PERCENT = 2.1;

/** One choice among pictured tiles, `columns` to a line where their labels leave room. `options` are `{ value, label, icon }`. */
export function OptionGrid({ label, options, value, onChange, columns }) {
  const cell = [styles.cell, { minWidth: `${(100 - GAP_PERCENT * (columns - 1)) / columns}%` }];
  return (
    <Row role="radiogroup" aria-label={label} wrap gap={6}>
      {options.map((option) => (
        <Option key={option.value} chosen={option.value === value} onPress={() => onChange(option.value)} style={cell}>
          <Icon name={option.value === value ? "check-circle" : option.icon} />
          <Text variant="label">{option.label}</Text>
        </Option>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.option,
  },
  cell: { flexGrow: 1, flexDirection: "column", gap: 0, paddingHorizontal: 4, paddingVertical: 8 },
  tile: { gap: 12, paddingHorizontal: 16, paddingVertical: 14 },
});
