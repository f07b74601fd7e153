// Times are Unix ms and conductance is in 0.0001 µS. docs/recording.md explains each table.
const SYNC_COLUMNS = `
    owner_id TEXT,
    revision INTEGER NOT NULL DEFAULT 1,
    -- The newest revisions that the server has, without and with context.
    sent_revision INTEGER NOT NULL DEFAULT 0,
    context_revision INTEGER NOT NULL DEFAULT 0,
    -- 1 if it dates from before a server-side deletion, and so never uploads.
    withheld INTEGER NOT NULL DEFAULT 0,
    sync_state TEXT NOT NULL DEFAULT 'local' CHECK (sync_state IN ('local', 'queued', 'synced', 'failed'))`;

export const RECORDING_SCHEMA = `
  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    firmware_version TEXT,
    battery_pct INTEGER,
    sampling_rate_hz INTEGER NOT NULL,
    paired_at INTEGER NOT NULL,
    last_connected_at INTEGER
  ) WITHOUT ROWID;

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    device_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    note TEXT,
    sampling_rate_hz INTEGER NOT NULL,
    time_zone TEXT NOT NULL,
    simulated INTEGER NOT NULL,
    example INTEGER NOT NULL DEFAULT 0,${SYNC_COLUMNS}
  );
  CREATE INDEX sessions_by_end ON sessions (ended_at);
  CREATE UNIQUE INDEX one_open_session ON sessions ((ended_at IS NULL)) WHERE ended_at IS NULL;

  CREATE TABLE minutes (
    id INTEGER PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    start_ts INTEGER NOT NULL,
    rate_hz INTEGER NOT NULL,
    -- 1 while the histogram holds this minute, 0 while it doesn't, NULL if it never may.
    in_histogram INTEGER,
    uploaded_count INTEGER NOT NULL DEFAULT 0,
    count INTEGER NOT NULL,
    first_at INTEGER NOT NULL,
    last_at INTEGER NOT NULL,
    eda_sum INTEGER NOT NULL,
    eda_min INTEGER NOT NULL,
    eda_min_at INTEGER NOT NULL,
    eda_max INTEGER NOT NULL,
    eda_max_at INTEGER NOT NULL,
    stress_sum INTEGER NOT NULL,
    stress_min INTEGER NOT NULL,
    stress_min_at INTEGER NOT NULL,
    stress_max INTEGER NOT NULL,
    stress_max_at INTEGER NOT NULL,
    data BLOB NOT NULL,
    UNIQUE (session_id, start_ts)
  );
  CREATE INDEX minutes_by_time ON minutes (start_ts);
  CREATE INDEX minutes_by_histogram ON minutes (in_histogram, start_ts);
  CREATE INDEX minutes_to_upload ON minutes (session_id, start_ts) WHERE uploaded_count < count;

  -- Every time zone's hours and days begin on a quarter of an hour.
  CREATE TABLE quarter_hours (
    start_ts INTEGER NOT NULL,
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    recorded_ms INTEGER NOT NULL,
    eda_ms INTEGER NOT NULL,
    stress_ms INTEGER NOT NULL,
    PRIMARY KEY (start_ts, session_id)
  ) WITHOUT ROWID;
  CREATE INDEX quarter_hours_by_session ON quarter_hours (session_id);

  CREATE TABLE peaks (
    ts INTEGER NOT NULL,
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    PRIMARY KEY (ts, session_id)
  ) WITHOUT ROWID;
  CREATE INDEX peaks_by_session ON peaks (session_id);

  CREATE TABLE histogram_pages (
    -- The start of an hour, or -1 for the sum of all hours.
    hour_ts INTEGER NOT NULL,
    page INTEGER NOT NULL,
    recorded_ms INTEGER NOT NULL,
    bins BLOB NOT NULL,
    UNIQUE (hour_ts, page)
  );

  CREATE TABLE mood_entries (
    id TEXT PRIMARY KEY,
    session_id TEXT REFERENCES sessions ON DELETE SET NULL,
    ts INTEGER NOT NULL,
    valence INTEGER NOT NULL,
    arousal INTEGER NOT NULL,
    activity TEXT NOT NULL,
    place TEXT NOT NULL,
    note TEXT NOT NULL,
    -- 1 once the server knows which session it belongs to.
    link_sent INTEGER NOT NULL DEFAULT 0,
    example INTEGER NOT NULL DEFAULT 0,${SYNC_COLUMNS}
  );
  CREATE INDEX mood_entries_by_time ON mood_entries (ts);
  CREATE INDEX mood_entries_by_session ON mood_entries (session_id);
`;

/** For the SET clause of every edit to a session or a mood entry, so that it syncs again. */
export const MARK_EDITED = "revision = revision + 1, sync_state = 'local'";

export const RECORDING_TABLES = ["mood_entries", "peaks", "quarter_hours", "minutes", "histogram_pages", "sessions", "devices"];
