import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { ClockMode, DeploymentDates } from './deployment';

export type ClockReading =
  | { kind: 'today' }
  | { kind: 'days'; direction: 'untilReturn' | 'sinceReturn' | 'sinceStart'; days: number }
  | { kind: 'weeksDays'; weeks: number; days: number }
  | { kind: 'dhm'; days: number; hours: number; minutes: number; seconds: number }
  | { kind: 'percent'; percent: number }
  | { kind: 'untilStart'; days: number };

const MAX_PERCENT_BEFORE_RETURN = 99.9;

/** Returns the elapsed share of the deployment with one decimal, or null without both dates. */
export function calculateProgressPercent(
  { startAt, returnAt }: DeploymentDates,
  now: Date,
): number | null {
  if (!startAt || !returnAt) return null;
  if (now >= returnAt) return 100;
  if (now <= startAt) return 0;
  const ratio = (now.getTime() - startAt.getTime()) / (returnAt.getTime() - startAt.getTime());
  return Math.min(Math.round(ratio * 1000) / 10, MAX_PERCENT_BEFORE_RETURN);
}

/** Returns the calendar days until `startAt`, or null from `startAt` on. */
export function countDaysUntilStart({ startAt }: DeploymentDates, now: Date): number | null {
  return startAt && now < startAt ? differenceInCalendarDays(startAt, now) : null;
}

/** Returns what the clock shows in `mode`, or null when `dates` lacks a date that `mode` needs. */
export function readClock(dates: DeploymentDates, mode: ClockMode, now: Date): ClockReading | null {
  const { startAt, returnAt } = dates;
  if (mode === 'percent') {
    const percent = calculateProgressPercent(dates, now);
    return percent === null ? null : { kind: 'percent', percent };
  }
  if (mode === 'sinceStart') return startAt && readDaysSinceStart(startAt, now);
  return returnAt && readTimeToReturn(returnAt, mode, now);
}

function readDaysSinceStart(startAt: Date, now: Date): ClockReading {
  const days = Math.abs(differenceInCalendarDays(now, startAt));
  return now < startAt
    ? { kind: 'untilStart', days }
    : { kind: 'days', direction: 'sinceStart', days };
}

function readTimeToReturn(
  returnAt: Date,
  mode: 'days' | 'dhm' | 'weeksDays',
  now: Date,
): ClockReading {
  if (mode === 'dhm') {
    const totalSeconds = Math.abs(differenceInSeconds(returnAt, now, { roundingMethod: 'ceil' }));
    return {
      kind: 'dhm',
      days: Math.floor(totalSeconds / secondsInDay),
      hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
      minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
      seconds: totalSeconds % secondsInMinute,
    };
  }
  const days = Math.abs(differenceInCalendarDays(returnAt, now));
  if (days === 0) return { kind: 'today' };
  const direction = now < returnAt ? 'untilReturn' : 'sinceReturn';
  if (mode === 'days') return { kind: 'days', direction, days };
  return { kind: 'weeksDays', weeks: Math.floor(days / 7), days: days % 7 };
}
