import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Resource } from '@/domain/content/item-schemas';
import { canLoadUrl, getDisplayHost } from '@/domain/url-policy';
import { useAdapters } from '@/hooks/use-application';
import { useOpenLink } from '@/hooks/use-open-link';

export function LinkRow({ resource: { title, kind, url } }: { resource: Resource }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isExternal = !canLoadUrl(url, useAdapters().feedUrl);
  const details = [t(`resources.kinds.${kind}`), getDisplayHost(url)];

  return (
    <ListRow
      title={title}
      subtitle={details.join(' · ')}
      aria-label={[title, ...details].join(', ')}
      accessibilityHint={isExternal ? t('resources.browser.openExternally') : undefined}
      leading={<IconTile icon={kind === 'pdf' ? FileText : Globe} />}
      trailing={isExternal ? <Icon icon={ExternalLink} color="muted-foreground" /> : undefined}
      onPress={() => openLink(url)}
    />
  );
}
