import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkSection } from '@/components/layout/link-section';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { BodyText } from '@/components/ui/body-text';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { CalendarEvent } from '@/domain/calendar/calendar-event';
import { parseEventDescription } from '@/domain/calendar/event-description';
import { useEventText } from '@/hooks/use-event-text';

import { AddEventButton } from './add-event-button';
import { EventSummary } from './event-summary';
import { SavedEventsBanner } from './saved-events-banner';

export function EventDetailScreen({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatTitle } = useEventText();
  const { text, links } = useMemo(
    () => parseEventDescription(event.description),
    [event.description],
  );

  return (
    <Screen header={<StackHeader />} footer={<AddEventButton event={event} />}>
      <ScrollBody tabIndex={0}>
        <SavedEventsBanner />
        <Text role="heading" variant="screenTitle">
          {formatTitle(event)}
        </Text>
        <EventSummary event={event} />
        {text ? (
          <Section title={t('events.detail.about')}>
            <BodyText body={text} variant="reading" />
          </Section>
        ) : null}
        <LinkSection title={t('events.detail.links')} links={links} />
      </ScrollBody>
    </Screen>
  );
}
