import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, View } from "react-native";
import { useWording } from "@/context/AppearanceContext";
import { CONTROL_HEIGHT } from "@/theme/sizes";
import { useInputStyle } from "./Field";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const dateOf = (ms) => (ms === undefined ? undefined : new Date(ms));

/**
 * The system's picker for the `mode` "date" or "time" of `value`, which keeps its other part. All times are Unix ms.
 * `children` stand in place of the field. iOS opens its picker only from its own control, so there they stand above it.
 */
export function DateTimeInput({ label, mode, value, min, max, onChange, children }) {
  const { format, language } = useWording();
  const inputStyle = useInputStyle();
  const picker = {
    mode,
    value: new Date(value),
    minimumDate: dateOf(min),
    maximumDate: dateOf(max),
    onValueChange: (_event, date) => onChange(date.getTime()),
  };

  if (Platform.OS === "ios") {
    const locale = language === "de" ? "de-DE" : "en-GB";
    return (
      <View style={children && { alignItems: "center" }}>
        {children}
        <DateTimePicker accessibilityLabel={label} display="compact" locale={locale} style={{ minHeight: CONTROL_HEIGHT }} {...picker} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${format[mode](value)}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true, firstDayOfWeek: 1 })}
      style={[!children && inputStyle, { justifyContent: "center" }]}
    >
      {children ?? <Text>{format[mode](value)}</Text>}
    </Touchable>
  );
}
