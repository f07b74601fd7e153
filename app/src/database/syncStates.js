// A `scope` is `{ accountId, sessions, moodEntries, context }`: whose data syncs, and whether each kind of content does.

/** The samples of a session that the server lacks. */
export const unsentMinutesOf = (sessionId) => `minutes INDEXED BY minutes_to_upload WHERE session_id = ${sessionId} AND uploaded_count < count`;

/** A mood entry names its session only if the server has that, so that it gives away nothing that is switched off. */
export const SENT_SESSION_OF_MOOD = `(SELECT id FROM sessions WHERE id = session_id AND sent_revision > 0 AND owner_id = mood_entries.owner_id)`;

/** In SQL: `incomplete` says that the server lacks part of a record beyond its own row, and `extra` that its row has more to tell. */
export const RECORD_KINDS = {
  sessions: {
    table: "sessions",
    time: "started_at",
    incomplete: `ended_at IS NULL OR EXISTS (SELECT 1 FROM ${unsentMinutesOf("sessions.id")})`,
    extra: "0",
  },
  moodEntries: { table: "mood_entries", time: "ts", incomplete: "0", extra: `NOT link_sent AND ${SENT_SESSION_OF_MOOD} IS NOT NULL` },
};

/** Takes the account's id as its parameter. */
export const inScope = (scope, kind) => (scope[kind] ? "owner_id = ? AND NOT withheld AND NOT example" : "owner_id = ? AND 0");

export const rowIsDue = (scope, kind) =>
  `(sent_revision < revision OR ${scope.context ? "context_revision < revision" : "0"} OR (${RECORD_KINDS[kind].extra}))`;

function stateOf(scope, kind) {
  const { incomplete } = RECORD_KINDS[kind];
  return `CASE
    WHEN ${inScope(scope, kind)} AND (${rowIsDue(scope, kind)} OR ${incomplete}) THEN IIF(sync_state = 'failed', 'failed', 'queued')
    WHEN sent_revision < revision OR ${incomplete} THEN 'local'
    ELSE 'synced' END`;
}

/** Works out every record's state from what the server has and what is switched on. Returns whether any changed. */
export async function refreshStates(tx, scope) {
  let changed = false;
  for (const [kind, { table }] of Object.entries(RECORD_KINDS)) {
    const state = stateOf(scope, kind);
    const { changes } = await tx.run(`UPDATE ${table} SET sync_state = ${state} WHERE sync_state <> ${state}`, [scope.accountId, scope.accountId]);
    changed ||= changes > 0;
  }
  return changed;
}

export async function replaceState(tx, from, to) {
  for (const { table } of Object.values(RECORD_KINDS)) await tx.run(`UPDATE ${table} SET sync_state = ? WHERE sync_state = ?`, [to, from]);
}

async function countBoth(tx, where, params = []) {
  const counts = {};
  for (const [kind, { table }] of Object.entries(RECORD_KINDS))
    counts[kind] = (await tx.first(`SELECT COUNT(*) AS count FROM ${table} WHERE NOT example AND ${where}`, params)).count;
  return counts;
}

export const countInState = (tx, state) => countBoth(tx, "sync_state = ?", [state]);
export const countUnowned = (tx) => countBoth(tx, "owner_id IS NULL");
export const countUnsynced = (tx) => countBoth(tx, "sync_state <> 'synced'");
