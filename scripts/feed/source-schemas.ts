import { z } from 'zod';

import { feedHeaderSchema } from '@/domain/content/content-feed';
import { makeOptional, makeOptionalArray } from '@/domain/content/field-schemas';
import {
  MAX_CHECKLIST_ITEM_LENGTH,
  MAX_CHECKLIST_NAME_LENGTH,
} from '@/domain/content/item-schemas';

import {
  booleanField,
  dateField,
  makeCheckedText,
  makeCoordinate,
  makeLimitedText,
  makeStrictObject,
  makeTranslatable,
  orderField,
  phoneField,
  postalCodeField,
  roleField,
  textField,
  translatedTextField,
  webUrlField,
} from './source-fields';

const translatedUrlField = makeTranslatable(webUrlField);

export const centreSourceSchema = makeStrictObject({
  contactAddress: makeCheckedText(
    (text) => feedHeaderSchema.shape.contactAddress.safeParse(text).success,
    'one e-mail address',
  ),
  contactName: makeOptional(translatedTextField),
  calendarFeedUrl: makeOptional(
    makeCheckedText(
      (text) => /^(?:https|webcal):\/\/\S+$/.test(text) && URL.canParse(text),
      'a URL that starts with https:// or webcal:// and has no spaces',
    ),
  ),
});

export const tipSourceSchema = makeStrictObject({
  order: orderField,
  publishedAt: dateField,
  targetRole: makeOptional(roleField),
  title: translatedTextField,
  summary: translatedTextField,
  body: translatedTextField,
  links: makeOptionalArray(
    makeStrictObject({ label: translatedTextField, url: translatedUrlField }),
  ),
});

export const templateSourceSchema = makeStrictObject({
  targetRole: makeOptional(roleField),
  name: makeTranslatable(makeLimitedText(MAX_CHECKLIST_NAME_LENGTH)),
  items: z
    .array(makeTranslatable(makeLimitedText(MAX_CHECKLIST_ITEM_LENGTH)))
    .min(1, 'The list is empty. Add at least one item.'),
});

export const resourceSourceSchema = makeStrictObject({
  order: orderField,
  category: translatedTextField,
  title: translatedTextField,
  url: makeOptional(translatedUrlField),
  pdfUrl: makeOptional(
    makeTranslatable(
      webUrlField.startsWith('https://', 'The app downloads only over HTTPS. Use an https:// URL.'),
    ),
  ),
  file: makeOptional(translatedTextField),
}).refine(
  ({ url, pdfUrl, file }) => [url, pdfUrl, file].filter(Boolean).length === 1,
  'Set exactly one of "url" (a web page), "file" (a PDF in files/) and "pdfUrl" (a PDF on another site).',
);
export type ResourceSource = z.infer<typeof resourceSourceSchema>;

export const officeSourceSchema = makeStrictObject({
  name: translatedTextField,
  latitude: makeCoordinate(90, '44.22976'),
  longitude: makeCoordinate(180, '-76.48098'),
  isLocationApproximate: makeOptional(booleanField),
  address: makeOptional(translatedTextField),
  city: makeOptional(translatedTextField),
  province: makeOptional(textField),
  postalCode: makeOptional(postalCodeField),
  phone: makeOptional(phoneField),
  website: makeOptional(translatedUrlField),
  hours: makeOptional(translatedTextField),
  services: makeOptionalArray(translatedTextField),
});

export const parcelSectionSourceSchema = makeStrictObject({
  order: orderField,
  heading: translatedTextField,
  body: translatedTextField,
});

export const helpLineSourceSchema = makeStrictObject({
  order: orderField,
  name: translatedTextField,
  description: translatedTextField,
  phone: phoneField,
  internationalPhone: makeOptional(phoneField),
  smsNumber: makeOptional(phoneField),
  smsKeyword: makeOptional(translatedTextField),
}).refine(({ smsNumber, smsKeyword }) => !smsKeyword || smsNumber, {
  path: ['smsKeyword'],
  error: 'A keyword needs a number to send it to. Add "smsNumber:".',
});

export const mailingDeadlineSourceSchema = makeStrictObject({
  title: translatedTextField,
  date: dateField,
});
