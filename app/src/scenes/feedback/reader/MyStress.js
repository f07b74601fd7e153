import { View } from "react-native";
import { MINUTE_MS } from "@els/core/samples/limits";
import { Button } from "@/components/Button";
import { CurveChart } from "@/components/charts/CurveChart";
import { Icon } from "@/components/Icon";
import { RowGroup } from "@/components/Rows";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { elapsedTicks } from "@/entities/chartGeometry";
import { Alignment } from "./Alignment";
import { PassageLink } from "./PassageLink";
import { placeName } from "./placeName";

export function MyStress({ passages, line, stress, alignment, onJump, onAsk }) {
  const wording = useWording();
  const { t } = wording;
  const { from, to } = line;
  const ticks = elapsedTicks(from, to, 4).map((value) => ({ value, label: t("common.minutes", { minutes: value / MINUTE_MS }) }));

  return (
    <>
      <Row style={{ alignItems: "flex-start" }}>
        <Icon name="lock-outline" size={18} />
        <Text variant="secondary">{t("reader.stress.private")}</Text>
      </Row>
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
