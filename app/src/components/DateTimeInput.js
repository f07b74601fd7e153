import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { useWording } from "@/context/AppearanceContext";
import { CONTROL_HEIGHT } from "@/theme/sizes";
import { useInputStyle } from "./Field";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const dateOf = (ms) => (ms === undefined ? undefined : new Date(ms));

/** The system's picker for the `mode` "date" or "time" of `value`, which keeps its other part. All times are Unix ms. */
export function DateTimeInput({ label, mode, value, min, max, onChange }) {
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
    return <DateTimePicker accessibilityLabel={label} display="compact" locale={locale} style={{ minHeight: CONTROL_HEIGHT }} {...picker} />;
  }
  return (
    <Touchable
      aria-label={`${label}, ${format[mode](value)}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true, firstDayOfWeek: 1 })}
      style={[inputStyle, { justifyContent: "center" }]}
    >
      <Text>{format[mode](value)}</Text>
    </Touchable>
  );
}
