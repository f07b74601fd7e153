import { useCallback, useState } from "react";
import { IconButton } from "@/components/Button";
import { ExampleWeekOffer } from "@/components/ExampleWeekOffer";
import { HeaderAction } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useColors, useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { addDays, dateOf } from "@/entities/calendar";
import { useTicking } from "@/hooks/useTicking";
import { DayView } from "./DayView";
import { PeriodPicker } from "./PeriodPicker";
import { WeekView } from "./WeekView";

export function AnalysisScreen({ navigation }) {
  const { t } = useWording();
  const colors = useColors();
  const { clock, exampleWeek } = useServices();
  const readToday = useCallback(() => dateOf(clock.now()), [clock]);
  const today = useTicking(readToday, 60_000);
  const [period, setPeriod] = useState("day");
  // null stands for today, so that an app left open overnight moves on.
  const [chosenDate, setChosenDate] = useState(null);
  const date = chosenDate ?? today;

  const addMood = (
    <IconButton
      icon="plus"
      color="onSecondary"
      label={t("analysis.addMood")}
      onPress={() => navigation.navigate("MoodEntry", { canBackdate: true })}
      style={{ width: 56, height: 56, borderRadius: 28, backgroundColor: colors.secondary }}
    />
  );

  return (
    <Screen
      title={t("common.tabs.Analysis")}
      floating={addMood}
      actions={<HeaderAction icon="export-variant" label={t("export.title")} onPress={() => navigation.navigate("Export")} />}
    >
      {exampleWeek && <ExampleWeekOffer onLoaded={() => setChosenDate(addDays(today, -1))} />}
      <PeriodPicker period={period} date={date} today={today} onPeriod={setPeriod} onDate={(next) => setChosenDate(next === today ? null : next)} />
      {period === "day" ? <DayView date={date} /> : <WeekView date={date} />}
    </Screen>
  );
}
