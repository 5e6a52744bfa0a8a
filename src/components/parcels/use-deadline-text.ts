import { useTranslation } from 'react-i18next';

import type { MailingDeadline } from '@/domain/content/item-schemas';
import { countDaysBetween, parseLocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-environment';
import { useFormatters } from '@/hooks/use-formatters';

export function useDeadlineText(): (deadline: MailingDeadline) => {
  title: string;
  subtitle: string;
} {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  return ({ title, date }) => ({
    title: t('parcels.deadline.title', { date: formatDate(parseLocalDate(date), 'monthDay') }),
    subtitle: `${title} · ${t('parcels.deadline.daysLeft', { count: countDaysBetween(today, date) })}`,
  });
}
