import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import type { ConnectionType } from '@/types/network';

import type { PdfSource } from './pdf';

export const MAX_PDF_MEGABYTES = 200;
const MAX_UNCONFIRMED_CELLULAR_BYTES = 25 * BYTES_PER_MEGABYTE;

/** `byteCount` is a lower bound unless `isExact`. */
export type TotalSize = { byteCount: number; isExact: boolean };

export function exceedsSizeLimit(sizeBytes = 0): boolean {
  return sizeBytes > MAX_PDF_MEGABYTES * BYTES_PER_MEGABYTE;
}

export function sumSizes(sources: readonly PdfSource[]): TotalSize {
  return {
    byteCount: sources.reduce((sum, { sizeBytes = 0 }) => sum + sizeBytes, 0),
    isExact: sources.every(({ sizeBytes }) => Boolean(sizeBytes)),
  };
}

/** An unknown size also needs confirmation, because it can exceed the threshold. */
export function needsConfirmation(size: TotalSize, connectionType: ConnectionType): boolean {
  if (connectionType !== 'cellular') return false;
  return !size.isExact || size.byteCount > MAX_UNCONFIRMED_CELLULAR_BYTES;
}
