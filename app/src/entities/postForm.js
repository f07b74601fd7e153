import { hasText, itemContent } from "@els/core/feedback/requests";
import dayjs from "dayjs";
import { dateOf } from "./calendar";

const iso = (ms) => new Date(ms).toISOString();
const atTime = (day, hour, minute) => dayjs(day).hour(hour).minute(minute).startOf("minute").valueOf();

/** The end of the day a week after `ms`. */
export const aWeekAfter = (ms) => atTime(dayjs(ms).add(7, "day"), 23, 59);

/** What the form holds at first: the `item` that is edited, or defaults. Times are Unix ms, and stay while their switch is off. */
export function initialFields(item, now) {
  const lectureDate = item?.lectureDate ?? dateOf(now);
  return {
    title: item?.title ?? "",
    body: item?.body ?? "",
    pasted: "",
    hasDueAt: !item || Boolean(item.dueAt),
    dueAt: item?.dueAt ? Date.parse(item.dueAt) : aWeekAfter(now),
    lectureDate,
    hasStart: Boolean(item?.startsAt),
    startsAt: item?.startsAt ? Date.parse(item.startsAt) : atTime(lectureDate, 10, 0),
  };
}

/** The change that moves a lecture to the day of `ms`, at the same time of day. */
export function movedLecture({ startsAt }, ms) {
  const start = dayjs(startsAt);
  return { lectureDate: dateOf(ms), startsAt: atTime(ms, start.hour(), start.minute()) };
}

/** Without `passages`, an edit keeps those that the item has. */
export function contentOf(kind, { title, body, ...fields }, passages) {
  if (kind === "submission") return { kind, body, passages };
  if (kind === "assignment") return { kind, title: title.trim(), body, dueAt: fields.hasDueAt ? iso(fields.dueAt) : null };
  return { kind, title: title.trim(), body, passages, lectureDate: fields.lectureDate, startsAt: fields.hasStart ? iso(fields.startsAt) : null };
}

export const isSameText = (content, item) => JSON.stringify(content) === JSON.stringify(contentOf(item.kind, initialFields(item, 0)));

/** The first problem of each field, as `{ reason, limit, index }`. `index` is that of the passage at fault. */
export function problemsIn(schema, value) {
  const problems = {};
  for (const { path, code, message, maximum } of schema.safeParse(value).error?.issues ?? []) {
    problems[path[0]] ??= { reason: code === "custom" ? message : code === "too_big" ? code : "out_of_range", limit: maximum, index: path[1] };
  }
  return problems;
}

/** With passages, the body may stay empty. */
export function problemsOfFields(content, passageCount) {
  const { body, ...others } = problemsIn(itemContent, { ...content, passages: undefined });
  // The schema asks for a text only once the other fields pass, and the form shows all that is missing at once.
  if (!hasText(content, passageCount)) return { ...others, body: { reason: "required" } };
  return body && body.reason !== "required" ? { ...others, body } : others;
}

export function problemOfPassages(passages) {
  const { passages: problem } = problemsIn(itemContent, { kind: "submission", passages });
  return problem ? { passages: problem } : {};
}
