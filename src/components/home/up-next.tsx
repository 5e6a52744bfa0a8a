import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { selectUpNext } from '@/domain/up-next';
import { useAppStore } from '@/hooks/use-application';
import { useCurrentStage, useDeploymentDates } from '@/hooks/use-deployment';
import { useToday } from '@/hooks/use-environment';
import { useStageTips } from '@/hooks/use-stage-tips';
import { useUpcomingEvents } from '@/hooks/use-upcoming-events';

import { UpNextRow } from './up-next-rows';

export function UpNext(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const dates = useDeploymentDates();
  const { unreadTips } = useStageTips(useCurrentStage());
  const checklists = useAppStore('checklists', (state) => state.checklists);
  const deadlines = useAppStore('content', (state) => state.content.mailingDeadlines);
  const upcomingEvents = useUpcomingEvents();

  const entries = selectUpNext({ unreadTips, checklists, deadlines, upcomingEvents, dates }, today);
  if (entries.length === 0) return null;
  return (
    <Section title={t('home.upNext')}>
      <RowGroup>
        {entries.map((entry) => (
          <UpNextRow key={entry.kind} {...entry} />
        ))}
      </RowGroup>
    </Section>
  );
}
