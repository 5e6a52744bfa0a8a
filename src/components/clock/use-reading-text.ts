import { useTranslation } from 'react-i18next';

import type { ClockReading } from '@/domain/countdown';
import { useFormatters } from '@/hooks/use-formatters';

export type ClockFigure = { value: string; unit: string };

export type ReadingText = {
  /** The large numbers of the clock face, each with its unit. */
  figures: ClockFigure[];
  /** The same reading on one short line. */
  summary: string;
};

export function joinFigures(figures: ClockFigure[]): string {
  return figures.map(({ value, unit }) => `${value} ${unit}`).join(', ');
}

/** Returns the function that words a clock reading in the current language. */
export function useReadingText(): (reading: ClockReading) => ReadingText {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function buildFigure(
    unit: 'weeks' | 'days' | 'hours' | 'minutes',
    count: number,
    digitCount = 1,
  ): ClockFigure {
    return {
      value: String(count).padStart(digitCount, '0'),
      unit: t(`clock.units.${unit}`, { count }),
    };
  }

  return (reading) => {
    switch (reading.kind) {
      case 'today':
        return { figures: [], summary: t('clock.today') };
      case 'untilStart':
        return { figures: [], summary: t('clock.leavesIn', { count: reading.days }) };
      case 'days':
        return {
          figures: [
            {
              value: String(reading.days),
              unit: t(`clock.dayCaption.${reading.direction}`, { count: reading.days }),
            },
          ],
          summary: joinFigures([buildFigure('days', reading.days)]),
        };
      case 'weeksDays': {
        const figures = [buildFigure('weeks', reading.weeks), buildFigure('days', reading.days)];
        return { figures, summary: joinFigures(figures) };
      }
      case 'dhm':
        return {
          figures: [
            buildFigure('days', reading.days),
            buildFigure('hours', reading.hours, 2),
            buildFigure('minutes', reading.minutes, 2),
          ],
          summary: t('clock.shortDuration', reading),
        };
      case 'percent': {
        const value = t('clock.percent', { value: formatNumber(reading.percent, 'oneDecimal') });
        return { figures: [{ value, unit: t('clock.complete') }], summary: value };
      }
    }
  };
}
