import { Chart } from "@/components/charts/Chart";
import { useWording } from "@/context/AppearanceContext";

/** One value for each day, from `valueOf`, with null as a gap. `mark` draws it and `describe` puts it into words. */
export function WeekChart({ title, days, valueOf, axis, mark, describe }) {
  const { t, format } = useWording();
  const points = days.map((day, index) => ({ index, label: format.weekday(day.date), value: valueOf(day) }));
  const known = points.filter(({ value }) => value !== null);

  return (
    <Chart
      title={title}
      height={180}
      summary={known.map(({ label, value }) => `${label}: ${describe(value)}`).join(" · ") || t("charts.noValues")}
      x={{ from: -0.5, to: days.length - 0.5, ticks: points.map(({ index, label }) => ({ value: index, label })) }}
      y={axis}
    >
      {({ xOf, yOf, bottom }) => known.map(({ index, value }) => mark({ key: index, x: xOf(index), y: yOf(value), bottom, value }))}
    </Chart>
  );
}
