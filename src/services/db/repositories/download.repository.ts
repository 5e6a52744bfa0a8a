import type { SavedPdf } from '@/domain/resources/pdf';

import type { Database } from '../database';

type DownloadRepository = {
  listDownloads: () => Promise<SavedPdf[]>;
  getFileName: (id: string) => Promise<string | undefined>;
  saveDownload: (savedPdf: SavedPdf, downloadedAt: Date) => Promise<void>;
  deleteDownload: (id: string) => Promise<void>;
  deleteAllDownloads: () => Promise<void>;
};

export function createDownloadRepository(database: Database): DownloadRepository {
  return {
    listDownloads: () =>
      database.getRows<SavedPdf>(
        `SELECT id, title, url, file_name AS fileName, size_bytes AS sizeBytes
         FROM downloads ORDER BY rowid`,
      ),
    async getFileName(id) {
      const [row] = await database.getRows<{ file_name: string }>(
        'SELECT file_name FROM downloads WHERE id = ?',
        [id],
      );
      return row?.file_name;
    },
    saveDownload: ({ id, title, url, fileName, sizeBytes }, downloadedAt) =>
      database.runStatement(
        `INSERT OR REPLACE INTO downloads (id, title, url, file_name, size_bytes, downloaded_at)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [id, title, url, fileName, sizeBytes, downloadedAt.toISOString()],
      ),
    deleteDownload: (id) => database.runStatement('DELETE FROM downloads WHERE id = ?', [id]),
    deleteAllDownloads: () => database.runStatement('DELETE FROM downloads'),
  };
}
