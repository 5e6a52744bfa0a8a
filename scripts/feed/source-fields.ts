import { z } from 'zod';

import { dateSchema, webUrlSchema } from '@/domain/content/field-schemas';
import { ROLES } from '@/domain/deployment';
import { buildTelephoneUrl } from '@/domain/phone-number';
import { normalizePostalCode } from '@/domain/postal-code';
import { normalizeSeparators } from '@/domain/text-normalization';

export type Translated<Value> = { en: Value; fr: Value };

export const textField = z
  .string()
  .trim()
  .min(1, { error: 'The value is empty. Add its text.', abort: true });

/** Text that satisfies `isValid`. `expectation` completes "Expected ..." in the error message. */
export function makeCheckedText(
  isValid: (text: string) => boolean,
  expectation: string,
): z.ZodString {
  return textField.refine(isValid, {
    error: (issue) => `Expected ${expectation}, but found ${JSON.stringify(issue.input)}.`,
  });
}

export function makeLimitedText(maxLength: number): z.ZodString {
  return textField.max(maxLength, `The text exceeds ${maxLength} characters. Shorten it.`);
}

export function makeCoordinate(limit: number, example: string): z.ZodType<number> {
  return makeCheckedText(
    (text) => /^[-+]?\d+(\.\d+)?$/.test(text) && Math.abs(Number(text)) <= limit,
    `decimal degrees from -${limit} to ${limit}, such as ${example}`,
  ).transform(Number);
}

/** Accepts `{ en, fr }`, or one value for both languages. */
export function makeTranslatable<Value>(schema: z.ZodType<Value>): z.ZodType<Translated<Value>> {
  return z.union([
    schema.transform((value) => ({ en: value, fr: value })),
    z.strictObject(
      { en: schema, fr: schema },
      'Expected only "en" and "fr". Put text that contains a comma or a colon in double quotes.',
    ),
  ]);
}

/** Rejects unknown fields: the app would ignore a misspelled one without a warning. */
export function makeStrictObject<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape, z.core.$strict> {
  return z.strictObject(shape, `Unknown field. Use one of: ${Object.keys(shape).join(', ')}.`);
}

export const translatedTextField = makeTranslatable(textField);

export const orderField = makeCheckedText(
  (text) => /^-?\d{1,9}$/.test(text),
  'a whole number, such as 10',
).transform(Number);

export const dateField = makeCheckedText(
  (text) => dateSchema.safeParse(text).success,
  'a date as YYYY-MM-DD, such as 2027-01-31',
);

export const booleanField = z.stringbool('Expected true or false.');

export const roleField = textField
  .toLowerCase()
  .pipe(z.enum(ROLES, `Unknown role. Use one of: ${ROLES.join(', ')}.`));

export const webUrlField = makeCheckedText(
  (text) => webUrlSchema.safeParse(text).success && !/\s/.test(text),
  'a URL that starts with https:// or http:// and has no spaces',
);

const SINGLE_NUMBER_PATTERN = /^\+?(?:[\s().-]*\d){3,15}(?:,?\s*(?:ext\.?|x|poste|local)\s*\d+)?$/i;

export const phoneField = makeCheckedText(
  (text) =>
    SINGLE_NUMBER_PATTERN.test(normalizeSeparators(text)) && buildTelephoneUrl(text) !== null,
  'one phone number in digits, such as 613-555-0100 or 613-555-0100 ext. 12',
);

export const postalCodeField = makeCheckedText(
  (text) => /^(?:[A-Z]\d){3}$/.test(normalizePostalCode(text)),
  'a postal code, such as K7K 5G2',
).transform((text) => normalizePostalCode(text).replace(/^.{3}/, '$& '));
