import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

const DESTINATION_GROUPS = [
  [{ name: 'help', titleKey: 'help.title', icon: LifeBuoy }],
  [
    { name: 'resources', titleKey: 'home.features.resources', icon: BookOpen },
    { name: 'offices', titleKey: 'home.features.offices', icon: MapPin },
    { name: 'parcels', titleKey: 'home.features.parcels', icon: Package },
    { name: 'events', titleKey: 'home.features.events', icon: CalendarDays },
    { name: 'contact', titleKey: 'home.features.contact', icon: Mail },
  ],
  [
    { name: 'settings', titleKey: 'settings.title', icon: Settings },
    { name: 'about', titleKey: 'about.title', icon: Info },
  ],
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<TabHeader title={t('common.tabs.more')} />}>
      <ScrollBody>
        {DESTINATION_GROUPS.map((destinations) => (
          <RowGroup key={destinations[0].name}>
            {destinations.map(({ name, titleKey, icon }) => (
              <ListRow
                key={name}
                title={t(titleKey)}
                subtitle={t(`more.descriptions.${name}`)}
                leading={<IconTile icon={icon} tone={name === 'help' ? 'accent' : 'primary'} />}
                onPress={() => router.navigate(`/${name}`)}
              />
            ))}
          </RowGroup>
        ))}
      </ScrollBody>
    </Screen>
  );
}
