import { RRuleTemporal } from 'rrule-temporal';

import { alignToSeries, DAY_MS, parseDateTime } from './date-time';
import type { TimeRange, ZonedDateTime } from './date-time';

/** Bounds the work for one rule. rrule-temporal throws when a rule needs more. */
const MAX_RULE_ITERATIONS = 5000;

// Some producers write COUNT=0 or COUNT=-1 for a rule without a count.
const UNBOUNDED_COUNT_PATTERN = /^COUNT=(0|-1)$/;

/**
 * Returns the wall times within `wallRange` at which `rule` recurs, with `start` as its first
 * occurrence. Throws when `rule` is invalid or exceeds MAX_RULE_ITERATIONS.
 */
export function expandRule(rule: string, start: ZonedDateTime, wallRange: TimeRange): number[] {
  const parts = rule.toUpperCase().replaceAll(' ', '').split(';');
  const untilPart = parts.find((part) => part.startsWith('UNTIL='));
  const endMs = Math.min(wallRange.endMs, getUntilWallMs(untilPart?.slice('UNTIL='.length), start));
  if (endMs < Math.max(wallRange.startMs, start.wallMs)) return [];

  // rrule-temporal resolves named zones through Intl, which fails on Hermes. It therefore
  // receives the wall time as UTC, and UNTIL becomes the end of the queried range.
  const startText = new Date(start.wallMs).toISOString().replace(/[-:]|\.000/g, '');
  const ruleText = parts
    .filter((part) => part !== untilPart && !UNBOUNDED_COUNT_PATTERN.test(part))
    .join(';');
  return new RRuleTemporal({
    rruleString: `DTSTART:${startText}\nRRULE:${ruleText}`,
    includeDtstart: true,
    maxIterations: MAX_RULE_ITERATIONS,
    maxCandidateEvaluations: MAX_RULE_ITERATIONS,
  })
    .between(new Date(wallRange.startMs), new Date(endMs), true)
    .map((occurrence) => occurrence.epochMilliseconds);
}

function getUntilWallMs(untilText: string | undefined, start: ZonedDateTime): number {
  if (!untilText) return Infinity;
  const until = parseDateTime(untilText);
  return until.isDate ? until.wallMs + DAY_MS - 1 : alignToSeries(until, start).wallMs;
}
