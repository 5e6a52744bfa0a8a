import {
  LABELLED_EXTENSION_PATTERN,
  NORTH_AMERICAN_NUMBER_PATTERN,
  SERVICE_CODE_PATTERN,
  SMS_SHORT_CODE_PATTERN,
} from '../phone-number';
import { normalizeSeparators } from '../text-normalization';
import { getDisplayHost } from '../url-policy';

/** `text` is what the reader sees. */
export type TextSpan =
  | { kind: 'text' | 'phoneNumber'; text: string }
  | { kind: 'url'; text: string; url: string }
  | { kind: 'sms'; text: string; shortCode: string; keyword: string };

const MAX_DISPLAYED_URL_LENGTH = 40;

const URL_PATTERN = /https?:\/\/[^\s<>"«»“”]+/;
const CLOSING_PUNCTUATION = new Set(".,;:!?)]'’");
// Ten digits without a hyphen or a dot before the last four may be a meeting id.
const FULL_NUMBER_SOURCE = `(?<!\\w)${NORTH_AMERICAN_NUMBER_PATTERN.source}(?<=[.·-]\\d{4})(?:${LABELLED_EXTENSION_PATTERN.source})?`;
/** "call ", "composez le ", "call 988 or " */
const DIAL_INSTRUCTION_PATTERN =
  /\b(?:call|dial|text|phon|appel|compos|téléphon)[a-z]*(?: ?:| le| au)? (?:[\d-]+,? (?:or|ou|ou le) )?/;
// Without hyphens or a dial instruction, three digits may be a price, a room or a street number.
const SERVICE_CODE_SOURCE = `\\b(?=\\d)(?:(?<![$-])(?=\\d-\\d-)|(?<=${DIAL_INSTRUCTION_PATTERN.source}))${SERVICE_CODE_PATTERN.source}(?!\\w|[.,-]\\d| \\d{3}| ?[$%])`;
const LINK_PATTERN = new RegExp(
  `(${URL_PATTERN.source})|${FULL_NUMBER_SOURCE}|${SERVICE_CODE_SOURCE}`,
  'gi',
);

/** "texting ", "Text the word ", "textez le mot " */
const SMS_VERB_PATTERN = /\b[Tt]ext(?:ing|e[rz]?|ant)? (?:the word |le mot )?/;
/** Captures the keyword. Only upper case tells it from an ordinary word: "text it to …". */
const SMS_KEYWORD_PATTERN = /(?:["“]|« ?)?([A-ZÀ-Ý][A-ZÀ-Ý\d]+)(?:["”]| ?»)?/;
const SMS_INSTRUCTION_PATTERN = new RegExp(
  `${SMS_VERB_PATTERN.source}${SMS_KEYWORD_PATTERN.source} (?:to|au) (${SMS_SHORT_CODE_PATTERN.source})(?!\\w|[.,-]\\d| \\d{3})`,
  'g',
);

/** Returns the length of `candidate` without the punctuation that belongs to its sentence. */
function getUrlLength(candidate: string): number {
  let openParenthesisCount = 0;
  let urlLength = 0;
  for (let index = 0; index < candidate.length; index++) {
    const character = candidate.charAt(index);
    const closesParenthesis = character === ')' && openParenthesisCount > 0;
    if (character === '(') openParenthesisCount++;
    if (closesParenthesis) openParenthesisCount--;
    if (closesParenthesis || !CLOSING_PUNCTUATION.has(character)) urlLength = index + 1;
  }
  return urlLength;
}

function parseUrlCandidate(candidate: string): TextSpan[] {
  const url = candidate.slice(0, getUrlLength(candidate));
  if (!URL.canParse(url)) return [{ kind: 'text', text: candidate }];
  return [
    { kind: 'url', text: url.length > MAX_DISPLAYED_URL_LENGTH ? getDisplayHost(url) : url, url },
    { kind: 'text', text: candidate.slice(url.length) },
  ];
}

/** Splits `text` around each match of `pattern`. `parseMatch` receives the match as typed. */
function splitText(
  text: string,
  pattern: RegExp,
  parseMatch: (matchedText: string, groups: string[]) => TextSpan[],
): TextSpan[] {
  const spans: TextSpan[] = [];
  let endIndex = 0;
  for (const match of normalizeSeparators(text).matchAll(pattern)) {
    spans.push({ kind: 'text', text: text.slice(endIndex, match.index) });
    endIndex = match.index + match[0].length;
    spans.push(...parseMatch(text.slice(match.index, endIndex), match.slice(1)));
  }
  spans.push({ kind: 'text', text: text.slice(endIndex) });
  return spans.filter((span) => span.text !== '');
}

function splitAroundLinks(text: string): TextSpan[] {
  return splitText(text, LINK_PATTERN, (matchedText, [urlCandidate]) =>
    urlCandidate ? parseUrlCandidate(matchedText) : [{ kind: 'phoneNumber', text: matchedText }],
  );
}

function splitAroundSmsInstructions(text: string): TextSpan[] {
  return splitText(text, SMS_INSTRUCTION_PATTERN, (matchedText, [keyword = '', shortCode = '']) => [
    { kind: 'sms', text: matchedText, shortCode, keyword },
  ]);
}

/**
 * Splits `text` around its URLs, North American phone numbers, service codes and instructions to
 * text a keyword to a short code. A URL over `MAX_DISPLAYED_URL_LENGTH` is displayed as its host.
 */
export function parseTextSpans(text: string): TextSpan[] {
  return splitAroundLinks(text).flatMap((span) =>
    span.kind === 'text' ? splitAroundSmsInstructions(span.text) : span,
  );
}
