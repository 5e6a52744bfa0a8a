import { z } from 'zod';

import { MAX_CHECKLIST_ITEM_LENGTH, MAX_CHECKLIST_NAME_LENGTH } from './content/item-schemas';
import { toErrorKey } from './validation';

const MAX_NOTE_LENGTH = 2000;

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
// A dash, an asterisk or a number is a marker only before whitespace: "-20 °C boots" has none.
const LIST_MARKER_PATTERN =
  /^\s*(?:[•◦▪‣⁃●☐]|(?:[-–—*]|\d{1,3}[.)])(?=\s|$))?\s*(?:\[[ xX]\](?=\s|$))?/;

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN);
}

const itemTextSchema = z
  .string()
  .overwrite((text) => splitLines(text).join(' '))
  .trim()
  .min(1, toErrorKey('checklists.errors.textRequired'))
  .max(MAX_CHECKLIST_ITEM_LENGTH, toErrorKey('checklists.errors.textTooLong'));

export const checklistNameFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, toErrorKey('checklists.errors.nameRequired'))
    .max(MAX_CHECKLIST_NAME_LENGTH, toErrorKey('checklists.errors.nameTooLong')),
});

export const checklistItemFormSchema = z.object({
  text: itemTextSchema,
  dueDate: z.iso.date().nullable(),
  note: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, toErrorKey('checklists.errors.noteTooLong'))
    .transform((note) => note || null),
});

type ItemLines = { validLines: string[]; overlongLines: string[] };

/** Returns the non-empty lines of `text` without their list markers, partitioned by length. */
export function parseItemLines(text: string): ItemLines {
  const itemLines: ItemLines = { validLines: [], overlongLines: [] };
  for (const rawLine of splitLines(text)) {
    const line = rawLine.replace(LIST_MARKER_PATTERN, '').trim();
    if (itemTextSchema.safeParse(line).success) itemLines.validLines.push(line);
    else if (line) itemLines.overlongLines.push(line);
  }
  return itemLines;
}
