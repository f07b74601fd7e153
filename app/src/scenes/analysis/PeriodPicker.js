import dayjs from "dayjs";
import { IconButton } from "@/components/Button";
import { DateTimeInput } from "@/components/DateTimeInput";
import { Icon } from "@/components/Icon";
import { Segmented } from "@/components/Segmented";
import { Fill, Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { addDays, dateOf, daysOfWeek } from "@/entities/calendar";

function nameOf({ t, format }, { period, date, today }) {
  if (period === "week") {
    const days = daysOfWeek(date);
    return `${format.shortDate(days[0].date)} – ${format.shortDate(days.at(-1).date)}`;
  }
  const nearby = { [today]: "common.today", [addDays(today, -1)]: "common.yesterday" }[date];
  return nearby ? `${t(nearby)}, ${format.shortDate(date)}` : format.date(date);
}

/** Chooses a `period` (day or week) and a local `date` in it, never after `today`. */
export function PeriodPicker({ period, date, today, onPeriod, onDate }) {
  const wording = useWording();
  const { t } = wording;
  const isLatest = period === "day" ? date >= today : daysOfWeek(date).at(-1).date >= today;
  const choose = (when) => onDate(dateOf(when) > today ? today : dateOf(when));
  const periods = ["day", "week"].map((value) => ({ value, label: t(`analysis.${value}.name`) }));

  return (
    <Stack gap={8} style={{ marginBottom: -8 }}>
      <Segmented label={t("analysis.period")} options={periods} value={period} onChange={onPeriod} />
      <Row gap={4}>
        <IconButton icon="chevron-left" label={t(`analysis.${period}.previous`)} onPress={() => choose(dayjs(date).subtract(1, period))} />
        <Fill>
          <DateTimeInput mode="date" label={t("analysis.date")} value={+dayjs(date)} max={+dayjs(today).endOf("day")} onChange={choose}>
            <Row style={{ justifyContent: "center" }}>
              <Icon name="calendar-blank-outline" size={20} />
              <Text variant="cardTitle" role="heading" aria-level={2} maxFontSizeMultiplier={1.2} center>
                {nameOf(wording, { period, date, today })}
              </Text>
            </Row>
          </DateTimeInput>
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
