import {
  LABELLED_EXTENSION_PATTERN,
  NORTH_AMERICAN_NUMBER_PATTERN,
  SERVICE_CODE_PATTERN,
} from '../phone-number';
import { normalizeSeparators } from '../text-normalization';

export type TextSpan = { kind: 'text' | 'url' | 'phoneNumber'; text: string };

// A URL excludes the punctuation that ends its sentence.
const URL_PATTERN = /https?:\/\/[^\s<>]*[^\s<>.,;:!?)»”’]/;
// Ten digits without a hyphen or a period before the last four may be a meeting id.
const FULL_NUMBER_SOURCE = `(?<!\\w)${NORTH_AMERICAN_NUMBER_PATTERN.source}(?<=[.-]\\d{4})(?:${LABELLED_EXTENSION_PATTERN.source})?`;
/** "call ", "composez le ", "call 988 or " */
const DIAL_INSTRUCTION_PATTERN =
  /\b(?:call|dial|text|phon|appel|compos|téléphon)[a-z]*(?: ?:| le| au)? (?:[\d-]+,? (?:or|ou|ou le) )?/;
// Without hyphens or a dial instruction, three digits may be a price, a room or a street number.
const SERVICE_CODE_SOURCE = `\\b(?=\\d)(?:(?<![$-])(?=\\d-\\d-)|(?<=${DIAL_INSTRUCTION_PATTERN.source}))${SERVICE_CODE_PATTERN.source}(?!\\w|[.,-]\\d| \\d{3}| ?[$%])`;
const LINK_PATTERN = new RegExp(
  `(${URL_PATTERN.source})|${FULL_NUMBER_SOURCE}|${SERVICE_CODE_SOURCE}`,
  'gi',
);

function getSpanKind(linkText: string, isUrl: boolean): TextSpan['kind'] {
  if (!isUrl) return 'phoneNumber';
  return URL.canParse(linkText) ? 'url' : 'text';
}

/** Splits `text` around its URLs, North American phone numbers and service codes. */
export function parseTextSpans(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let endIndex = 0;
  for (const match of normalizeSeparators(text).matchAll(LINK_PATTERN)) {
    spans.push({ kind: 'text', text: text.slice(endIndex, match.index) });
    endIndex = match.index + match[0].length;
    const linkText = text.slice(match.index, endIndex);
    spans.push({ kind: getSpanKind(linkText, match[1] !== undefined), text: linkText });
  }
  spans.push({ kind: 'text', text: text.slice(endIndex) });
  return spans.filter((span) => span.text !== '');
}
