import { MINUTE_MS } from "@els/core/samples/limits";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { CurveChart } from "@/components/charts/CurveChart";
import { RowGroup } from "@/components/Rows";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { elapsedTicks } from "@/entities/chartGeometry";
import { Fact } from "@/scenes/feedback/parts/Fact";
import { placeName } from "@/scenes/feedback/parts/placeName";
import { Alignment } from "./Alignment";
import { PassageLink } from "./PassageLink";

export function MyStress({ passages, line, stress, alignment, onJump, onAsk }) {
  const wording = useWording();
  const { t } = wording;
  const { from, to } = line;
  const ticks = elapsedTicks(from, to, 4).map((value) => ({ value, label: t("common.minutes", { minutes: value / MINUTE_MS }) }));

  return (
    <>
      <Fact icon="lock-outline" text={t("reader.stress.private")} />
      <CurveChart title={t("reader.stress.chart")} measure="stress" curve={stress.curve} events={stress} x={{ from, to, ticks }} height={170} />
      <Text variant="secondary">{t("charts.disclaimer")}</Text>
      {stress.peakMarks.length === 0 ? (
        <Text>{t("reader.stress.noPeaks")}</Text>
      ) : (
        <RowGroup title={t("reader.stress.peaks")}>
          {stress.peakMarks.map(({ index }) => (
            <View key={index}>
              <PassageLink passage={passages[index]} index={index} onPress={() => onJump(index)} />
              <Button
                compact
                kind="outlined"
                icon="comment-question-outline"
                label={t("reader.stress.ask")}
                aria-label={t("reader.stress.askAt", { place: placeName(wording, passages[index], index) })}
                onPress={() => onAsk(index)}
                style={{ marginHorizontal: 12, marginBottom: 12 }}
              />
            </View>
          ))}
        </RowGroup>
      )}
      <Alignment {...alignment} />
    </>
  );
}
