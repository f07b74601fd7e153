import dayjs from "dayjs";
import { IconButton } from "@/components/Button";
import { DateTimeInput } from "@/components/DateTimeInput";
import { Segmented } from "@/components/Segmented";
import { Fill, Row, Stack } from "@/components/Stack";
import { useWording } from "@/context/AppearanceContext";
import { dateOf, daysOfWeek } from "@/entities/calendar";

/** Chooses a `period` (day or week) and a local `date` in it, never after `today`. */
export function PeriodPicker({ period, date, today, onPeriod, onDate }) {
  const { t } = useWording();
  const isLatest = period === "day" ? date >= today : daysOfWeek(date).at(-1).date >= today;
  const choose = (when) => onDate(dateOf(when) > today ? today : dateOf(when));
  const periods = ["day", "week"].map((value) => ({ value, label: t(`analysis.${value}.name`) }));

  return (
    <Stack>
      <Segmented label={t("analysis.period")} options={periods} value={period} onChange={onPeriod} />
      <Row gap={4}>
        <IconButton icon="chevron-left" label={t(`analysis.${period}.previous`)} onPress={() => choose(dayjs(date).subtract(1, period))} />
        <Fill>
          <DateTimeInput mode="date" label={t("analysis.date")} value={+dayjs(date)} max={+dayjs(today).endOf("day")} onChange={choose} />
        </Fill>
        <IconButton
          icon="chevron-right"
          label={t(`analysis.${period}.next`)}
          disabled={isLatest}
          onPress={() => choose(dayjs(date).add(1, period))}
        />
      </Row>
    </Stack>
  );
}
