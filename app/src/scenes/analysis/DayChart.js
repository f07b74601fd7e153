import { G } from "react-native-svg";
import { Chart } from "@/components/charts/Chart";
import { clockAxis } from "@/components/charts/CurveChart";
import { Events, eventsLegend, eventsSummary } from "@/components/charts/Events";
import { Bar } from "@/components/charts/marks";
import { useWording } from "@/context/AppearanceContext";
import { valueAxis } from "@/entities/chartGeometry";
import { hoursInView } from "./hoursInView";

export function DayChart({ day }) {
  const { t, format } = useWording();
  const view = hoursInView(day);
  const hours = day.hours.filter((hour) => hour.meanEda !== null);
  const highest = hours.reduce((best, hour) => (hour.meanEda > best.meanEda ? hour : best), hours[0]);
  const edaSummary = highest
    ? t("analysis.highestHour", { from: format.time(highest.from), to: format.time(highest.to), eda: format.number(highest.meanEda, 2) })
    : t("charts.noValues");

  return (
    <Chart
      title={t("analysis.byHour")}
      summary={`${edaSummary}\n${eventsSummary(t, day)}`}
      x={clockAxis(view.from, view.to, format)}
      y={{ ...valueAxis(0, highest?.meanEda ?? 4), unit: t("charts.eda.unit") }}
      legend={[{ label: t("analysis.hourlyMean"), mark: <Bar /> }, ...eventsLegend(t)]}
    >
      {(plot) => (
        <G>
          {hours.map(({ from, to, meanEda }) => (
            <Bar
              key={from}
              x={plot.xOf((from + to) / 2)}
              width={0.8 * (plot.xOf(to) - plot.xOf(from))}
              top={plot.yOf(meanEda)}
              bottom={plot.bottom}
            />
          ))}
          <Events plot={plot} peaks={day.peaks} moods={day.moods} />
        </G>
      )}
    </Chart>
  );
}
