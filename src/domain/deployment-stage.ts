import { addDays } from 'date-fns/addDays';

import type { DeploymentDates } from './deployment';

export const STAGES = ['pre', 'departure', 'mid', 'preReunion', 'reunion', 'post'] as const;
export type Stage = (typeof STAGES)[number];

export const DEPARTURE_DAYS = 7;
export const PRE_REUNION_DAYS = 30;
export const REUNION_DAYS = 30;

/** The intervals overlap in a short deployment, so the order of the conditions decides. */
export function calculateStage({ startAt, returnAt }: DeploymentDates, now: Date): Stage {
  if (!startAt && !returnAt) return 'pre';
  if (returnAt && now > addDays(returnAt, REUNION_DAYS)) return 'post';
  if (returnAt && now >= returnAt) return 'reunion';
  if (startAt && now < startAt) return 'pre';
  if (startAt && now < addDays(startAt, DEPARTURE_DAYS)) return 'departure';
  if (returnAt && now > addDays(returnAt, -PRE_REUNION_DAYS)) return 'preReunion';
  return 'mid';
}
