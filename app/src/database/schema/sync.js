export const SYNC_SCHEMA = `
  CREATE TABLE participations (
    account_id TEXT PRIMARY KEY,
    participant_json TEXT,
    -- The latest server-side deletion that this phone knows of, by the server's clock and by its own.
    deletion_stamp INTEGER,
    deleted_at INTEGER,
    last_sync_at INTEGER
  ) WITHOUT ROWID;

  CREATE TABLE recommendations (account_id TEXT PRIMARY KEY, list_json TEXT NOT NULL) WITHOUT ROWID;
`;
