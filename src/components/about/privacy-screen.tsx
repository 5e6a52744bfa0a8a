import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Globe from 'lucide-react-native/icons/globe';
import ImageIcon from 'lucide-react-native/icons/image';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useOpenSettings } from '@/hooks/use-open-settings';

import { PrivacySummary } from './privacy-summary';

const PERMISSIONS = [
  { key: 'permissions.location', icon: LocateFixed },
  { key: 'permissions.calendar', icon: CalendarDays },
  { key: 'permissions.photos', icon: ImageIcon },
  { key: 'permissions.notifications', icon: Bell },
] as const;

const CONNECTIONS = [
  { key: 'connections.content', icon: CloudDownload },
  { key: 'connections.map', icon: MapIcon },
  { key: 'connections.links', icon: Globe },
] as const;

function TopicList({ topics }: { topics: typeof PERMISSIONS | typeof CONNECTIONS }): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {topics.map(({ key, icon }) => (
        <ListRow
          key={key}
          title={t(`about.privacy.${key}.title`)}
          subtitle={t(`about.privacy.${key}.description`)}
          leading={<IconTile icon={icon} />}
        />
      ))}
    </RowGroup>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();

  return (
    <Screen header={<StackHeader title={t('about.privacy.title')} />}>
      <ScrollBody>
        <PrivacySummary>
          <Text>{t('about.privacy.noTracking')}</Text>
        </PrivacySummary>
        <Section title={t('about.privacy.permissionsTitle')}>
          <TopicList topics={PERMISSIONS} />
          <Button
            label={t('about.privacy.openSettings')}
            variant="secondary"
            onPress={openSettings}
          />
        </Section>
        <Section title={t('about.privacy.connectionsTitle')}>
          <TopicList topics={CONNECTIONS} />
          <Text variant="secondary">{t('about.privacy.connectionsNote')}</Text>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
