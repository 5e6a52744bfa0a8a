import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, parseLocalDate } from '@/domain/local-date';
import type { Parcel } from '@/domain/parcel';
import { useToday } from '@/hooks/use-environment';
import { useFormatters } from '@/hooks/use-formatters';

type ParcelText = {
  /** The age of a parcel in transit or the date of any other, then the weight. */
  summary: string;
  /** The age, the full date and the weight. */
  details: string;
};

export function useParcelText({ sentOn, weightKg, status }: Parcel): ParcelText {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const today = useToday();
  const sentDate = parseLocalDate(sentOn);

  // `sentOn` can follow `today` after a change of time zone.
  const ageText = t('parcels.sentDaysAgo', { count: Math.max(0, countDaysBetween(sentOn, today)) });
  const dateStyle = isSameYear(sentDate, parseLocalDate(today)) ? 'monthDay' : 'fullDate';
  const weightSuffix =
    weightKg === null
      ? ''
      : ` · ${t('parcels.weight', { weight: formatNumber(weightKg, 'decimal') })}`;

  return {
    summary: (status === 'sent' ? ageText : formatDate(sentDate, dateStyle)) + weightSuffix,
    details: `${ageText} · ${formatDate(sentDate, 'fullDate')}${weightSuffix}`,
  };
}
