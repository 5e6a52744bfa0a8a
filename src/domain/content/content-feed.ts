import { z } from 'zod';

import {
  makeLenient,
  makeOptional,
  makeOptionalArray,
  makeTranslations,
  relativeUrlSchema,
  textSchema,
} from './field-schemas';
import {
  type ChecklistTemplate,
  type HelpLine,
  helpLineSchema,
  type MailingDeadline,
  mailingDeadlineSchema,
  type Office,
  officeSchema,
  type ParcelSection,
  parcelSectionSchema,
  type Resource,
  resourceSchema,
  templateSchema,
  type Tip,
  tipSchema,
} from './item-schemas';

/** The top-level fields that are not collections. */
export const feedHeaderSchema = z.object({
  version: z.int().nonnegative(),
  contactAddress: z.string().trim().pipe(z.email()),
  contactName: makeOptional(textSchema),
  calendarFeedUrl: makeLenient(
    z.union([z.url({ protocol: /^(https?|webcal)$/ }), relativeUrlSchema]),
  ),
  translations: makeTranslations({ contactName: makeLenient(textSchema) }),
});

// Items stay unknown here, so that one invalid item cannot reject the document.
const feedEnvelopeSchema = feedHeaderSchema.extend({
  tips: z.array(z.unknown()),
  templates: makeOptionalArray(z.unknown()),
  resources: makeOptionalArray(z.unknown()),
  offices: makeOptionalArray(z.unknown()),
  parcelSections: makeOptionalArray(z.unknown()),
  helpLines: makeOptionalArray(z.unknown()),
  mailingDeadlines: makeOptionalArray(z.unknown()),
});

type FeedCollections = {
  tips: Tip[];
  templates: ChecklistTemplate[];
  resources: Resource[];
  offices: Office[];
  parcelSections: ParcelSection[];
  helpLines: HelpLine[];
  mailingDeadlines: MailingDeadline[];
};

export type ContentFeed = z.infer<typeof feedHeaderSchema> & FeedCollections;

export const EMPTY_FEED: ContentFeed = {
  version: 0,
  contactAddress: '',
  tips: [],
  templates: [],
  resources: [],
  offices: [],
  parcelSections: [],
  helpLines: [],
  mailingDeadlines: [],
};

type SkippedItem = { collection: keyof FeedCollections; index: number; reason: string };

export type ParsedContentFeed = { feed: ContentFeed; skippedItems: SkippedItem[] };

/** Skips each invalid item and repeated id. Throws a `ZodError` when `document` is not a feed. */
export function parseContentFeed(document: unknown): ParsedContentFeed {
  const envelope = feedEnvelopeSchema.parse(document);
  const skippedItems: SkippedItem[] = [];

  function parseCollection<Item extends { id: string }>(
    collection: keyof FeedCollections,
    itemSchema: z.ZodType<Item>,
  ): Item[] {
    const itemsById = new Map<string, Item>();
    for (const [index, value] of envelope[collection].entries()) {
      const result = itemSchema.safeParse(value);
      if (!result.success) {
        skippedItems.push({ collection, index, reason: formatIssues(result.error) });
      } else if (itemsById.has(result.data.id)) {
        skippedItems.push({ collection, index, reason: `id: "${result.data.id}" is repeated` });
      } else {
        itemsById.set(result.data.id, result.data);
      }
    }
    return [...itemsById.values()];
  }

  const feed = {
    ...envelope,
    tips: parseCollection('tips', tipSchema),
    templates: parseCollection('templates', templateSchema),
    resources: parseCollection('resources', resourceSchema),
    offices: parseCollection('offices', officeSchema),
    parcelSections: parseCollection('parcelSections', parcelSectionSchema),
    helpLines: parseCollection('helpLines', helpLineSchema),
    mailingDeadlines: parseCollection('mailingDeadlines', mailingDeadlineSchema),
  };
  return { feed, skippedItems };
}

function formatIssues(error: z.ZodError): string {
  return error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
}
