import { TextInput } from "react-native";
import { useColors, useWording } from "@/context/AppearanceContext";
import { MAX_TEXT_SCALE } from "@/theme/fonts";
import { Field, useInputStyle } from "./Field";

/**
 * Text past `limit` is kept and flagged, never cut: a paste would lose its end unseen.
 * `hideLabel` keeps the label for screen readers only.
 */
export function TextField({ label, hideLabel, hint, error, limit, value, multiline, style, ...rest }) {
  const { t, format } = useWording();
  const colors = useColors();
  const count = value.length > limit * 0.8 ? t("common.characters", { used: format.number(value.length), limit: format.number(limit) }) : null;
  const problem = value.length > limit ? count : error;

  return (
    <Field label={!hideLabel && label} hint={count ?? hint} error={problem}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        value={value}
        multiline={multiline}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.body}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[useInputStyle(problem), multiline && { minHeight: 96, paddingVertical: 12, textAlignVertical: "top" }, style]}
        {...rest}
      />
    </Field>
  );
}
