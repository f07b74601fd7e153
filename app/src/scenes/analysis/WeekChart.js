import { Chart } from "@/components/charts/Chart";
import { useWording } from "@/context/AppearanceContext";

/** One value for each day, from `valueOf`, with null as a gap. `draw` gets the known ones as `{ index, x, y, value }` and the plot's bottom. */
export function WeekChart({ title, days, valueOf, axis, draw, describe }) {
  const { t, format } = useWording();
  const points = days.map((day, index) => ({ index, label: format.weekday(day.date), value: valueOf(day) }));
  const known = points.filter(({ value }) => value !== null);
  // A line breaks between days, not within one.
  const inWords = ({ label, value }) => `${label}: ${describe(value)}`.replaceAll(" ", "\u00a0");

  return (
    <Chart
      title={title}
      height={180}
      summary={known.map(inWords).join(" · ") || t("charts.noValues")}
      x={{ from: -0.5, to: days.length - 0.5, ticks: points.map(({ index, label }) => ({ value: index, label })) }}
      y={axis}
    >
      {({ xOf, yOf, bottom }) =>
        draw(
          known.map(({ index, value }) => ({ index, x: xOf(index), y: yOf(value), value })),
          bottom,
        )
      }
    </Chart>
  );
}
