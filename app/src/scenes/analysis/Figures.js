import { View } from "react-native";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { TYPE } from "@/theme/fonts";

/** The totals of a day, a week or a session. */
export function Figures({ recordedMinutes, meanStress, peaks }) {
  const { t, format } = useWording();
  const figures = [
    [t("analysis.recorded"), format.duration(recordedMinutes)],
    [t("analysis.meanStress"), format.number(meanStress)],
    ...(peaks ? [[t("analysis.peaks"), format.number(peaks.length)]] : []),
  ];

  return (
    <Card style={{ padding: 12 }}>
      <Row wrap gap={12}>
        {figures.map(([label, value]) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={{ flexGrow: 1, alignItems: "center" }}>
            <Text variant="cardTitle" style={TYPE.section}>
              {value}
            </Text>
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}
