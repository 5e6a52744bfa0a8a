import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Mail from 'lucide-react-native/icons/mail';
import Plane from 'lucide-react-native/icons/plane';
import Truck from 'lucide-react-native/icons/truck';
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

import { AboutHeader } from './about-header';
import { CreditsSection } from './credits-section';
import { PrivacySummary } from './privacy-summary';

const CENTRE_SERVICES = [
  { name: 'moving', icon: Truck },
  { name: 'separations', icon: Plane },
  { name: 'socialWork', icon: HeartHandshake },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <ScrollBody>
        <AboutHeader />
        <Section title={t('about.centre.title')}>
          <Text className="text-muted-foreground">{t('about.centre.introduction')}</Text>
          <RowGroup>
            {CENTRE_SERVICES.map(({ name, icon }) => (
              <ListRow
                key={name}
                title={t(`about.centre.services.${name}.title`)}
                subtitle={t(`about.centre.services.${name}.description`)}
                leading={<IconTile icon={icon} />}
              />
            ))}
          </RowGroup>
          <Button
            label={t('about.centre.contact')}
            icon={Mail}
            className="mb-2"
            onPress={() => router.navigate('/contact')}
          />
        </Section>
        <PrivacySummary>
          <Button
            label={t('about.privacy.details')}
            variant="outline"
            className="mt-1"
            onPress={() => router.navigate('/privacy')}
          />
        </PrivacySummary>
        <CreditsSection />
        <Text variant="secondary">{t('about.disclaimer')}</Text>
      </ScrollBody>
    </Screen>
  );
}
