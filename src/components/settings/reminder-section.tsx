import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnnouncedBanner } from '@/components/ui/announced-banner';
import { Button } from '@/components/ui/button';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { IconTile } from '@/components/ui/icon-tile';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { getOccurrence, toReminderTime } from '@/domain/reminder-time';
import { useToday } from '@/hooks/use-environment';
import { useOpenSettings } from '@/hooks/use-open-settings';

import { SwitchRow } from './switch-row';
import { usePreference } from './use-preference';
import { useReminderToggle } from './use-reminder-toggle';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const today = useToday();
  const { isOn, isBlocked, toggleReminders } = useReminderToggle();
  const [reminderTime, setReminderTime] = usePreference('reminderTime');

  return (
    <Section title={t('settings.reminders.title')}>
      <RowGroup>
        <SwitchRow
          title={t('settings.reminders.toggle')}
          subtitle={t('settings.reminders.description')}
          leading={<IconTile icon={Bell} />}
          isOn={isOn}
          onToggle={toggleReminders}
        />
        {isBlocked && (
          <View className="gap-2 p-3.5">
            <AnnouncedBanner icon={BellOff} message={t('settings.reminders.denied')} />
            <Button label={t('common.openSettings')} variant="secondary" onPress={openSettings} />
          </View>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-2 px-3.5 py-2.5">
          <Text variant="emphasis">{t('settings.reminders.time')}</Text>
          <DateTimeInput
            mode="time"
            label={t('settings.reminders.time')}
            value={getOccurrence(reminderTime, today)}
            onChange={(value) => setReminderTime(toReminderTime(value))}
          />
        </View>
      </RowGroup>
      <Text variant="secondary" className="-mt-1">
        {t('settings.reminders.privacy')}
      </Text>
    </Section>
  );
}
