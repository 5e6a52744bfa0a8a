import type { z } from 'zod';

import type { CompileContext } from './content-error';
import { readSourceFile } from './read-source-file';
import { type Collection, listSourceFiles, type SourceFile } from './source-layout';

/** Returns the valid items of `collection` and adds the problems of the rest to `context`. */
export function readCollection<Source extends object>(
  context: CompileContext,
  collection: Collection,
  schema: z.ZodType<Source>,
): (SourceFile & Source)[] {
  const items: (SourceFile & Source)[] = [];
  const filePathsById = new Map<string, string>();

  for (const file of listSourceFiles(context, collection)) {
    const otherFilePath = filePathsById.get(file.id);
    if (otherFilePath) {
      const message = `The id "${file.id}" is also used by ${otherFilePath}. Rename the newer file.`;
      context.problems.push({ filePath: file.filePath, message });
    }
    filePathsById.set(file.id, file.filePath);

    const source = readSourceFile(context, file.filePath, schema);
    if (source) items.push({ ...file, ...source });
  }
  return items;
}

/** The sort is stable, so items with the same `order` stay sorted by file name. */
export function sortByOrder<Item extends { order: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.order - second.order);
}
