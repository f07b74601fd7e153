// What Analysis shows. Each view is read in one turn of the queue, so its parts agree.
import { EDA_UNITS_PER_MICRO_S, floorTo, MINUTE_MS, slotMs } from "@els/core/samples/limits";
import { readMoodsBetween, readMoodsOfSession } from "@/database/moodEntries";
import { readPeaksBetween, readPeaksOfSession } from "@/database/peaks";
import { readTotals } from "@/database/quarterHours";
import { readLastSampleTs, readSession, readSessionsBetween } from "@/database/sessions";
import { daysOfWeek, daySpan, hoursOf } from "@/entities/calendar";
import { readCurves } from "./curves";

const sumOf = (rows, key) => rows.reduce((sum, row) => sum + row[key], 0);
const meanOf = (sum, weight) => (weight ? sum / weight : null);

function summarise(totals) {
  const recordedMs = sumOf(totals, "recordedMs");
  return { recordedMinutes: recordedMs / MINUTE_MS, meanStress: meanOf(sumOf(totals, "stressMs"), recordedMs) };
}

export async function readDay(tx, date) {
  const day = daySpan(date);
  const hours = hoursOf(day);
  const totals = await readTotals(tx, hours);
  return {
    ...day,
    ...summarise(totals),
    hours: hours.map((hour, index) => ({ ...hour, meanEda: meanOf(totals[index].edaMs / EDA_UNITS_PER_MICRO_S, totals[index].recordedMs) })),
    peaks: await readPeaksBetween(tx, day),
    moods: await readMoodsBetween(tx, day),
    sessions: await readSessionsBetween(tx, day),
  };
}

export async function readWeek(tx, date) {
  const days = daysOfWeek(date);
  const week = { from: days[0].from, to: days[6].to };
  const totals = await readTotals(tx, days);
  const moods = await readMoodsBetween(tx, week);
  return {
    ...week,
    ...summarise(totals),
    days: days.map((day, index) => {
      const entries = moods.filter(({ ts }) => ts >= day.from && ts < day.to);
      return {
        date: day.date,
        ...summarise([totals[index]]),
        meanValence: meanOf(sumOf(entries, "valence"), entries.length),
        moodCount: entries.length,
      };
    }),
  };
}

export async function readSessionDetail(tx, id, columns) {
  const session = await readSession(tx, id);
  if (!session) return null;
  const from = floorTo(session.startedAt, slotMs(session.samplingRateHz));
  const to = (session.endedAt ?? (await readLastSampleTs(tx, id)) ?? session.startedAt) + 1;
  const [edaCurve, stressCurve] = await readCurves(tx, { from, to, sessionId: id }, columns, ["eda", "stress"]);
  return { ...session, from, to, peaks: await readPeaksOfSession(tx, id), moods: await readMoodsOfSession(tx, id), edaCurve, stressCurve };
}

export async function readStressBetween(tx, span, columns) {
  const [curve] = await readCurves(tx, span, columns, ["stress"]);
  return { curve, peaks: await readPeaksBetween(tx, span), moods: await readMoodsBetween(tx, span) };
}
