import { type Document, type ErrorCode, isPair, parseDocument, visit, type YAMLError } from 'yaml';

type YamlProblem = { lineNumber: number; message: string };

export type YamlResult =
  | { status: 'success'; value: unknown }
  | { status: 'invalid'; problems: YamlProblem[] };

const QUOTE_FIX = 'Put the whole text in double quotes.';
const COMMENT_FIX = 'Put the whole text in double quotes, or move the comment to its own line.';
const LITERAL_FIX = 'Put "|" after the field name, as in "en: |", and the text below it.';
const INDENT_FIX = 'Check the quotes and the indentation of this line and the line before it.';

const SYNTAX_MESSAGES: Partial<Record<ErrorCode, string>> = {
  BLOCK_AS_IMPLICIT_KEY:
    'Unquoted ": " inside a value. Put the whole text in double quotes, or, if it has no colon, correct the indentation of the next line.',
  BLOCK_IN_FLOW: `Unquoted ": " inside a value. ${QUOTE_FIX}`,
  BAD_SCALAR_START: `The text starts with a reserved character. ${QUOTE_FIX}`,
  DUPLICATE_KEY: 'The field is repeated. Keep only one.',
  TAB_AS_INDENT: 'The line is indented with a tab. Indent with spaces.',
  MULTIPLE_DOCS: '"---" starts a second item. Put each item in its own file.',
};

// A "#" after the value of one of these fields can only be a comment.
const NON_TEXT_FIELDS = new Set([
  'order',
  'publishedAt',
  'date',
  'targetRole',
  'latitude',
  'longitude',
  'isLocationApproximate',
]);

// The indentation, list marker and key of a line. The bound on the key limits backtracking.
const LINE_PREFIX_PATTERN = /^[ \u00A0-]*(?:\w{1,40}:\u00A0)?/gm;

/** Reads each scalar as a string or `null`, so that quoting a date or a number changes nothing. */
export function parseYaml(sourceText: string): YamlResult {
  const text = normalizeText(sourceText);
  if (text.startsWith('```')) {
    const message = 'A Markdown code fence was copied with the example. Delete the "```" lines.';
    return { status: 'invalid', problems: [{ lineNumber: 1, message }] };
  }

  const document = parseDocument(text, {
    schema: 'failsafe',
    customTags: ['null'],
    prettyErrors: false,
  });

  // Errors after the first are usually its consequences.
  const [error] = document.errors;
  if (error) {
    const message = SYNTAX_MESSAGES[error.code] ?? `Invalid YAML: ${error.message}. ${INDENT_FIX}`;
    const lineNumber = getLineNumber(text, findErrorOffset(document, error));
    return { status: 'invalid', problems: [{ lineNumber, message }] };
  }

  const problems = findMisreadText(document, text);
  if (problems.length > 0) return { status: 'invalid', problems };
  return { status: 'success', value: document.toJS() };
}

// Text pasted from a web page can have no-break spaces in its indentation or after a key.
function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(LINE_PREFIX_PATTERN, (prefix) => prefix.replaceAll('\u00A0', ' '));
}

// The parser reports an unclosed quote where it stops reading, often at the end of the file.
function findErrorOffset(document: Document, { code, pos: [errorOffset] }: YAMLError): number {
  if (code !== 'MISSING_CHAR') return errorOffset;
  let offset = errorOffset;
  visit(document, {
    Scalar(_key, { range, type }) {
      if (type?.startsWith('QUOTE') && range?.[1] === errorOffset) offset = range[0];
    },
  });
  return offset;
}

/** Finds unquoted text that YAML folds, or reads in part as a comment, anchor, alias or tag. */
function findMisreadText(document: Document, text: string): YamlProblem[] {
  const problems: YamlProblem[] = [];

  function addProblem(offset: number, cause: string, fix = QUOTE_FIX): void {
    problems.push({ lineNumber: getLineNumber(text, offset), message: `${cause} ${fix}` });
  }

  visit(document, {
    Alias(_key, node) {
      addProblem(node.range?.[0] ?? 0, 'The text starts with "*".');
    },
    Scalar(_key, node, ancestors) {
      const [startOffset, endOffset] = node.range ?? [0, 0];
      const parent = ancestors.at(-1);
      const isText = !(isPair(parent) && NON_TEXT_FIELDS.has(String(parent.key)));
      const isFolded = node.type === 'PLAIN' || node.type === 'BLOCK_FOLDED';
      if (node.anchor || node.tag) {
        addProblem(startOffset, 'The text starts with "&" or "!".');
      } else if (isText && node.type === 'PLAIN' && /^[ \t]*#/.test(text.slice(endOffset))) {
        addProblem(endOffset, `Unquoted " #" ends the text after "${node.source}".`, COMMENT_FIX);
      } else if (isFolded && /\n\s*(?:\n|- )/.test(text.slice(startOffset, endOffset).trim())) {
        addProblem(startOffset, 'The paragraphs or bullets would be joined.', LITERAL_FIX);
      }
    },
  });
  return problems;
}

function getLineNumber(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length;
}
