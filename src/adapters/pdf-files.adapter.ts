import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { PDF_DIRECTORY_NAME } from '@/constants/storage';
import type { PdfFileAdapter } from '@/types/pdf';

export function createPdfFileAdapter(): PdfFileAdapter {
  const directory = new Directory(Paths.document, PDF_DIRECTORY_NAME);
  const getFile = (fileName: string): File => new File(directory, fileName);

  return {
    async downloadFile(url, fileName, { signal, onProgress }) {
      directory.create({ idempotent: true });
      await File.downloadFileAsync(url, getFile(fileName), {
        signal,
        // `totalBytes` is -1 for a response without Content-Length.
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress({
            receivedBytes: bytesWritten,
            totalBytes: totalBytes > 0 ? totalBytes : undefined,
          }),
      });
    },
    getFileSize: async (fileName) => getFile(fileName).size,
    async readBytes(fileName, offset, byteCount) {
      const handle = getFile(fileName).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
    getFileUri: (fileName) => getFile(fileName).uri,
  };
}
