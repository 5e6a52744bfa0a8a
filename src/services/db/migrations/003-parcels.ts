export const CREATE_PARCEL_TABLE = `
  CREATE TABLE parcels (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    contents TEXT NOT NULL,
    sent_on TEXT NOT NULL,
    weight_kg REAL,
    tracking_number TEXT,
    status TEXT NOT NULL
  );
`;
