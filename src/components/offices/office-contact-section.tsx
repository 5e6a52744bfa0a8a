import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Office } from '@/domain/content/item-schemas';
import { getDisplayHost } from '@/domain/url-policy';
import { useOpenExternally } from '@/hooks/use-open-externally';

import { useFamilyLinePhone } from './use-family-line-phone';

type OfficeContactSectionProps = { office: Office; onCall: (phoneNumber: string) => void };

export function OfficeContactSection({ office, onCall }: OfficeContactSectionProps): ReactElement {
  const { t } = useTranslation();
  const openWebsite = useOpenExternally(t('offices.noBrowser'));
  const familyLinePhone = useFamilyLinePhone();
  const { phone, website } = office;
  const phoneNumber = phone ?? familyLinePhone;

  return (
    <Section title={t('offices.detail.contact')}>
      {!phone && <Text variant="secondary">{t('offices.familyLine.reason')}</Text>}
      <RowGroup>
        <ListRow
          title={t(phone ? 'offices.detail.phone' : 'offices.familyLine.name')}
          subtitle={phoneNumber}
          leading={<IconTile icon={Phone} tone={phone ? 'primary' : 'accent'} />}
          onPress={() => onCall(phoneNumber)}
        >
          {!phone && <Text variant="secondary">{t('offices.familyLine.description')}</Text>}
        </ListRow>
        {website ? (
          <ListRow
            title={t('offices.detail.website')}
            subtitle={getDisplayHost(website)}
            leading={<IconTile icon={Globe} />}
            onPress={() => openWebsite(website)}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
