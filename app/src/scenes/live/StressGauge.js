import { View } from "react-native";
import { Row, Stack } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { PEAK_LEVEL } from "@/entities/scorer";
import { MOOD_COLORS, MOOD_INK } from "@/theme/colors";

const BARS = Array.from({ length: 20 }, (_, index) => ({ from: index * 5, height: 20 + index * 2, color: MOOD_COLORS[4 - Math.floor(index / 4)] }));
const BANDS = [
  { from: PEAK_LEVEL, name: "high", tone: "error" },
  { from: 35, name: "medium", tone: "warning" },
  { from: 0, name: "low", tone: "success" },
];

/** `level` is 0–100, or null while there is no current value. */
export function StressGauge({ level, edaMicroS }) {
  const { t, format } = useWording();
  const colors = useColors();
  const known = level !== null;
  const band = known ? BANDS.find(({ from }) => level >= from) : null;
  const word = known ? t(`live.levels.${band.name}`) : t("live.noValue");
  const name = known ? t("live.gauge", { level, word, eda: format.number(edaMicroS, 2) }) : `${t("live.stress")}: ${word}`;

  return (
    <Stack accessible role="img" aria-label={name} gap={0}>
      <Row spread wrap>
        <Text variant="cardTitle">{t("live.stress")}</Text>
        <Tag tone={band?.tone} label={word} />
      </Row>
      <Row wrap style={{ alignItems: "baseline" }}>
        <Text variant="figure" color={known ? "onSurface" : "outline"}>
          {format.number(level)}
        </Text>
        <Text color="onSurfaceVariant">{known ? t("live.outOf", { eda: format.number(edaMicroS, 2) }) : ""}</Text>
      </Row>
      <Row gap={4} style={{ alignItems: "flex-end" }}>
        {BARS.map(({ from, height, color }) => {
          const lit = known && level >= from;
          const paint = { backgroundColor: lit ? color : colors.surfaceVariant, borderColor: lit ? `${MOOD_INK}55` : "transparent" };
          return <View key={from} style={[{ flex: 1, height, borderWidth: 1, borderRadius: 5 }, paint]} />;
        })}
      </Row>
    </Stack>
  );
}
