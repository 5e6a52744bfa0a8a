// `due_date` is a local date, YYYY-MM-DD.
export const CREATE_CHECKLIST_TABLES = `
  CREATE TABLE checklists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    stage TEXT,
    template_id TEXT,
    position INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE checklist_items (
    id TEXT PRIMARY KEY,
    checklist_id TEXT NOT NULL REFERENCES checklists (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    done INTEGER NOT NULL,
    due_date TEXT,
    note TEXT,
    position INTEGER NOT NULL
  );

  CREATE INDEX checklist_items_by_checklist ON checklist_items (checklist_id, position);
`;
