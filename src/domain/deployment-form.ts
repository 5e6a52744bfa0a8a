import { addYears } from 'date-fns/addYears';
import { z } from 'zod';

import { CLOCK_MODES, ROLES } from './deployment';
import { toErrorKey } from './validation';

const MAX_TITLE_LENGTH = 40;
const MAX_DURATION_YEARS = 3;

export const deploymentFormSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, toErrorKey('clock.errors.titleRequired'))
      .max(MAX_TITLE_LENGTH, toErrorKey('clock.errors.titleTooLong')),
    role: z.enum(ROLES),
    startAt: z.date().nullable(),
    returnAt: z.date().nullable(),
    clockMode: z.enum(CLOCK_MODES),
    /** The stored photo's URI, or that of a photo that was picked and is not stored yet. */
    photoUri: z.string().nullable(),
  })
  .refine(({ startAt, returnAt }) => !startAt || !returnAt || returnAt > startAt, {
    path: ['returnAt'],
    error: toErrorKey('clock.errors.returnBeforeStart'),
  })
  .refine(
    ({ startAt, returnAt }) =>
      !startAt || !returnAt || returnAt <= addYears(startAt, MAX_DURATION_YEARS),
    { path: ['returnAt'], error: toErrorKey('clock.errors.returnTooLate') },
  );

export type DeploymentFormValues = z.infer<typeof deploymentFormSchema>;
