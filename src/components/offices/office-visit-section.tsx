import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Office } from '@/domain/content/item-schemas';
import { formatStreetAddress } from '@/domain/offices/directions';

import { useOpenDirections } from './use-open-directions';

type SelectableRowProps = { icon: LucideIcon; title: string; text: string };

function SelectableRow({ icon, title, text }: SelectableRowProps): ReactElement {
  return (
    <ListRow title={title} leading={<IconTile icon={icon} />}>
      <Text selectable variant="secondary">
        {text}
      </Text>
    </ListRow>
  );
}

export function OfficeVisitSection({ office }: { office: Office }): ReactElement {
  const { t } = useTranslation();
  const openDirections = useOpenDirections();
  const address = formatStreetAddress(office);
  const addressLines = [address, office.postalCode].filter(Boolean);
  const isSearchedByName = !address && office.isLocationApproximate;

  return (
    <Section title={t('offices.detail.visit')}>
      <RowGroup>
        {office.hours ? (
          <SelectableRow icon={Clock} title={t('offices.detail.hours')} text={office.hours} />
        ) : null}
        {addressLines.length > 0 && (
          <SelectableRow
            icon={MapPin}
            title={t(address ? 'offices.detail.address' : 'offices.postalCode')}
            text={addressLines.join('\n')}
          />
        )}
        <ListRow
          title={t('offices.directions')}
          subtitle={t(`offices.detail.${isSearchedByName ? 'searchInMaps' : 'openInMaps'}`)}
          leading={<IconTile icon={Navigation} />}
          onPress={() => openDirections(office)}
        />
      </RowGroup>
    </Section>
  );
}
