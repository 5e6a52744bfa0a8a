import { z } from 'zod';

import type { ParsedContentFeed } from '@/domain/content/content-feed';
import { webUrlSchema } from '@/domain/content/field-schemas';

type FieldPath = (string | number)[];

/** Describes the items that the app skipped in `document` and the URLs that it dropped. */
export function findOmissions(document: unknown, parsedFeed: ParsedContentFeed): string[] {
  const itemOmissions = parsedFeed.skippedItems.map(({ collection, index, reason }) => {
    const id = getValue(document, [collection, index, 'id']);
    return `${collection}[${index}]${typeof id === 'string' ? ` (${id})` : ''}: ${reason}`;
  });
  const urlOmissions = findDroppedUrls(document, parsedFeed).map(
    (fieldPath) =>
      `${z.core.toDotPath(fieldPath)}: unsupported URL ${JSON.stringify(getValue(document, fieldPath))}`,
  );
  return [...itemOmissions, ...urlOmissions];
}

// The app keeps the item around a dropped URL, so `skippedItems` does not mention it.
function findDroppedUrls(document: unknown, { feed }: ParsedContentFeed): FieldPath[] {
  const linkPaths = listElementPaths(document, ['tips'])
    .flatMap(addFrenchPath)
    .flatMap((tipPath) => listElementPaths(document, [...tipPath, 'links']))
    .map((linkPath) => [...linkPath, 'url']);
  const websitePaths = listElementPaths(document, ['offices'])
    .flatMap(addFrenchPath)
    .map((officePath) => [...officePath, 'website']);

  const droppedPaths = [...linkPaths, ...websitePaths].filter(
    (fieldPath) => !webUrlSchema.safeParse(getValue(document, fieldPath)).success,
  );
  if (!feed.calendarFeedUrl) droppedPaths.push(['calendarFeedUrl']);
  return droppedPaths.filter((fieldPath) => Boolean(getValue(document, fieldPath)));
}

function addFrenchPath(itemPath: FieldPath): FieldPath[] {
  return [itemPath, [...itemPath, 'translations', 'fr']];
}

function listElementPaths(document: unknown, arrayPath: FieldPath): FieldPath[] {
  const value = getValue(document, arrayPath);
  return Array.isArray(value) ? value.map((_element, index) => [...arrayPath, index]) : [];
}

function getValue(value: unknown, [key, ...remainingPath]: FieldPath): unknown {
  if (key === undefined) return value;
  if (typeof value !== 'object' || value === null) return undefined;
  return getValue(Reflect.get(value, key), remainingPath);
}
