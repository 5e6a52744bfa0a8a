import { capitalizeText } from '../text-normalization';

/** A PDF that can be downloaded: a resource of the feed, or the target of a link. */
export type PdfSource = { id: string; title: string; url: string; sizeBytes?: number };

/** `fileName` is relative to the PDF directory, whose path changes on iOS updates. */
export type SavedPdf = Required<PdfSource> & { fileName: string };

/** True when the feed names another file for `source`: a revision, or another language's edition. */
export function hasUpdate(source: PdfSource, savedPdf: SavedPdf | undefined): boolean {
  return savedPdf !== undefined && savedPdf.url !== source.url;
}

/** How many bytes at each end of a file `isCompletePdf` needs. */
export const MARKER_SEARCH_BYTES = 4096;

function containsMarker(bytes: Uint8Array, marker: string): boolean {
  return String.fromCharCode(...bytes).includes(marker);
}

/** False for another file type, such as a Wi-Fi sign-in page, and for a truncated PDF. */
export function isCompletePdf(firstBytes: Uint8Array, lastBytes: Uint8Array): boolean {
  return containsMarker(firstBytes, '%PDF-') && containsMarker(lastBytes, '%%EOF');
}

function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    // A valid URL can contain a percent sign that starts no UTF-8 sequence.
    return segment;
  }
}

/** Derives a title from the file name in `url`: "Family_care-plan.pdf" gives "Family care plan". */
export function derivePdfTitle(url: string): string {
  const { pathname, hostname } = new URL(url);
  const title = decodeSegment(pathname.slice(pathname.lastIndexOf('/') + 1))
    .replace(/\.pdf$/i, '')
    .replace(/[-_\s]+/g, ' ')
    .trim();
  return title ? capitalizeText(title) : hostname;
}
