import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { compileContent, type CompiledContent } from './compile-content';
import { ContentError, type ContentProblem } from './content-error';
import { inspectCalendar } from './inspect-calendar';
import { CALENDAR_FILE_NAME } from './source-layout';

/** `compileContent`, plus a check of the ICS file, whose parser is asynchronous. */
export async function validateContent(
  contentDirectory: string,
  now: Date,
): Promise<CompiledContent> {
  const problems = await findCalendarProblems(contentDirectory, now);
  try {
    const content = compileContent(contentDirectory);
    if (problems.length === 0) return content;
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    problems.push(...error.problems);
  }
  throw new ContentError({ contentDirectory, problems });
}

async function findCalendarProblems(
  contentDirectory: string,
  now: Date,
): Promise<ContentProblem[]> {
  const calendarPath = path.join(contentDirectory, CALENDAR_FILE_NAME);
  if (!existsSync(calendarPath)) return [];

  const inspection = await inspectCalendar(readFileSync(calendarPath), now);
  if (inspection.status === 'rejected') {
    return [{ filePath: CALENDAR_FILE_NAME, message: inspection.reason }];
  }
  if (inspection.skippedCount > 0) {
    const message = `The app would skip ${inspection.skippedCount} of its events. Check that each has a valid start and repeat rule, then export the calendar again.`;
    return [{ filePath: CALENDAR_FILE_NAME, message }];
  }
  return [];
}
