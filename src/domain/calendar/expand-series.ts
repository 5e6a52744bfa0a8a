import { alignToSeries, DAY_MS } from './date-time';
import type { TimeRange, ZonedDateTime } from './date-time';
import type { EventDefinition } from './event-definition';
import type { Occurrence } from './occurrence';
import { expandRule } from './recurrence-rule';

interface SeriesOccurrence extends Occurrence {
  originalWallMs: number;
}

/**
 * Returns the occurrences of `definitions`, which share a UID, except the cancelled ones. The
 * result covers `window` and can extend beyond it.
 */
export function expandSeries(
  definitions: readonly EventDefinition[],
  window: TimeRange,
): Occurrence[] {
  const revisions = [...definitions].sort(compareRevisions);
  const masters = selectCurrentMasters(revisions);
  const master = masters.at(-1);
  const seriesStart = (master ?? revisions[0])?.start;
  if (!seriesStart || (master && masters.every(({ isCancelled }) => isCancelled))) return [];

  const overrides = listOverrides(revisions, seriesStart);
  if (master && masters.length === 1 && overrides.length === 0 && !isRecurring(master)) {
    const { start, duration } = master;
    return [{ definition: master, start, duration, originalWallMs: null }];
  }

  const rangeOverrides = overrides
    .filter((override) => override.definition.appliesToFuture)
    .sort((first, second) => first.originalWallMs - second.originalWallMs);
  const scheduled = masters
    .flatMap((definition) => expandMaster(definition, rangeOverrides, window))
    .map((occurrence) => applyRangeOverride(occurrence, rangeOverrides));
  const excludedWallTimes = new Set(
    master?.excludedDates.map((date) => alignToSeries(date, seriesStart).wallMs),
  );
  return keepLastPerOriginalStart([...scheduled, ...overrides]).filter(
    ({ definition, originalWallMs }) =>
      !definition.isCancelled && !excludedWallTimes.has(originalWallMs),
  );
}

/** RFC 5546, 2.1.5: the higher SEQUENCE is newer, then the later DTSTAMP. */
function compareRevisions(first: EventDefinition, second: EventDefinition): number {
  if (first.sequence !== second.sequence) return first.sequence - second.sequence;
  if (first.timestamp === second.timestamp) return 0;
  return first.timestamp < second.timestamp ? -1 : 1;
}

/** Masters of equal revision are all kept: some producers repeat one UID for every occurrence. */
function selectCurrentMasters(revisions: readonly EventDefinition[]): EventDefinition[] {
  const masters = revisions.filter((definition) => !definition.recurrenceId);
  const newest = masters.at(-1);
  return newest ? masters.filter((master) => compareRevisions(master, newest) === 0) : [];
}

function isRecurring(definition: EventDefinition): boolean {
  return definition.rules.length > 0 || definition.addedDates.length > 0;
}

function listOverrides(
  revisions: readonly EventDefinition[],
  seriesStart: ZonedDateTime,
): SeriesOccurrence[] {
  const overrides = revisions.flatMap((definition) => {
    const { start, duration, recurrenceId } = definition;
    if (!recurrenceId) return [];
    const originalWallMs = alignToSeries(recurrenceId, seriesStart).wallMs;
    return [{ definition, start, duration, originalWallMs }];
  });
  return keepLastPerOriginalStart(overrides);
}

function keepLastPerOriginalStart(occurrences: readonly SeriesOccurrence[]): SeriesOccurrence[] {
  const occurrencesByStart = new Map<number, SeriesOccurrence>();
  for (const occurrence of occurrences) {
    occurrencesByStart.set(occurrence.originalWallMs, occurrence);
  }
  return [...occurrencesByStart.values()];
}

function expandMaster(
  master: EventDefinition,
  rangeOverrides: readonly SeriesOccurrence[],
  window: TimeRange,
): SeriesOccurrence[] {
  const { start, rules, addedDates } = master;
  const createOccurrence = (wallMs: number, duration = master.duration): SeriesOccurrence => ({
    definition: master,
    start: { wallMs, isDate: start.isDate, zone: start.zone },
    duration,
    originalWallMs: wallMs,
  });

  const wallRange = getExpansionRange([createOccurrence(start.wallMs), ...rangeOverrides], window);
  const wallTimes =
    rules.length > 0 ? rules.flatMap((rule) => expandRule(rule, start, wallRange)) : [start.wallMs];
  return [
    ...wallTimes.map((wallMs) => createOccurrence(wallMs)),
    ...addedDates.map((added) =>
      createOccurrence(alignToSeries(added.start, start).wallMs, added.duration),
    ),
  ];
}

/** Widens `window` by the shifts and durations of `templates`, and by a day for the UTC offset. */
function getExpansionRange(templates: readonly SeriesOccurrence[], window: TimeRange): TimeRange {
  let { startMs, endMs } = window;
  for (const { start, duration, originalWallMs } of templates) {
    const shiftMs = start.wallMs - originalWallMs;
    const durationMs =
      duration.dayCount * DAY_MS + duration.elapsedMs + (start.isDate ? DAY_MS : 0);
    startMs = Math.min(startMs, window.startMs - shiftMs - durationMs);
    endMs = Math.max(endMs, window.endMs - shiftMs);
  }
  return { startMs: startMs - DAY_MS, endMs: endMs + DAY_MS };
}

/** RFC 5545, 3.8.4.4: RANGE=THISANDFUTURE passes its shift, duration and text to later occurrences. */
function applyRangeOverride(
  occurrence: SeriesOccurrence,
  rangeOverrides: readonly SeriesOccurrence[],
): SeriesOccurrence {
  const { originalWallMs } = occurrence;
  const override = rangeOverrides.findLast((range) => range.originalWallMs <= originalWallMs);
  if (!override) return occurrence;

  // The shift applies in the zone of the series, so that an override in UTC follows its transitions.
  const isTimed = !override.start.isDate && !occurrence.start.isDate;
  const firstStart = isTimed ? alignToSeries(override.start, occurrence.start) : override.start;
  const wallMs = firstStart.wallMs + originalWallMs - override.originalWallMs;
  return { ...override, start: { ...firstStart, wallMs }, originalWallMs };
}
