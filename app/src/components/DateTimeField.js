import { View } from "react-native";
import { useWording } from "@/context/AppearanceContext";
import { DateTimeInput } from "./DateTimeInput";
import { Field } from "./Field";
import { Row } from "./Stack";

/** A labelled date, with a time beside it unless `dateOnly`. `value`, `min` and `max` are Unix ms. */
export function DateTimeField({ label, hint, error, dateOnly, min, max, ...input }) {
  const { t } = useWording();
  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap>
        <View style={{ flexGrow: 3 }}>
          <DateTimeInput mode="date" label={dateOnly ? label : t("common.dateOf", { label })} min={min} max={max} {...input} />
        </View>
        {dateOnly ? null : (
          <View style={{ flexGrow: 1 }}>
            <DateTimeInput mode="time" label={t("common.timeOf", { label })} {...input} />
          </View>
        )}
      </Row>
    </Field>
  );
}
