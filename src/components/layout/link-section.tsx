import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { getDisplayHost } from '@/domain/url-policy';
import { useOpenLink } from '@/hooks/use-open-link';

type LinkSectionProps = { title: string; links: readonly { label: string; url: string }[] };

export function LinkSection({ title, links }: LinkSectionProps): ReactElement | null {
  const openLink = useOpenLink();
  if (links.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {links.map(({ label, url }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={getDisplayHost(url)}
            leading={<IconTile icon={Globe} />}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
