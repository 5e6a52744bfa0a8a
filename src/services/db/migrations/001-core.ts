// A `singleton` primary key limits a table to one row. Instants are ISO 8601 strings in UTC.
export const CREATE_CORE_TABLES = `
  CREATE TABLE device_profile (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    install_id TEXT NOT NULL,
    is_onboarded INTEGER NOT NULL,
    language TEXT NOT NULL,
    appearance TEXT NOT NULL,
    push_enabled INTEGER NOT NULL,
    reminder_time TEXT NOT NULL
  );

  CREATE TABLE deployment (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    role TEXT NOT NULL,
    start_at TEXT,
    return_at TEXT,
    clock_mode TEXT NOT NULL,
    photo_file_name TEXT,
    created_at TEXT NOT NULL
  );

  CREATE TABLE tip_states (
    tip_id TEXT PRIMARY KEY,
    read_at TEXT,
    bookmarked INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE content_feed (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    fetched_at TEXT NOT NULL,
    document TEXT NOT NULL
  );
`;
