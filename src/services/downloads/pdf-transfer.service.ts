import { exceedsSizeLimit, MAX_PDF_MEGABYTES } from '@/domain/resources/download-size';
import { isCompletePdf, MARKER_SEARCH_BYTES } from '@/domain/resources/pdf';
import type { PdfFileAdapter, TransferOptions } from '@/types/pdf';

const STALL_TIMEOUT_MS = 30_000;

type Transfer = TransferOptions & { url: string; fileName: string };

export class PdfTooLargeError extends Error {
  constructor(byteCount: number) {
    super(`byteCount ${byteCount} exceeds MAX_PDF_MEGABYTES (${MAX_PDF_MEGABYTES})`);
  }
}

/** Adds the stall timeout and the size limit, which the adapter does not have. */
async function downloadWithinLimits(
  pdfFiles: PdfFileAdapter,
  { url, fileName, signal, onProgress }: Transfer,
): Promise<void> {
  const controller = new AbortController();
  let limitError: Error | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function abortTransfer(error: Error): void {
    limitError ??= error;
    controller.abort();
  }

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () => abortTransfer(new Error(`No data within STALL_TIMEOUT_MS (${STALL_TIMEOUT_MS})`)),
      STALL_TIMEOUT_MS,
    );
  }

  signal.addEventListener('abort', () => controller.abort());
  restartStallTimer();
  try {
    await pdfFiles.downloadFile(url, fileName, {
      signal: controller.signal,
      onProgress(progress) {
        restartStallTimer();
        const byteCount = Math.max(progress.receivedBytes, progress.totalBytes ?? 0);
        if (exceedsSizeLimit(byteCount)) abortTransfer(new PdfTooLargeError(byteCount));
        else onProgress(progress);
      },
    });
  } catch (error) {
    throw limitError ?? error;
  } finally {
    clearTimeout(stallTimer);
  }
  // The last progress event can arrive after the transfer, when an abort has no effect.
  if (limitError) throw limitError;
}

/** Downloads and validates a PDF, and resolves to its size. A rejection can leave a partial file. */
export async function transferPdf(pdfFiles: PdfFileAdapter, transfer: Transfer): Promise<number> {
  await downloadWithinLimits(pdfFiles, transfer);

  const { fileName } = transfer;
  const sizeBytes = await pdfFiles.getFileSize(fileName);
  const byteCount = Math.min(sizeBytes, MARKER_SEARCH_BYTES);
  const firstBytes = await pdfFiles.readBytes(fileName, 0, byteCount);
  const lastBytes = await pdfFiles.readBytes(fileName, sizeBytes - byteCount, byteCount);
  if (!isCompletePdf(firstBytes, lastBytes)) {
    throw new Error(`The response (${sizeBytes} bytes) lacks the PDF header or trailer`);
  }
  return sizeBytes;
}
