import { View } from "react-native";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { PEAK_LEVEL } from "@/entities/scorer";
import { MOOD_COLORS, MOOD_INK } from "@/theme/colors";

const BARS = Array.from({ length: 20 }, (_, index) => ({ from: index * 5, height: 14 + index * 2, color: MOOD_COLORS[4 - Math.floor(index / 4)] }));

/** `level` is 0–100, or null while there is no current value. */
export function StressGauge({ level, edaMicroS }) {
  const { t, format } = useWording();
  const colors = useColors();
  const known = level !== null;
  const word = known ? t(`live.levels.${level >= PEAK_LEVEL ? "high" : level >= 35 ? "medium" : "low"}`) : t("live.noValue");
  const name = known ? t("live.gauge", { level, word, eda: format.number(edaMicroS, 2) }) : `${t("live.stress")}: ${word}`;

  return (
    <Stack accessible role="img" aria-label={name} gap={0}>
      <Row spread wrap>
        <Text variant="cardTitle">{t("live.stress")}</Text>
        <Text variant="secondary">{`${format.number(edaMicroS, 2)} µS`}</Text>
      </Row>
      <Row wrap style={{ alignItems: "baseline" }}>
        <Text variant="figure">{format.number(level)}</Text>
        <Text color="onSurfaceVariant">{known ? t("live.outOf", { word }) : word}</Text>
      </Row>
      <Row gap={4} style={{ alignItems: "flex-end" }}>
        {BARS.map(({ from, height, color }) => {
          const lit = known && level >= from;
          const paint = lit
            ? { backgroundColor: color, borderColor: MOOD_INK }
            : { backgroundColor: colors.surfaceVariant, borderColor: "transparent" };
          return <View key={from} style={[{ flex: 1, height, borderWidth: 1, borderRadius: 6 }, paint]} />;
        })}
      </Row>
    </Stack>
  );
}
