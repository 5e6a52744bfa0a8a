import type { Resource } from '../content/item-schemas';
import { canLoadUrl } from '../url-policy';
import type { PdfSource, SavedPdf } from './pdf';

export type ResourceEntry =
  | { type: 'download'; resource: PdfSource }
  | { type: 'link'; resource: Resource };

/** `category` is null for the saved PDFs that the feed does not list. */
export type ResourceGroup = { category: string | null; entries: ResourceEntry[] };

/** False for a PDF at a URL that the app may not load, which opens in the system browser. */
function isDownloadable(resource: Resource, feedUrl: string | null): boolean {
  return resource.kind === 'pdf' && canLoadUrl(resource.url, feedUrl);
}

/** Groups `resources` by category in feed order, followed by the remaining `savedPdfs`. */
export function groupResources(
  resources: readonly Resource[],
  savedPdfs: ReadonlyMap<string, SavedPdf>,
  feedUrl: string | null,
): ResourceGroup[] {
  const groups = new Map<string | null, ResourceGroup>();
  const unlistedPdfs = new Map(savedPdfs);

  function addEntry(category: string | null, entry: ResourceEntry): void {
    const group = groups.get(category) ?? { category, entries: [] };
    group.entries.push(entry);
    groups.set(category, group);
  }

  for (const resource of resources) {
    const type = isDownloadable(resource, feedUrl) ? 'download' : 'link';
    addEntry(resource.category, { type, resource });
    if (type === 'download') unlistedPdfs.delete(resource.id);
  }
  for (const resource of unlistedPdfs.values()) addEntry(null, { type: 'download', resource });
  return [...groups.values()];
}

/** Returns every PDF that the viewer may open. Where an id repeats, the feed's entry comes first. */
export function listPdfSources(
  resources: readonly Resource[],
  { savedPdfs, linkedPdfs }: Record<'savedPdfs' | 'linkedPdfs', ReadonlyMap<string, PdfSource>>,
  feedUrl: string | null,
): PdfSource[] {
  return [
    ...resources.filter((resource) => isDownloadable(resource, feedUrl)),
    ...savedPdfs.values(),
    ...linkedPdfs.values(),
  ];
}
