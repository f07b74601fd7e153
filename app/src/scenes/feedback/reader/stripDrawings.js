import { memo } from "react";
import { G } from "react-native-svg";
import { Bar, CurveLine, MoodDot, PeakMark } from "@/components/charts/marks";
import { curvePath, linearScale } from "@/entities/chartGeometry";

export const BAR_COUNT = 36;

export const QuestionBars = memo(function QuestionBars({ bars, xOf, top, bottom, width }) {
  const yOf = linearScale(0, Math.max(3, ...bars.map(({ weight }) => weight)), bottom, top);
  return bars.map(({ position, weight, questions }) => {
    const bar = { x: xOf(position), width: width / BAR_COUNT - 2, bottom };
    return (
      <G key={position} testID="hot-spot">
        <G opacity={0.45}>
          <Bar {...bar} top={yOf(weight)} color="secondary" />
        </G>
        <Bar {...bar} top={yOf(questions)} color="secondary" />
      </G>
    );
  });
});

export const StressOutline = memo(function StressOutline({ stress, xOf, top, bottom }) {
  return (
    <G>
      <CurveLine d={curvePath(stress.curve, xOf, linearScale(0, 100, bottom, top + 10))} color="tertiary" />
      {stress.moods.map(({ id, ts, valence }) => (
        <MoodDot key={id} x={xOf(ts)} y={top + 6} valence={valence} />
      ))}
      {stress.peaks.map((ts) => (
        <PeakMark key={ts} x={xOf(ts)} y={top + 3} />
      ))}
    </G>
  );
});
