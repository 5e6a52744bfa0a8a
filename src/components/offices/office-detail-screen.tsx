import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Office } from '@/domain/content/item-schemas';
import { usePhoneActions } from '@/hooks/use-phone-actions';

import { CallButton } from './call-button';
import { OfficeContactSection } from './office-contact-section';
import { OfficeVisitSection } from './office-visit-section';
import { useLocalityText } from './use-office-text';

function ServicesSection({ services }: { services: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('offices.detail.services')}>
      <Card className="gap-2">
        {services.map((service, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Icon icon={Check} color="primary" />
            <Text className="flex-1">{service}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function OfficeDetailScreen({ office }: { office: Office }): ReactElement {
  const { callNumber, fallbackSheet } = usePhoneActions();
  const localityText = useLocalityText(office);

  return (
    <Screen header={<StackHeader />} footer={<CallButton office={office} onCall={callNumber} />}>
      <ScrollBody>
        <View className="gap-1">
          <Text role="heading" variant="screenTitle">
            {office.name}
          </Text>
          {localityText ? <Text className="text-muted-foreground">{localityText}</Text> : null}
        </View>
        <OfficeContactSection office={office} onCall={callNumber} />
        <OfficeVisitSection office={office} />
        {office.services.length > 0 && <ServicesSection services={office.services} />}
      </ScrollBody>
      {fallbackSheet}
    </Screen>
  );
}
