import { z } from 'zod';

import { ROLES } from '../deployment';
import { STAGES } from '../deployment-stage';
import {
  dateOrTimestampSchema,
  makeFilteredArray,
  makeLenient,
  makeOptional,
  makeTranslatedArray,
  makeTranslations,
  relativeUrlSchema,
  textSchema,
  webUrlSchema,
} from './field-schemas';

export const MAX_CHECKLIST_NAME_LENGTH = 60;
export const MAX_CHECKLIST_ITEM_LENGTH = 200;

const optionalTextSchema = makeOptional(textSchema);
const translatedTextSchema = makeLenient(textSchema);
const targetRoleSchema = makeOptional(z.enum(ROLES));

export const linkSchema = z.object({ label: textSchema, url: webUrlSchema });

export const tipSchema = z.object({
  id: textSchema,
  stage: z.enum(STAGES),
  targetRole: targetRoleSchema,
  title: textSchema,
  summary: textSchema,
  body: textSchema,
  links: makeOptional(makeFilteredArray(linkSchema)).default([]),
  order: z.int(),
  publishedAt: dateOrTimestampSchema,
  translations: makeTranslations({
    title: translatedTextSchema,
    summary: translatedTextSchema,
    body: translatedTextSchema,
    links: makeTranslatedArray(linkSchema),
  }),
});
export type Tip = z.infer<typeof tipSchema>;

const templateNameSchema = textSchema.max(MAX_CHECKLIST_NAME_LENGTH);
export const templateItemSchema = textSchema.max(MAX_CHECKLIST_ITEM_LENGTH);

export const templateSchema = z.object({
  id: textSchema,
  stage: z.enum(STAGES),
  targetRole: targetRoleSchema,
  name: templateNameSchema,
  items: makeFilteredArray(templateItemSchema),
  translations: makeTranslations({
    name: makeLenient(templateNameSchema),
    items: makeTranslatedArray(templateItemSchema),
  }),
});
export type ChecklistTemplate = z.infer<typeof templateSchema>;

const resourceUrlSchema = z.union([webUrlSchema, relativeUrlSchema]);
const sizeBytesSchema = z.int().nonnegative();

export const resourceSchema = z.object({
  id: textSchema,
  category: textSchema,
  title: textSchema,
  kind: z.enum(['pdf', 'web']),
  url: resourceUrlSchema,
  sizeBytes: makeOptional(sizeBytesSchema),
  translations: makeTranslations({
    category: translatedTextSchema,
    title: translatedTextSchema,
    url: makeLenient(resourceUrlSchema),
    sizeBytes: makeLenient(sizeBytesSchema),
  }),
});
export type Resource = z.infer<typeof resourceSchema>;

// A website with an unsupported scheme is dropped and its office is kept.
const websiteSchema = makeLenient(webUrlSchema);

export const officeSchema = z.object({
  id: textSchema,
  name: textSchema,
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  isLocationApproximate: makeOptional(z.boolean()),
  address: optionalTextSchema,
  city: optionalTextSchema,
  province: optionalTextSchema,
  postalCode: optionalTextSchema,
  phone: optionalTextSchema,
  website: websiteSchema,
  hours: optionalTextSchema,
  services: makeOptional(makeFilteredArray(textSchema)).default([]),
  translations: makeTranslations({
    name: translatedTextSchema,
    address: translatedTextSchema,
    city: translatedTextSchema,
    website: websiteSchema,
    hours: translatedTextSchema,
    services: makeTranslatedArray(textSchema),
  }),
});
export type Office = z.infer<typeof officeSchema>;

export const parcelSectionSchema = z.object({
  id: textSchema,
  heading: textSchema,
  body: textSchema,
  order: z.int(),
  translations: makeTranslations({ heading: translatedTextSchema, body: translatedTextSchema }),
});
export type ParcelSection = z.infer<typeof parcelSectionSchema>;

export const helpLineSchema = z.object({
  id: textSchema,
  name: textSchema,
  description: textSchema,
  phone: textSchema,
  internationalPhone: optionalTextSchema,
  smsNumber: optionalTextSchema,
  smsKeyword: optionalTextSchema,
  translations: makeTranslations({
    name: translatedTextSchema,
    description: translatedTextSchema,
    smsKeyword: translatedTextSchema,
  }),
});
export type HelpLine = z.infer<typeof helpLineSchema>;

export const mailingDeadlineSchema = z.object({
  id: textSchema,
  title: textSchema,
  date: dateOrTimestampSchema,
  translations: makeTranslations({ title: translatedTextSchema }),
});
export type MailingDeadline = z.infer<typeof mailingDeadlineSchema>;
