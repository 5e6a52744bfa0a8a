import type { PdfSource, SavedPdf } from '@/domain/resources/pdf';
import { logError, runInBackground } from '@/lib/logger';
import type { Database } from '@/services/db/database';
import { createDownloadRepository } from '@/services/db/repositories/download.repository';
import type { Adapters } from '@/types/adapters';
import type { TransferOptions } from '@/types/pdf';

import { transferPdf } from './pdf-transfer.service';

type PdfStorage = {
  /** Omits a row whose file is missing. A file without a row is deleted and sets `wasInterrupted`. */
  loadPdfs: () => Promise<{ savedPdfs: SavedPdf[]; wasInterrupted: boolean }>;
  /** Replaces an earlier file of `source` on success, and leaves no new file on failure. */
  savePdf: (source: PdfSource, options: TransferOptions) => Promise<SavedPdf>;
  deletePdf: (savedPdf: SavedPdf) => Promise<void>;
  deleteAllPdfs: () => Promise<void>;
};

/**
 * A PDF is saved when it has both a file and a row. The row is written last, so the file of a
 * download that the end of the process interrupted is an orphan at the next launch.
 */
export function createPdfStorage({ pdfFiles, system }: Adapters, database: Database): PdfStorage {
  const repository = createDownloadRepository(database);
  const activeFileNames = new Set<string>();

  async function deleteFiles(fileNames: Iterable<string>): Promise<void> {
    for (const fileName of fileNames) await pdfFiles.deleteFile(fileName);
  }

  return {
    async loadPdfs() {
      const fileNames = new Set(await pdfFiles.listFileNames());
      const orphanFileNames = new Set([...fileNames].filter((name) => !activeFileNames.has(name)));
      const rows = await repository.listDownloads();
      for (const { fileName } of rows) orphanFileNames.delete(fileName);
      runInBackground('Orphan PDF deletion', deleteFiles(orphanFileNames));
      return {
        savedPdfs: rows.filter(({ fileName }) => fileNames.has(fileName)),
        wasInterrupted: orphanFileNames.size > 0,
      };
    },
    async savePdf({ id, title, url }, options) {
      const fileName = `${system.createUuid()}.pdf`;
      activeFileNames.add(fileName);
      try {
        const sizeBytes = await transferPdf(pdfFiles, { ...options, url, fileName });
        const savedPdf = { id, title, url, fileName, sizeBytes };
        const replacedFileName = await repository.getFileName(id);
        await repository.saveDownload(savedPdf, system.getNow());
        if (replacedFileName) runInBackground('deleteFile', pdfFiles.deleteFile(replacedFileName));
        return savedPdf;
      } catch (error) {
        await pdfFiles.deleteFile(fileName);
        throw error;
      } finally {
        activeFileNames.delete(fileName);
      }
    },
    async deletePdf({ id, fileName }) {
      // The file goes first and decides the result, so that a removal can free a full disk.
      await pdfFiles.deleteFile(fileName);
      await repository
        .deleteDownload(id)
        .catch((error: unknown) => logError('deleteDownload failed', error));
    },
    async deleteAllPdfs() {
      await deleteFiles(await pdfFiles.listFileNames());
      await repository.deleteAllDownloads();
    },
  };
}
