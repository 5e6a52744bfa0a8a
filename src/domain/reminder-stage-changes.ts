import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { compareAsc } from 'date-fns/compareAsc';

import type { DeploymentDates } from './deployment';
import {
  calculateStage,
  DEPARTURE_DAYS,
  PRE_REUNION_DAYS,
  REUNION_DAYS,
  type Stage,
} from './deployment-stage';

export type StageChange = { stage: Stage; startsAt: Date };

function listBoundaries({ startAt, returnAt }: DeploymentDates): Date[] {
  const startBoundaries = startAt ? [startAt, addDays(startAt, DEPARTURE_DAYS)] : [];
  const returnBoundaries = returnAt
    ? [addDays(returnAt, -PRE_REUNION_DAYS), returnAt, addDays(returnAt, REUNION_DAYS)]
    : [];
  return [...startBoundaries, ...returnBoundaries].sort(compareAsc);
}

/** Returns the stages that follow the one at `now`, in order. A short deployment skips some. */
export function listStageChanges(dates: DeploymentDates, now: Date): StageChange[] {
  const changes: StageChange[] = [];
  let previousStage = calculateStage(dates, now);
  for (const startsAt of listBoundaries(dates).filter((boundary) => boundary >= now)) {
    // `preReunion` and `post` exclude their boundary.
    const stage = calculateStage(dates, addMilliseconds(startsAt, 1));
    if (stage !== previousStage) changes.push({ stage, startsAt });
    previousStage = stage;
  }
  return changes;
}
