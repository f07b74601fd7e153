import { csvTable } from "../csv/writer.js";
import { effectiveDueAt, isLate } from "./deadlines.js";

export const ROSTER_FILTERS = {
  all: () => true,
  submitted: (row) => row.state === "submitted",
  late: (row) => row.state === "late",
  missing: (row) => row.state === "missing",
  unanswered: (row) => row.unanswered,
};

const utc = (instant) => (instant ? new Date(instant).toISOString() : null);

function rowOf(student, versions, assignment) {
  const newest = versions[versions.length - 1];
  const dueAt = effectiveDueAt(assignment, student.userId);
  const handedIn = isLate(newest?.updatedAt, dueAt) ? "late" : "submitted";
  return {
    ...student,
    state: newest ? handedIn : "missing",
    dueAt,
    extended: dueAt !== utc(assignment.dueAt),
    submissionId: newest?.id ?? null,
    versions: versions.length,
    firstSubmittedAt: utc(versions[0]?.createdAt),
    submittedAt: utc(newest?.updatedAt),
    writtenAt: utc(newest?.writtenAt),
    unanswered: Boolean(newest) && (!newest.repliedAt || utc(newest.repliedAt) < utc(newest.updatedAt)),
  };
}

/**
 * `students` are `{ userId, name, username, member }`. `submissions` are the assignment's undeleted ones, oldest first, each with
 * `repliedAt`: the time of the newest teacher's comment below it. A student's newest version decides their state.
 */
export function buildRoster({ assignment, students, submissions }) {
  const versionsOf = new Map(students.map(({ userId }) => [userId, []]));
  for (const submission of submissions) versionsOf.get(submission.authorId)?.push(submission);
  const { compare } = new Intl.Collator("de", { numeric: true });
  const rows = students
    .map((student) => rowOf(student, versionsOf.get(student.userId), assignment))
    .filter((row) => row.member || row.versions > 0)
    .sort((a, b) => compare(a.name, b.name) || compare(a.username, b.username));
  const counts = Object.fromEntries(Object.entries(ROSTER_FILTERS).map(([name, fits]) => [name, rows.filter(fits).length]));
  return { assignmentId: assignment.id, counts, rows };
}

const twoDigits = (number) => String(number).padStart(2, "0");

function withOffset(instant, minutesEastAt) {
  if (!instant) return null;
  const date = new Date(instant);
  const east = minutesEastAt(date);
  const clock = new Date(date.getTime() + east * 60_000).toISOString().slice(0, 19);
  return `${clock}${east < 0 ? "-" : "+"}${twoDigits(Math.floor(Math.abs(east) / 60))}:${twoDigits(Math.abs(east) % 60)}`;
}

const HEADER = "name,username,state,due_at,extended,versions,first_submitted_at,submitted_at,written_at_by_phone,answered,member".split(",");

/** Times are local and carry their offset, which tells apart the hour that occurs twice when the clocks go back. */
export function rosterCsv(rows, minutesEastAt = (date) => -date.getTimezoneOffset()) {
  const local = (instant) => withOffset(instant, minutesEastAt);
  const yesNo = (value) => (value ? "yes" : "no");
  const fieldsOf = (row) => [
    row.name,
    row.username,
    row.state,
    local(row.dueAt),
    yesNo(row.extended),
    row.versions,
    local(row.firstSubmittedAt),
    local(row.submittedAt),
    local(row.writtenAt),
    row.versions ? yesNo(!row.unanswered) : null,
    yesNo(row.member),
  ];
  // Without the byte order mark, Excel garbles the umlauts in names.
  return `\ufeff${csvTable(HEADER, rows.map(fieldsOf))}`;
}
