// Each account has its own row for a course, and all else hangs on that row's `ref`: no query can reach another account's data.
// Long texts stand last in their rows, where SQLite doesn't read them unless asked.
export const FEEDBACK_SCHEMA = `
  CREATE TABLE last_sign_in (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    user_json TEXT NOT NULL,
    signed_in INTEGER NOT NULL
  );

  CREATE TABLE courses (
    ref INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    member INTEGER NOT NULL, -- 0: kept only for the sake of unsent work
    rank INTEGER NOT NULL DEFAULT 0,
    cursor TEXT, -- of the change feed; null until the first page is in
    missing_before INTEGER, -- items below this position are still to be fetched
    read_up_to INTEGER NOT NULL DEFAULT 0, -- ahead of the server's until it has been sent
    json TEXT NOT NULL,
    UNIQUE (account_id, id)
  );

  CREATE TABLE course_items (
    course INTEGER NOT NULL REFERENCES courses ON DELETE CASCADE,
    id TEXT NOT NULL,
    parent_id TEXT,
    kind TEXT NOT NULL,
    position INTEGER NOT NULL,
    stamp INTEGER NOT NULL, -- -1: not the server's copy, but held for the outbox
    author_id TEXT,
    mine INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    pinned INTEGER NOT NULL,
    open_question INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    json TEXT NOT NULL,
    UNIQUE (course, id)
  );
  CREATE INDEX items_in_order ON course_items (course, position, kind, mine, deleted, parent_id);
  CREATE INDEX items_by_parent ON course_items (course, parent_id, kind, deleted, id);
  CREATE INDEX pinned_items ON course_items (course) WHERE pinned;
  CREATE INDEX open_questions ON course_items (course) WHERE open_question;
  CREATE INDEX held_items ON course_items (course) WHERE stamp = -1;

  CREATE TABLE cached_replies (
    course INTEGER NOT NULL REFERENCES courses ON DELETE CASCADE,
    item_id TEXT NOT NULL, -- empty for a reply about the whole course
    route TEXT NOT NULL,
    revision INTEGER,
    fetched_at INTEGER NOT NULL,
    search_text TEXT,
    json TEXT NOT NULL,
    UNIQUE (course, item_id, route)
  );

  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    course INTEGER NOT NULL REFERENCES courses ON DELETE CASCADE,
    item_id TEXT NOT NULL,
    parent_id TEXT,
    action TEXT NOT NULL,
    written_at INTEGER NOT NULL,
    maybe_arrived INTEGER NOT NULL DEFAULT 0,
    failure TEXT,
    summary_json TEXT,
    fields_json TEXT NOT NULL,
    passages_json TEXT
  );

  CREATE TABLE drafts (
    course INTEGER NOT NULL REFERENCES courses ON DELETE CASCADE,
    key TEXT NOT NULL,
    saved_at INTEGER NOT NULL,
    json TEXT NOT NULL,
    UNIQUE (course, key)
  );

  CREATE TABLE reading_places (
    course INTEGER NOT NULL REFERENCES courses ON DELETE CASCADE,
    item_id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (course, item_id)
  ) WITHOUT ROWID;
`;
