import type { DownloadProgress } from '@/domain/resources/download-status';

export type TransferOptions = {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
};

/** The files of the PDF directory. Every `fileName` is relative to it. */
export type PdfFileAdapter = {
  /** Streams `url` to disk. Rejects on any failure or abort, and can leave a partial file. */
  downloadFile: (url: string, fileName: string, options: TransferOptions) => Promise<void>;
  getFileSize: (fileName: string) => Promise<number>;
  readBytes: (fileName: string, offset: number, byteCount: number) => Promise<Uint8Array>;
  listFileNames: () => Promise<string[]>;
  /** Resolves also when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  getFileUri: (fileName: string) => string;
};

export type PdfViewProps = {
  /** A result of `getFileUri`. */
  uri: string;
  title: string;
  /** At 1 a page fits the width of the view. */
  scale: number;
  maxScale: number;
  onLoad: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number) => void;
  onScaleChange: (scale: number) => void;
  onLinkPress: (url: string) => void;
  onError: (error: unknown) => void;
};
