export const CREATE_CONTACT_DRAFT_TABLE = `
  CREATE TABLE contact_draft (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    topic TEXT NOT NULL,
    message TEXT NOT NULL,
    reply_address TEXT NOT NULL
  );
`;
