import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import type { CalendarEvent } from '@/domain/calendar/calendar-event';
import { buildEventDraft } from '@/domain/event-draft';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useEventText } from '@/hooks/use-event-text';
import { useOpenSettings } from '@/hooks/use-open-settings';
import { usePendingAction } from '@/hooks/use-pending-action';
import { logError } from '@/lib/logger';

export function AddEventButton({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { calendar } = useAdapters();
  const openSettings = useOpenSettings();
  const { formatTitle } = useEventText();
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function addEvent(): Promise<void> {
    try {
      const result = await calendar.addEvent(buildEventDraft(event, formatTitle(event)));
      if (result.status === 'saved') showToast(t('events.add.saved'));
      if (result.status !== 'denied') return;
      if (result.canAskAgain) showToast(t('events.add.denied'));
      else setIsSheetOpen(true);
    } catch (error) {
      logError('addEvent failed', error);
      showToast(t('events.add.failed'));
    }
  }
  const { isPending, startAction } = usePendingAction(addEvent);

  return (
    <View>
      <Button
        label={t('events.add.action')}
        icon={CalendarPlus}
        isPending={isPending}
        onPress={startAction}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('events.add.blocked.title')}
        message={t('events.add.blocked.message')}
        actions={[
          {
            label: t('common.openSettings'),
            variant: 'primary',
            onPress: openSettings,
          },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
