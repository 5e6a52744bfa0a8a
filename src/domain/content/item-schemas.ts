import { z } from 'zod';

import { ROLES } from '../deployment';
import { STAGES } from '../deployment-stage';
import {
  dateSchema,
  makeOptional,
  makeOptionalArray,
  makeTranslations,
  relativeUrlSchema,
  textSchema,
  webUrlSchema,
} from './field-schemas';

export const MAX_CHECKLIST_NAME_LENGTH = 60;
export const MAX_CHECKLIST_ITEM_LENGTH = 200;

const optionalTextSchema = makeOptional(textSchema);
const targetRoleSchema = makeOptional(z.enum(ROLES));

// A link with an unsupported scheme is dropped and its tip is kept.
const linksSchema = z
  .array(z.object({ label: textSchema, url: z.string().trim() }))
  .transform((links) => links.filter((link) => webUrlSchema.safeParse(link.url).success));

export const tipSchema = z.object({
  id: textSchema,
  stage: z.enum(STAGES),
  targetRole: targetRoleSchema,
  title: textSchema,
  summary: textSchema,
  body: textSchema,
  links: makeOptional(linksSchema).default([]),
  order: z.int(),
  publishedAt: dateSchema,
  translations: makeTranslations({
    title: optionalTextSchema,
    summary: optionalTextSchema,
    body: optionalTextSchema,
    links: makeOptional(linksSchema),
  }),
});
export type Tip = z.infer<typeof tipSchema>;

const templateNameSchema = textSchema.max(MAX_CHECKLIST_NAME_LENGTH);
const templateItemsSchema = z.array(textSchema.max(MAX_CHECKLIST_ITEM_LENGTH));

export const templateSchema = z.object({
  id: textSchema,
  stage: z.enum(STAGES),
  targetRole: targetRoleSchema,
  name: templateNameSchema,
  items: templateItemsSchema,
  translations: makeTranslations({
    name: makeOptional(templateNameSchema),
    items: makeOptional(templateItemsSchema),
  }),
});
export type ChecklistTemplate = z.infer<typeof templateSchema>;

const resourceUrlSchema = z.union([webUrlSchema, relativeUrlSchema]);
const sizeBytesSchema = makeOptional(z.int().nonnegative());

export const resourceSchema = z.object({
  id: textSchema,
  category: textSchema,
  title: textSchema,
  kind: z.enum(['pdf', 'web']),
  url: resourceUrlSchema,
  sizeBytes: sizeBytesSchema,
  translations: makeTranslations({
    category: optionalTextSchema,
    title: optionalTextSchema,
    url: makeOptional(resourceUrlSchema),
    sizeBytes: sizeBytesSchema,
  }),
});
export type Resource = z.infer<typeof resourceSchema>;

// A website with an unsupported scheme is dropped and its office is kept.
const websiteSchema = webUrlSchema.optional().catch(undefined);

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
  services: makeOptionalArray(textSchema),
  translations: makeTranslations({
    name: optionalTextSchema,
    address: optionalTextSchema,
    city: optionalTextSchema,
    website: websiteSchema,
    hours: optionalTextSchema,
    services: makeOptional(z.array(textSchema)),
  }),
});
export type Office = z.infer<typeof officeSchema>;

export const parcelSectionSchema = z.object({
  id: textSchema,
  heading: textSchema,
  body: textSchema,
  order: z.int(),
  translations: makeTranslations({ heading: optionalTextSchema, body: optionalTextSchema }),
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
    name: optionalTextSchema,
    description: optionalTextSchema,
    smsKeyword: optionalTextSchema,
  }),
});
export type HelpLine = z.infer<typeof helpLineSchema>;

export const mailingDeadlineSchema = z.object({
  id: textSchema,
  title: textSchema,
  date: dateSchema,
  translations: makeTranslations({ title: optionalTextSchema }),
});
export type MailingDeadline = z.infer<typeof mailingDeadlineSchema>;
