import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";

/** The totals of a day, a week or a session. */
export function Figures({ recordedMinutes, meanStress, peaks }) {
  const { t, format } = useWording();
  const figures = [
    [t("analysis.recorded"), format.duration(recordedMinutes)],
    [t("analysis.meanStress"), format.number(meanStress)],
    ...(peaks ? [[t("analysis.peaks"), format.number(peaks.length)]] : []),
  ];

  return (
    <Row wrap style={{ alignItems: "stretch" }}>
      {figures.map(([label, value]) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          gap={0}
          style={{ flexGrow: 1, paddingHorizontal: 12, paddingVertical: 10 }}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="cardTitle">{value}</Text>
        </Card>
      ))}
    </Row>
  );
}
