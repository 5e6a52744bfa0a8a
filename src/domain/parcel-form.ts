import { z } from 'zod';

import type { LocalDate } from './local-date';
import { PARCEL_STATUSES, type ParcelFields } from './parcel';
import { parseWeightKg } from './parcel-weight';
import { toErrorKey } from './validation';

const MAX_CONTENTS_LENGTH = 200;
const MAX_TRACKING_NUMBER_LENGTH = 40;

export type ParcelFormValues = Omit<ParcelFields, 'weightKg' | 'trackingNumber'> & {
  weightKg: string;
  trackingNumber: string;
};

/** Returns the schema of a parcel that was sent on or before `maxSentOn`. */
export function createParcelFormSchema(
  maxSentOn: LocalDate,
): z.ZodType<ParcelFields, ParcelFormValues> {
  return z.object({
    contents: z
      .string()
      .trim()
      .min(1, toErrorKey('parcels.errors.contentsRequired'))
      .max(MAX_CONTENTS_LENGTH, toErrorKey('parcels.errors.contentsTooLong')),
    sentOn: z.iso
      .date()
      .refine((sentOn) => sentOn <= maxSentOn, toErrorKey('parcels.errors.sentInFuture')),
    weightKg: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || parseWeightKg(text) !== null,
        toErrorKey('parcels.errors.weightInvalid'),
      )
      .transform(parseWeightKg),
    trackingNumber: z
      .string()
      .trim()
      .max(MAX_TRACKING_NUMBER_LENGTH, toErrorKey('parcels.errors.trackingNumberTooLong'))
      .transform((text) => text || null),
    status: z.enum(PARCEL_STATUSES),
  });
}
