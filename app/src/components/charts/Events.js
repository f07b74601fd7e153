import { G } from "react-native-svg";
import { useWording } from "@/context/AppearanceContext";
import { linearScale } from "@/entities/chartGeometry";
import { AxisText } from "./Chart";
import { MoodDot, PeakMark } from "./marks";

/** Stress peaks along a plot's top edge, and mood entries at the height of their valence on an axis at the right. */
export function Events({ plot, peaks, moods }) {
  const { t } = useWording();
  const yOfValence = linearScale(1, 5, plot.bottom - 8, plot.top + 8);
  return (
    <G>
      {peaks.map((ts, index) => (
        <PeakMark key={index} x={plot.xOf(ts)} y={plot.top - 7} />
      ))}
      {moods.length > 0 && (
        <G>
          <AxisText x={plot.right + 14} y={16} textAnchor="end">
            {t("charts.moodAxis")}
          </AxisText>
          {[1, 2, 3, 4, 5].map((valence) => (
            <AxisText key={valence} x={plot.right + 11} y={yOfValence(valence) + 4}>
              {String(valence)}
            </AxisText>
          ))}
        </G>
      )}
      {moods.map((mood) => (
        <MoodDot key={mood.id} testID="mood-dot" x={plot.xOf(mood.ts)} y={yOfValence(mood.valence)} valence={mood.valence} />
      ))}
    </G>
  );
}

export const eventsLegend = (t) => [
  { label: t("charts.peak"), mark: <PeakMark /> },
  { label: t("charts.mood"), mark: <MoodDot /> },
];

export const eventsSummary = (t, { peaks, moods }) => `${t("charts.peaks", { count: peaks.length })}, ${t("charts.moods", { count: moods.length })}.`;
