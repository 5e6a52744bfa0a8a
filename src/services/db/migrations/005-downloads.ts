// `id` is a resource's id in the feed, or a UUID for a PDF that a link led to. A row has its own
// `title` and `url` because it outlives the resource.
export const CREATE_DOWNLOAD_TABLE = `
  CREATE TABLE downloads (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    url TEXT NOT NULL,
    file_name TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    downloaded_at TEXT NOT NULL
  );
`;
