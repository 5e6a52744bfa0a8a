import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { z } from 'zod';

import { type CompileContext, ENCODING_MESSAGE } from './content-error';
import { describeIssue } from './describe-issue';
import { parseYaml } from './parse-yaml';

/** Returns `undefined`, and adds to `context.problems`, when the file does not match `schema`. */
export function readSourceFile<Source>(
  { contentDirectory, problems }: CompileContext,
  filePath: string,
  schema: z.ZodType<Source>,
): Source | undefined {
  const bytes = readFileSync(path.join(contentDirectory, filePath));
  if (!isUtf8(bytes)) {
    problems.push({ filePath, message: ENCODING_MESSAGE });
    return undefined;
  }

  const yamlResult = parseYaml(new TextDecoder().decode(bytes));
  if (yamlResult.status === 'invalid') {
    for (const { lineNumber, message } of yamlResult.problems) {
      problems.push({ filePath, location: `line ${lineNumber}`, message });
    }
    return undefined;
  }

  const result = schema.safeParse(yamlResult.value, { reportInput: true });
  for (const fieldProblem of result.error?.issues.flatMap(describeIssue) ?? []) {
    problems.push({ filePath, ...fieldProblem });
  }
  return result.data;
}
