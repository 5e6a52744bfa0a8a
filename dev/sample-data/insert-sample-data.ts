import { addDays } from 'date-fns/addDays';

import type { ClockMode, Deployment, Role } from '@/domain/deployment';
import { parseLocalDate, toLocalDate } from '@/domain/local-date';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import type { Database } from '@/services/db/database';
import { createDeploymentRepository } from '@/services/db/repositories/deployment.repository';
import { createProfileRepository } from '@/services/db/repositories/profile.repository';

import { insertSampleChecklists } from './sample-checklists';
import { insertSampleParcels } from './sample-parcels';

/** Dates are days from today, at noon; null leaves a date unset. */
type SampleDeployment = {
  startDay?: number | null;
  returnDay?: number | null;
  title?: string;
  role?: Role;
  clockMode?: ClockMode;
};

export type SampleDataOptions = {
  /** The default is 87 days from the return. Null inserts no deployment. */
  deployment?: SampleDeployment | null;
  preferences?: Partial<Preferences>;
  /** Checklists and parcels, as a multiple of a usual household's. The default is none. */
  recordScale?: number;
};

function buildDeployment(
  now: Date,
  { startDay = -94, returnDay = 87, ...fields }: SampleDeployment,
): Deployment {
  const noon = parseLocalDate(toLocalDate(now));
  return {
    id: crypto.randomUUID(),
    title: 'Until Sam is home',
    role: 'family',
    clockMode: 'days',
    startAt: startDay === null ? null : addDays(noon, startDay),
    returnAt: returnDay === null ? null : addDays(noon, returnDay),
    photoFileName: null,
    createdAt: now,
    ...fields,
  };
}

/** Fills `database` as if a family had finished onboarding and used the app. */
export async function insertSampleData(
  database: Database,
  now: Date,
  { deployment = {}, preferences, recordScale = 0 }: SampleDataOptions,
): Promise<void> {
  await createProfileRepository(database).saveProfile({
    ...DEFAULT_PREFERENCES,
    installId: crypto.randomUUID(),
    isOnboarded: true,
    ...preferences,
  });
  if (deployment)
    await createDeploymentRepository(database).saveDeployment(buildDeployment(now, deployment));
  for (let copyIndex = 0; copyIndex < recordScale; copyIndex++) {
    await insertSampleChecklists(database, now);
    await insertSampleParcels(database, now);
  }
}
