import { View } from "react-native";
import { useColors } from "@/context/AppearanceContext";
import { RADIUS } from "@/theme/sizes";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";

/** `picture` stands in place of the `icon`, and `action` holds a Button's props. */
export function EmptyState({ icon, picture, title, text, action }) {
  const colors = useColors();
  const panel = { alignItems: "center", padding: 20, borderWidth: 1, borderStyle: "dashed", borderRadius: RADIUS.card };

  return (
    <Stack gap={8} style={[panel, { borderColor: colors.outline, backgroundColor: colors.elevation.level1 }]}>
      {picture ?? (
        <View style={{ padding: 16, borderRadius: 32, backgroundColor: colors.primaryContainer }}>
          <Icon name={icon} size={32} color="onPrimaryContainer" />
        </View>
      )}
      <Text variant="cardTitle" center>
        {title}
      </Text>
      {text ? (
        <Text color="onSurfaceVariant" center>
          {text}
        </Text>
      ) : null}
      {action ? <Button style={{ alignSelf: "stretch", marginTop: 8 }} {...action} /> : null}
    </Stack>
  );
}
