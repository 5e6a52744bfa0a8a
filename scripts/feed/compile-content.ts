import { type ContentFeed, parseContentFeed } from '@/domain/content/content-feed';

import { compileCentre } from './compile-centre';
import { compileResources, type FeedFile } from './compile-resources';
import { type CompileContext, ContentError } from './content-error';
import { readCollection, sortByOrder } from './read-collection';
import { checkRootEntries } from './source-layout';
import {
  helpLineSourceSchema,
  mailingDeadlineSourceSchema,
  officeSourceSchema,
  parcelSectionSourceSchema,
  templateSourceSchema,
  tipSourceSchema,
} from './source-schemas';
import { splitTranslations } from './split-translations';

export type CompiledContent = { feed: ContentFeed; files: FeedFile[] };

/**
 * Compiles the sources in `contentDirectory` to a feed with version 0, and lists the files to
 * publish beside it. Writes nothing. Throws a `ContentError` that lists every problem.
 */
export function compileContent(contentDirectory: string): CompiledContent {
  const context: CompileContext = { contentDirectory, problems: [] };
  checkRootEntries(context);
  const { header, files: calendarFiles } = compileCentre(context);
  const tips = readCollection(context, 'tips', tipSourceSchema);
  const templates = readCollection(context, 'templates', templateSourceSchema);
  const { resources, files: pdfFiles } = compileResources(context);
  const offices = readCollection(context, 'offices', officeSourceSchema);
  const parcelSections = readCollection(context, 'parcelSections', parcelSectionSourceSchema);
  const helpLines = readCollection(context, 'helpLines', helpLineSourceSchema);
  const deadlines = readCollection(context, 'mailingDeadlines', mailingDeadlineSourceSchema);
  if (context.problems.length > 0) throw new ContentError(context);

  const collections = {
    tips: sortByOrder(tips).map(splitTranslations),
    templates: templates.map(splitTranslations),
    resources: resources.map(splitTranslations),
    offices: offices.map(splitTranslations),
    parcelSections: sortByOrder(parcelSections).map(splitTranslations),
    helpLines: sortByOrder(helpLines).map(splitTranslations),
    mailingDeadlines: deadlines
      .sort((first, second) => first.date.localeCompare(second.date))
      .map(splitTranslations),
  };

  // The app's schema also strips the source-only fields, such as `filePath`.
  const document = { version: 0, ...splitTranslations(header), ...collections };
  const { feed, skippedItems } = parseContentFeed(document);
  for (const { collection, index, reason } of skippedItems) {
    const filePath = String(collections[collection][index]?.filePath);
    context.problems.push({ filePath, message: `The app would skip this item. ${reason}` });
  }
  if (context.problems.length > 0) throw new ContentError(context);

  return { feed, files: [...pdfFiles, ...calendarFiles] };
}
