import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';

import { EventsEmptyState } from './events-empty-state';
import { useCalendarStatus } from './use-calendar-status';

/** A link can open before the calendar has arrived, when its event may still exist. */
export function MissingEventScreen(): ReactElement {
  const status = useCalendarStatus();
  if (status === 'ready' || status === 'noCalendar') return <NotFoundScreen />;

  return (
    <Screen header={<StackHeader />}>
      <ScrollBody>
        <EventsEmptyState />
      </ScrollBody>
    </Screen>
  );
}
