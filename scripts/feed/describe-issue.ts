import type { z } from 'zod';

export type FieldProblem = { location: string; message: string };

const TYPE_MESSAGES: Record<string, string> = {
  string: 'Expected text. Put the whole text in double quotes.',
  array: 'Expected a list. Put each entry on its own line, after "- ".',
  object: 'Expected fields. Put each on its own line, as "name: value".',
};

/** Converts `issue`, from a parse with `reportInput`, to a field path and a fix. */
export function describeIssue(issue: z.core.$ZodIssue): FieldProblem[] {
  const location = formatFieldPath(issue.path);

  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({
      location: formatFieldPath([...issue.path, key]),
      message: issue.message,
    }));
  }
  if (issue.input === undefined || issue.input === null) {
    return [{ location, message: describeMissingField(issue.path.at(-1)) }];
  }
  if (issue.code === 'invalid_union') {
    // The only union is that of makeTranslatable: a string, or { en, fr }.
    const optionIssues = issue.errors[isMapping(issue.input) ? 1 : 0] ?? [];
    return optionIssues.flatMap((optionIssue) =>
      describeIssue({ ...optionIssue, path: [...issue.path, ...optionIssue.path] }),
    );
  }
  if (issue.code === 'invalid_type') {
    return [{ location, message: TYPE_MESSAGES[issue.expected] ?? issue.message }];
  }
  return [{ location, message: issue.message }];
}

function isMapping(value: unknown): boolean {
  return typeof value === 'object' && !Array.isArray(value);
}

function describeMissingField(key: PropertyKey | undefined): string {
  if (key === undefined) return 'The file is empty. Add its fields or delete it.';
  if (typeof key !== 'string') return 'The list entry is empty. Add its text or delete it.';
  if (key === 'en') return 'The English text is missing. Add it after "en:".';
  if (key === 'fr') return 'The French text is missing. Add it after "fr:".';
  return `The field is required. Add "${key}:" and its value.`;
}

/** List indexes start at 1, as staff count them: `links[1].url` is the first link. */
function formatFieldPath(fieldPath: readonly PropertyKey[]): string {
  return fieldPath
    .map((key) => (typeof key === 'number' ? `[${key + 1}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');
}
