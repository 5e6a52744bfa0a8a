import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MilestoneIcon from 'lucide-react-native/icons/milestone';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDueLabel } from '@/components/checklists/use-due-label';
import { EventLinkRow } from '@/components/events/event-link-row';
import { useDeadlineText } from '@/components/parcels/use-deadline-text';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Checklist, ChecklistItem } from '@/domain/checklist';
import type { MailingDeadline, Tip } from '@/domain/content/item-schemas';
import { countDaysBetween, parseLocalDate } from '@/domain/local-date';
import type { Milestone } from '@/domain/milestones';
import type { UpNextEntry } from '@/domain/up-next';
import { useToday } from '@/hooks/use-environment';
import { useFormatters } from '@/hooks/use-formatters';
import { navigateToRecord } from '@/lib/navigation';

function TipRow({ tip, unreadCount }: { tip: Tip; unreadCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={tip.title}
      subtitle={t('home.newTip', { count: unreadCount })}
      leading={<IconTile icon={Lightbulb} tone="accent" />}
      onPress={() => navigateToRecord('/tips/[id]', tip.id)}
    />
  );
}

function DueItemRow({
  checklist,
  item,
}: {
  checklist: Checklist;
  item: ChecklistItem;
}): ReactElement {
  const dueLabel = useDueLabel(item);
  return (
    <ListRow
      title={item.text}
      subtitle={[dueLabel?.text, checklist.name].join(' · ')}
      leading={<IconTile icon={ListChecks} />}
      onPress={() => navigateToRecord('/checklists/[id]', checklist.id)}
    />
  );
}

function DeadlineRow({ deadline }: { deadline: MailingDeadline }): ReactElement {
  const formatDeadline = useDeadlineText();
  return (
    <ListRow
      {...formatDeadline(deadline)}
      leading={<IconTile icon={CalendarClock} />}
      onPress={() => router.navigate('/parcels')}
    />
  );
}

function MilestoneRow({ milestone }: { milestone: Milestone }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const count = countDaysBetween(useToday(), milestone.date);
  const date = formatDate(parseLocalDate(milestone.date), 'monthDay');
  return (
    <ListRow
      title={t(`home.milestones.${milestone.name}`)}
      subtitle={t('home.milestoneIn', { count, date })}
      leading={
        count === 0 ? (
          <IconTile icon={PartyPopper} tone="accent" />
        ) : (
          <IconTile icon={MilestoneIcon} />
        )
      }
    />
  );
}

export const UpNextRow = memo(function UpNextRow(entry: UpNextEntry): ReactElement {
  switch (entry.kind) {
    case 'tip':
      return <TipRow {...entry} />;
    case 'item':
      return <DueItemRow {...entry} />;
    case 'deadline':
      return <DeadlineRow {...entry} />;
    case 'event':
      return <EventLinkRow {...entry} />;
    case 'milestone':
      return <MilestoneRow {...entry} />;
  }
});
