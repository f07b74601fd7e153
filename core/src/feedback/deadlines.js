const timeOf = (instant) => new Date(instant).getTime();

/** The latest of the due date, the extension for everyone and the student's own, in UTC. Null without a due date. */
export function effectiveDueAt({ dueAt, extensions }, studentId) {
  if (!dueAt) return null;
  const granted = extensions.filter((extension) => extension.studentId === null || extension.studentId === studentId);
  return new Date(Math.max(timeOf(dueAt), ...granted.map((extension) => timeOf(extension.dueAt)))).toISOString();
}

/** Work that arrives at the very instant of the deadline is on time. */
export const isLate = (receivedAt, dueAt) => Boolean(dueAt) && timeOf(receivedAt) > timeOf(dueAt);
