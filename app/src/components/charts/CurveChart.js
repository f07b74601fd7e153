import { G } from "react-native-svg";
import { useWording } from "@/context/AppearanceContext";
import { curveExtent, curvePath, timeTicks, valueAxis } from "@/entities/chartGeometry";
import { Chart } from "./Chart";
import { Events, eventsLegend, eventsSummary } from "./Events";
import { CurveArea, CurveLine } from "./marks";

/** Curves are thinned to this many columns, about one for each point of a phone's width. */
export const CURVE_COLUMNS = 300;

export const STRESS_AXIS = { ticks: [0, 25, 50, 75, 100], digits: 0 };

/** A span that holds no full minute is labelled in seconds. */
export function clockAxis(from, to, format) {
  const minutes = timeTicks(from, to, 6);
  const [values, labelOf] = minutes.length > 0 ? [minutes, format.time] : [[...new Set([from, (from + to) / 2])], format.exactTime];
  return { from, to, ticks: values.map((value) => ({ value, label: labelOf(value) })) };
}

/** Spans a fifth of the level at least, so that a calm signal looks calm. */
function edaAxis({ low, high }) {
  const margin = Math.max(0, high / 5 - (high - low)) / 2;
  return valueAxis(Math.max(0, low - margin), high + margin);
}

function Curve({ curve, plot: { xOf, yOf, bottom }, color }) {
  const lines = curve.map((segment) => curvePath([segment], xOf, yOf));
  return (
    <G>
      <CurveArea d={lines.map((line, index) => `${line}V${bottom}H${xOf(curve[index][0].ts)}z`).join("")} color={color} />
      <CurveLine d={lines.join("")} color={color} />
    </G>
  );
}

/** The `measure` "eda" or "stress" over time. `events` is `{ peaks, moods }`. `x` replaces the clock from `from` to `to`. */
export function CurveChart({ title, measure, curve, from, to, x, events, height }) {
  const { t, format } = useWording();
  const extent = curveExtent(curve);
  const isEda = measure === "eda";
  const color = isEda ? "primary" : "tertiary";
  const axis = isEda ? edaAxis(extent ?? { low: 0, high: 4 }) : STRESS_AXIS;
  const shown = (value) => format.number(value, isEda ? 2 : 0);
  const range = extent ? t(`charts.${measure}.range`, { low: shown(extent.low), high: shown(extent.high) }) : t("charts.noValues");

  return (
    <Chart
      title={title}
      height={height}
      summary={events ? `${range}\n${eventsSummary(t, events)}` : range}
      x={x ?? clockAxis(from, to, format)}
      y={{ ...axis, unit: t(`charts.${measure}.unit`) }}
      legend={[{ label: t(`charts.${measure}.legend`), mark: <CurveLine color={color} /> }, ...(events ? eventsLegend(t) : [])]}
    >
      {(plot) => (
        <G>
          <Curve curve={curve} plot={plot} color={color} />
          {events && <Events plot={plot} {...events} />}
        </G>
      )}
    </Chart>
  );
}
