import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import type { Tone } from '@/components/ui/tones';
import type { Parcel, ParcelStatus } from '@/domain/parcel';
import { useIsTextLarge } from '@/hooks/use-environment';

import type { ParcelActions } from './use-parcel-actions';
import { useParcelText } from './use-parcel-text';

const STATUS_STYLES: Record<ParcelStatus, { icon: LucideIcon; tone: Tone }> = {
  sent: { icon: Package, tone: 'accent' },
  received: { icon: PackageCheck, tone: 'primary' },
  lost: { icon: PackageX, tone: 'destructive' },
};

type ParcelRowProps = {
  parcel: Parcel;
  actions: ParcelActions;
  onSelect: (parcel: Parcel) => void;
};

export const ParcelRow = memo(function ParcelRow({
  parcel,
  actions,
  onSelect,
}: ParcelRowProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { summary } = useParcelText(parcel);
  const { icon, tone } = STATUS_STYLES[parcel.status];
  const statusLabel = t(`parcels.statuses.${parcel.status}`);
  const badge = <Badge label={statusLabel} tone={tone} />;

  return (
    <SwipeToDelete itemId={parcel.id} onDelete={() => actions.deleteParcel(parcel.id)}>
      <ListRow
        title={parcel.contents}
        subtitle={summary}
        aria-label={`${parcel.contents}, ${summary}, ${statusLabel}`}
        leading={<IconTile icon={icon} />}
        trailing={isTextLarge ? null : badge}
        onPress={() => onSelect(parcel)}
      >
        {isTextLarge && <View className="items-start pt-1">{badge}</View>}
      </ListRow>
      {parcel.status === 'sent' && (
        <Button
          label={t('parcels.markReceived')}
          aria-label={`${t('parcels.markReceived')}, ${parcel.contents}`}
          icon={Check}
          variant="secondary"
          className="mx-3.5 mb-3"
          onPress={() => actions.markReceived(parcel.id)}
        />
      )}
    </SwipeToDelete>
  );
});
