import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { type ChecklistItem, isItemOverdue } from '@/domain/checklist';
import { countDaysBetween, parseLocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-environment';
import { useFormatters } from '@/hooks/use-formatters';

type DueLabel = { text: string; className?: string };

/** Returns null when `item` has no `dueDate`. */
export function useDueLabel(item: ChecklistItem): DueLabel | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (!item.dueDate) return null;

  const dueAt = parseLocalDate(item.dueDate);
  const isCurrentYear = isSameYear(dueAt, parseLocalDate(today));
  const date = formatDate(dueAt, isCurrentYear ? 'monthDay' : 'fullDate');
  const remainingDayCount = countDaysBetween(today, item.dueDate);

  if (isItemOverdue(item, today)) {
    return { text: t('checklists.due.overdue', { date }), className: 'text-destructive' };
  }
  if (remainingDayCount === 0) {
    return {
      text: t('checklists.due.today'),
      className: item.done ? undefined : 'text-accent-foreground',
    };
  }
  if (remainingDayCount === 1) return { text: t('checklists.due.tomorrow') };
  return { text: t('checklists.due.date', { date }) };
}
