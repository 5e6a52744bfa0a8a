import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { findNextDeadline } from '@/domain/mailing-deadline';
import { useAppStore } from '@/hooks/use-application';
import { useToday } from '@/hooks/use-environment';
import { mergeClassNames } from '@/lib/class-names';

import { useDeadlineText } from './use-deadline-text';

/** The feed's next mailing deadline. Renders nothing once all have passed. */
export function DeadlineCard({ className }: { className?: string }): ReactElement | null {
  const formatDeadline = useDeadlineText();
  const today = useToday();
  const deadline = useAppStore('content', (state) =>
    findNextDeadline(state.content.mailingDeadlines, today),
  );
  if (!deadline) return null;

  return (
    <ListRow
      {...formatDeadline(deadline)}
      leading={<Icon icon={CalendarClock} color="accent-foreground" size={24} />}
      className={mergeClassNames('rounded-lg bg-accent-container px-4 py-3.5', className)}
    />
  );
}
