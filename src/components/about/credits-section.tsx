import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useOpenLink } from '@/hooks/use-open-link';

const SOURCES = [
  { name: 'geoNames', url: 'https://www.geonames.org' },
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'figtree', url: 'https://github.com/erikdkennedy/figtree' },
  { name: 'lucide', url: 'https://lucide.dev' },
] as const;

export function CreditsSection(): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <Section title={t('about.credits.title')}>
      <RowGroup>
        {SOURCES.map(({ name, url }) => (
          <ListRow
            key={name}
            title={t(`about.credits.sources.${name}.title`)}
            subtitle={t(`about.credits.sources.${name}.description`)}
            trailing={<Icon icon={ArrowUpRight} color="muted-foreground" />}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
