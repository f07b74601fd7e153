import { daySpan, hoursOf } from "@/entities/calendar";
import { hoursInView } from "./hoursInView";

const at = (hour, minute = 0) => new Date(2027, 0, 12, hour, minute).getTime();
const dayWith = ({ recordedHour, moods = [] }) => ({
  hours: hoursOf(daySpan("2027-01-12")).map((hour, index) => ({ ...hour, meanEda: index === recordedHour ? 3 : null })),
  moods,
  peaks: [],
});

test("a day's chart shows the daytime, and widens for whatever lies outside it", () => {
  expect(hoursInView(dayWith({ recordedHour: 10 }))).toEqual({ from: at(8), to: at(18) });
  expect(hoursInView(dayWith({ recordedHour: 0, moods: [{ ts: at(23, 59) }] }))).toEqual({ from: at(0), to: at(24) });
});
