import { STRESS_AXIS } from "@/components/charts/CurveChart";
import { Bar, CurveLine, MoodDot } from "@/components/charts/marks";
import { Loaded } from "@/components/Loaded";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { valueAxis } from "@/entities/chartGeometry";
import { useStored } from "@/hooks/useStored";
import { Figures } from "./Figures";
import { NoData } from "./NoData";
import { WeekChart } from "./WeekChart";

const drawBars = (color) => (points, bottom) =>
  points.map(({ index, x, y }) => <Bar key={index} x={x} width={20} top={y} bottom={bottom} color={color} />);

/** The line joins only days that follow each other. */
const drawMoods = (points) => [
  <CurveLine key="line" d={points.map(({ index, x, y }, nth) => `${points[nth - 1]?.index === index - 1 ? "L" : "M"}${x} ${y}`).join("")} />,
  ...points.map(({ index, x, y, value }) => <MoodDot key={index} x={x} y={y} valence={value} />),
];

function Week({ week }) {
  const { t, format } = useWording();
  const { days } = week;
  if (days.every((day) => day.recordedMinutes === 0 && day.moodCount === 0)) return <NoData />;

  return (
    <>
      <Figures {...week} />
      <WeekChart
        title={t("analysis.stressByDay")}
        days={days}
        valueOf={(day) => day.meanStress}
        axis={{ ...STRESS_AXIS, unit: t("charts.stress.unit") }}
        draw={drawBars("tertiary")}
        describe={format.number}
      />
      <WeekChart
        title={t("analysis.minutesByDay")}
        days={days}
        valueOf={(day) => day.recordedMinutes || null}
        axis={{ ...valueAxis(0, Math.max(4, ...days.map((day) => day.recordedMinutes))), unit: t("analysis.minutesUnit") }}
        draw={drawBars("primary")}
        describe={format.duration}
      />
      <WeekChart
        title={t("analysis.valenceByDay")}
        days={days}
        valueOf={(day) => day.meanValence}
        axis={{ ticks: [1, 2, 3, 4, 5], digits: 0, unit: t("analysis.valenceUnit") }}
        draw={drawMoods}
        describe={(value) => format.number(value, 1)}
      />
      <Text variant="caption">{t("charts.disclaimer")}</Text>
    </>
  );
}

export function WeekView({ date }) {
  const { journal } = useServices();
  const query = useStored(["sessions", "mood"], ["week", date], () => journal.week(date));
  return <Loaded query={query}>{(week) => <Week week={week} />}</Loaded>;
}
