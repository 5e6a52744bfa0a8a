import { existsSync } from 'node:fs';
import path from 'node:path';

import type { FeedFile } from './compile-resources';
import type { CompileContext } from './content-error';
import { readSourceFile } from './read-source-file';
import { CALENDAR_FILE_NAME, CENTRE_FILE_NAME } from './source-layout';
import { centreSourceSchema } from './source-schemas';

/** Returns the feed's top-level fields, still with `{ en, fr }` values, and the ICS file if any. */
export function compileCentre(context: CompileContext): { header: object; files: FeedFile[] } {
  if (!existsSync(path.join(context.contentDirectory, CENTRE_FILE_NAME))) {
    const message = 'The file is missing. Create it with "contactAddress:" and an e-mail address.';
    context.problems.push({ filePath: CENTRE_FILE_NAME, message });
    return { header: {}, files: [] };
  }

  const centre = readSourceFile(context, CENTRE_FILE_NAME, centreSourceSchema);
  const calendarPath = path.resolve(context.contentDirectory, CALENDAR_FILE_NAME);
  if (!existsSync(calendarPath)) return { header: { ...centre }, files: [] };

  if (centre?.calendarFeedUrl) {
    const message = `The feed has one calendar. Delete either this field or ${CALENDAR_FILE_NAME}.`;
    context.problems.push({ filePath: CENTRE_FILE_NAME, location: 'calendarFeedUrl', message });
  }
  return {
    header: { ...centre, calendarFeedUrl: `./${CALENDAR_FILE_NAME}` },
    files: [{ sourcePath: calendarPath, outputPath: CALENDAR_FILE_NAME }],
  };
}
