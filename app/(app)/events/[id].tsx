import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventDetailScreen } from '@/components/events/event-detail-screen';
import { MissingEventScreen } from '@/components/events/missing-event-screen';
import { decodeEventId } from '@/domain/event-urls';
import { useAppStore } from '@/hooks/use-application';

export default function EventRoute(): ReactElement {
  const eventId = decodeEventId(useLocalSearchParams<{ id: string }>().id);
  const event = useAppStore('events', (state) => state.events.find(({ id }) => id === eventId));
  return event ? <EventDetailScreen key={event.id} event={event} /> : <MissingEventScreen />;
}
