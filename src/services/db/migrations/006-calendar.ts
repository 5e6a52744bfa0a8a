export const CREATE_CALENDAR_TABLE = `
  CREATE TABLE calendar_feed (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    source_url TEXT NOT NULL,
    fetched_at TEXT NOT NULL,
    document TEXT NOT NULL
  );
`;
