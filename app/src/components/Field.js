import { useColors } from "@/context/AppearanceContext";
import { useAnnouncement } from "@/platform/useAnnouncement";
import { TYPE } from "@/theme/fonts";
import { CONTROL_HEIGHT, RADIUS } from "@/theme/sizes";
import { Stack } from "./Stack";
import { Text } from "./Text";

/** A label above any input, and its error or hint below. */
export function Field({ label, hint, error, children }) {
  useAnnouncement(error);
  return (
    <Stack gap={6}>
      {label ? <Text variant="strong">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="secondary" color="error">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="secondary">{hint}</Text>
      ) : null}
    </Stack>
  );
}

export function useInputStyle(invalid) {
  const colors = useColors();
  return {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: 12,
    paddingRight: 12,
    borderWidth: 1,
    borderStyle: "solid",
    borderRadius: RADIUS.option,
    borderColor: invalid ? colors.error : colors.outline,
    backgroundColor: colors.surface,
    color: colors.onSurface,
  };
}
