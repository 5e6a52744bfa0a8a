import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { joinAddressParts } from '@/domain/offices/directions';
import type { OfficeResult } from '@/domain/offices/office-search';
import { useIsTextLarge } from '@/hooks/use-environment';

import { useResultText } from './use-office-text';

const MIN_WIDTH_FOR_DISTANCE_COLUMN = 360;

export type OfficeRowProps = {
  result: OfficeResult;
  isSelected: boolean;
  onOpen: (officeId: string) => void;
};

export const OfficeRow = memo(function OfficeRow({
  result,
  isSelected,
  onOpen,
}: OfficeRowProps): ReactElement {
  const { t } = useTranslation();
  const { localityText, distanceText, accessibleName } = useResultText(result);
  const { name, city, province } = result.office;
  const { width } = useWindowDimensions();
  const hasDistanceColumn = !useIsTextLarge() && width >= MIN_WIDTH_FOR_DISTANCE_COLUMN;
  const distanceLabel = distanceText ? <Text variant="secondary">{distanceText}</Text> : null;

  return (
    <ListRow
      aria-label={isSelected ? t('offices.highlighted', { name: accessibleName }) : accessibleName}
      title={name}
      // Beside a distance, only the province's abbreviation fits on the line.
      subtitle={distanceText ? joinAddressParts(city, province) : localityText}
      leading={<IconTile icon={MapPin} tone={isSelected ? 'accent' : 'primary'} />}
      trailing={
        <View className="flex-row items-center gap-1.5">
          {hasDistanceColumn && distanceLabel}
          <Icon icon={ChevronRight} color="muted-foreground" />
        </View>
      }
      className={isSelected ? 'bg-accent-container/40' : undefined}
      onPress={() => onOpen(result.office.id)}
    >
      {!hasDistanceColumn && distanceLabel}
      {result.isNearest && (
        <View className="flex-row pt-1">
          <Badge label={t('offices.nearest')} tone="accent" />
        </View>
      )}
    </ListRow>
  );
});
