import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { countDaysBetween, parseLocalDate } from '@/domain/local-date';
import { findNextDeadline } from '@/domain/mailing-deadline';
import { useAppStore } from '@/hooks/use-application';
import { useToday } from '@/hooks/use-environment';
import { useFormatters } from '@/hooks/use-formatters';
import { mergeClassNames } from '@/lib/class-names';

/** The feed's next mailing deadline. Renders nothing once all have passed. */
export function DeadlineCard({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const deadline = useAppStore('content', (state) =>
    findNextDeadline(state.content.mailingDeadlines, today),
  );
  if (!deadline) return null;

  const date = formatDate(parseLocalDate(deadline.date), 'monthDay');
  const dayCount = countDaysBetween(today, deadline.date);
  return (
    <ListRow
      title={t('parcels.deadline.title', { date })}
      subtitle={`${deadline.title} · ${t('parcels.deadline.daysLeft', { count: dayCount })}`}
      leading={<Icon icon={CalendarClock} color="accent-foreground" size={24} />}
      className={mergeClassNames('rounded-lg bg-accent-container px-4 py-3.5', className)}
    />
  );
}
