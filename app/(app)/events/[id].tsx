import type { ReactElement } from 'react';

import { EventDetailScreen } from '@/components/events/event-detail-screen';
import { MissingEventScreen } from '@/components/events/missing-event-screen';
import { useAppStore } from '@/hooks/use-application';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function EventRoute(): ReactElement {
  const eventId = useRouteParameter('id');
  const event = useAppStore('events', (state) => state.events.find(({ id }) => id === eventId));
  return event ? <EventDetailScreen key={event.id} event={event} /> : <MissingEventScreen />;
}
