import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { AnnouncedBanner } from '@/components/ui/announced-banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useApplication, useAppStore } from '@/hooks/use-application';
import { usePendingAction } from '@/hooks/use-pending-action';
import { logError } from '@/lib/logger';
import { eraseUserData } from '@/services/erasure/erasure.service';

export function DataSection(): ReactElement {
  const { t, i18n } = useTranslation();
  const application = useApplication();
  const navigation = useNavigation();
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function reportFailure(): void {
    setHasFailed(true);
    // A deep link or a reminder can open another screen over the banner.
    if (!navigation.isFocused()) showToast(t('settings.erase.failed'));
  }

  const { isPending, startAction } = usePendingAction(async () => {
    setHasFailed(false);
    try {
      await eraseUserData(application);
      // `t` is bound to the language preference that has just been erased.
      showToast(i18n.t('settings.erase.succeeded'));
    } catch (error) {
      logError('Erasure failed', error);
      reportFailure();
    }
  });

  // The route guard that opens onboarding is not a navigation action, so this does not block it.
  usePreventRemove(isPending, () => showToast(t('settings.erase.inProgress')));

  return (
    <Section title={t('settings.data.title')}>
      <RowGroup>
        <ListRow
          title={t('about.privacy.title')}
          subtitle={t('settings.data.privacy')}
          leading={<IconTile icon={ShieldCheck} />}
          onPress={() => router.navigate('/privacy')}
        />
      </RowGroup>
      {hasFailed && <AnnouncedBanner icon={CircleAlert} message={t('settings.erase.failed')} />}
      <Button
        label={t('settings.erase.action')}
        icon={Trash2}
        variant="destructive"
        isPending={isPending}
        disabled={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('settings.erase.title')}
        message={t('settings.erase.message')}
        actions={[
          { label: t('settings.erase.confirm'), variant: 'destructive', onPress: startAction },
        ]}
        onClose={() => setIsSheetOpen(false)}
      >
        <View className="flex-row items-center gap-2 pb-2">
          <Icon icon={CalendarDays} color="muted-foreground" size={18} />
          <Text variant="secondary" className="flex-1">
            {t('settings.erase.calendar')}
          </Text>
        </View>
      </ActionSheet>
    </Section>
  );
}
