import { z } from 'zod';

import type { ParsedContentFeed } from '@/domain/content/content-feed';
import { isBlank, textSchema } from '@/domain/content/field-schemas';
import { linkSchema, templateItemSchema } from '@/domain/content/item-schemas';

type FieldPath = PropertyKey[];

const FILTERED_ARRAYS: { collection: string; key: string; elementSchema: z.ZodType }[] = [
  { collection: 'tips', key: 'links', elementSchema: linkSchema },
  { collection: 'templates', key: 'items', elementSchema: templateItemSchema },
  { collection: 'offices', key: 'services', elementSchema: textSchema },
];
const OPTIONAL_ARRAY_KEYS = new Set(['links', 'services']);
const URL_KEYS = new Set(['url', 'website', 'calendarFeedUrl']);

/** Describes the items, fields and array elements of `document` that the app omitted. */
export function findOmissions(document: unknown, parsedFeed: ParsedContentFeed): string[] {
  const itemOmissions = parsedFeed.skippedItems.map(({ collection, index, reason }) => {
    const id = getValue(document, [collection, index, 'id']);
    return `${collection}[${index}]${typeof id === 'string' ? ` (${id})` : ''}: ${reason}`;
  });
  // The app keeps an `http:` calendar URL but never requests it.
  const isCalendarInsecure = parsedFeed.feed.calendarFeedUrl?.startsWith('http:');
  return [
    ...itemOmissions,
    ...(isCalendarInsecure ? [describeValue(document, ['calendarFeedUrl'])] : []),
    ...findDroppedFields(document, parsedFeed).map((fieldPath) =>
      describeValue(document, fieldPath),
    ),
    ...findDroppedElements(document).map((fieldPath) => describeValue(document, fieldPath)),
  ];
}

function describeValue(document: unknown, fieldPath: FieldPath): string {
  const location = z.core.toDotPath(fieldPath);
  const value = getValue(document, fieldPath);
  if (value === undefined) return `${location}: missing value`;
  const reason = URL_KEYS.has(String(fieldPath.at(-1))) ? 'unsupported URL' : 'invalid value';
  return `${location}: ${reason} ${JSON.stringify(value)}`;
}

function findDroppedFields(
  document: unknown,
  { feed, skippedItems }: ParsedContentFeed,
): FieldPath[] {
  const itemFieldPaths = Object.keys(feed).flatMap((collection) =>
    listElementPaths(document, [collection])
      .filter(
        (_itemPath, index) =>
          !skippedItems.some((item) => item.collection === collection && item.index === index),
      )
      .flatMap((itemPath, index) =>
        compareFields(document, itemPath, getValue(feed, [collection, index])),
      ),
  );
  return [...compareFields(document, [], feed), ...itemFieldPaths];
}

// Zod removes an unknown key, but keeps the key of a dropped field with the value `undefined`.
function compareFields(document: unknown, fieldPath: FieldPath, parsedValue: unknown): FieldPath[] {
  if (parsedValue === undefined) return isAbsent(document, fieldPath) ? [] : [fieldPath];
  if (typeof parsedValue !== 'object' || parsedValue === null || Array.isArray(parsedValue))
    return [];
  return Object.entries(parsedValue).flatMap(([key, value]) =>
    compareFields(document, [...fieldPath, key], value),
  );
}

function isAbsent(document: unknown, fieldPath: FieldPath): boolean {
  const value = getValue(document, fieldPath);
  if (!Array.isArray(value)) return value === undefined || isBlank(value);
  return value.length === 0 && OPTIONAL_ARRAY_KEYS.has(String(fieldPath.at(-1)));
}

function findDroppedElements(document: unknown): FieldPath[] {
  return FILTERED_ARRAYS.flatMap(({ collection, key, elementSchema }) =>
    listElementPaths(document, [collection])
      .flatMap(addFrenchPath)
      .flatMap((itemPath) => listElementPaths(document, [...itemPath, key]))
      .flatMap((elementPath) => {
        const issue = elementSchema.safeParse(getValue(document, elementPath)).error?.issues[0];
        return issue ? [[...elementPath, ...issue.path]] : [];
      }),
  );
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
