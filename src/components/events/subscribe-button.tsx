import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { BodyText } from '@/components/ui/body-text';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { toDownloadUrl, toSubscriptionUrl } from '@/domain/event-urls';
import { useAdapters } from '@/hooks/use-application';
import { useCopyText } from '@/hooks/use-copy-text';
import { usePendingAction } from '@/hooks/use-pending-action';

export function SubscribeButton({ calendarFeedUrl }: { calendarFeedUrl: string }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const copyText = useCopyText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const downloadUrl = toDownloadUrl(calendarFeedUrl);
  const { startAction } = usePendingAction(async () => {
    const isHandled = await system.openUrl(toSubscriptionUrl(calendarFeedUrl));
    setIsSheetOpen(!isHandled);
  });

  return (
    <View>
      <Button
        label={t('events.subscribe.action')}
        icon={CalendarPlus}
        variant="secondary"
        onPress={startAction}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('events.subscribe.title')}
        message={t('events.subscribe.message')}
        actions={[
          {
            label: t('events.subscribe.copy'),
            icon: Copy,
            variant: 'primary',
            onPress: () => copyText(downloadUrl, t('events.subscribe.copied')),
          },
        ]}
        onClose={() => setIsSheetOpen(false)}
      >
        <BodyText body={`- ${t('events.subscribe.google')}\n- ${t('events.subscribe.outlook')}`} />
        <View className="my-2 rounded-md border border-border bg-background p-3">
          <Text selectable variant="secondary">
            {downloadUrl}
          </Text>
        </View>
      </ActionSheet>
    </View>
  );
}
