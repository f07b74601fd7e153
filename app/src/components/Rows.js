import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { useColors } from "@/context/AppearanceContext";
import { RADIUS } from "@/theme/sizes";
import { Icon } from "./Icon";
import { Fill, Row, Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A headed group of rows with a line between them. */
export function RowGroup({ title, children }) {
  const colors = useColors();
  return (
    <Stack gap={8}>
      {title ? <Text variant="section">{title}</Text> : null}
      <View style={[styles.group, { borderColor: colors.outlineVariant, backgroundColor: colors.surface }]}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderColor: colors.outlineVariant }}>
            {row}
          </View>
        ))}
      </View>
    </Stack>
  );
}

function RowHead({ icon, leading, title, description, tone = "primary", trailing, details }) {
  const borderColor = useColors()[tone];
  return (
    <Row gap={12}>
      {icon ? (
        <View style={[styles.circle, { borderColor }]}>
          <Icon name={icon} size={18} color={tone} />
        </View>
      ) : (
        leading
      )}
      <Fill>
        <Text variant="strong" color={tone === "primary" ? "onSurface" : tone}>
          {title}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
        {details}
      </Fill>
      {trailing}
    </Row>
  );
}

/** A row that only shows something, with an optional control below its text. */
export function InfoRow({ children, ...head }) {
  return (
    <Stack style={styles.row}>
      <RowHead {...head} />
      {children}
    </Stack>
  );
}

/** `details` continue the column of its text, while `children` take the whole width below. */
export function LinkRow({ onPress, disabled, children, ...head }) {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      <RowHead trailing={<Icon name="chevron-right" />} {...head} />
      {children}
    </Touchable>
  );
}

/** The whole row is the switch, which makes a large target. */
export function SwitchRow({ value, onChange, disabled, ...head }) {
  const picture = (
    <View aria-hidden inert style={{ pointerEvents: "none" }}>
      <Switch value={value} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} disabled={disabled} style={styles.row}>
      <RowHead trailing={picture} {...head} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, borderRadius: RADIUS.group },
  row: { padding: 12, gap: 8 },
  circle: { width: 34, height: 34, alignItems: "center", justifyContent: "center", borderWidth: 1, borderRadius: 17 },
});
