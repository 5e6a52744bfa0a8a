import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { usePendingAction } from '@/hooks/use-pending-action';

import { EventsSkeleton } from './events-skeleton';
import { useCalendarRefresh } from './use-calendar-refresh';
import { useCalendarStatus } from './use-calendar-status';

/** Says why the list has no events, and offers the next action. */
export function EventsEmptyState(): ReactElement {
  const { t } = useTranslation();
  const status = useCalendarStatus();
  const { isPending, startAction } = usePendingAction(useCalendarRefresh());

  switch (status) {
    case 'loading':
      return <EventsSkeleton />;
    case 'noCalendar':
      return (
        <EmptyState
          icon={CalendarDays}
          title={t('events.noCalendar.title')}
          message={t('events.noCalendar.message')}
        >
          <Button
            label={t('events.noCalendar.action')}
            onPress={() => router.navigate('/offices')}
          />
        </EmptyState>
      );
    case 'ready':
      return (
        <EmptyState
          icon={CalendarDays}
          title={t('events.empty.title')}
          message={t('events.empty.message')}
        >
          <Button
            label={t('events.checkAgain')}
            variant="outline"
            isPending={isPending}
            onPress={startAction}
          />
        </EmptyState>
      );
    case 'offline':
    case 'failed':
      return (
        <EmptyState
          icon={status === 'offline' ? CloudOff : CalendarX}
          tone="accent"
          title={t(`events.${status}.title`)}
          message={t(`events.${status}.message`)}
        >
          <Button label={t('common.tryAgain')} isPending={isPending} onPress={startAction} />
        </EmptyState>
      );
  }
}
