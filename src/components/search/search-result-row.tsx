import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventLinkRow } from '@/components/events/event-link-row';
import { useLocalityText } from '@/components/offices/use-office-text';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Office, Resource } from '@/domain/content/item-schemas';
import { encodeRouteParameter } from '@/domain/route-parameter';
import type { SearchEntry } from '@/domain/search/search-index';
import { useOpenLink } from '@/hooks/use-open-link';
import { navigateToRecord } from '@/lib/navigation';

function ResourceResult({
  resource: { title, category, kind, url },
}: {
  resource: Resource;
}): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ListRow
      title={title}
      subtitle={`${t(`resources.kinds.${kind}`)} · ${category}`}
      leading={<IconTile icon={kind === 'pdf' ? FileText : Globe} />}
      onPress={() => openLink(url)}
    />
  );
}

function OfficeResult({ office }: { office: Office }): ReactElement {
  const localityText = useLocalityText(office);
  return (
    <ListRow
      title={office.name}
      subtitle={localityText}
      leading={<IconTile icon={MapPin} />}
      onPress={() => navigateToRecord('/offices/[id]', office.id)}
    />
  );
}

export function SearchResultRow({
  entry: { title, target },
}: {
  entry: SearchEntry;
}): ReactElement {
  switch (target.group) {
    case 'checklistItems':
      return (
        <ListRow
          title={title}
          subtitle={target.checklist.name}
          leading={<IconTile icon={ListChecks} />}
          onPress={() => navigateToRecord('/checklists/[id]', target.checklist.id)}
        />
      );
    case 'tips':
      return (
        <ListRow
          title={title}
          subtitle={target.tip.summary}
          leading={<IconTile icon={Lightbulb} />}
          onPress={() => navigateToRecord('/tips/[id]', target.tip.id)}
        />
      );
    case 'parcelSections':
      return (
        <ListRow
          title={title}
          leading={<IconTile icon={Package} />}
          onPress={() =>
            router.navigate({
              pathname: '/parcels',
              params: { section: encodeRouteParameter(target.section.id) },
            })
          }
        />
      );
    case 'resources':
      return <ResourceResult resource={target.resource} />;
    case 'offices':
      return <OfficeResult office={target.office} />;
    case 'events':
      return <EventLinkRow event={target.event} />;
  }
}
