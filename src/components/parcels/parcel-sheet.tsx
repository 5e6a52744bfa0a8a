import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { Parcel } from '@/domain/parcel';
import { useCopyText } from '@/hooks/use-copy-text';
import { navigateToRecord } from '@/lib/navigation';

import { StatusControl } from './status-control';
import type { ParcelActions } from './use-parcel-actions';
import { useParcelText } from './use-parcel-text';

type ParcelSheetProps = {
  parcel: Parcel;
  actions: ParcelActions;
  isOpen: boolean;
  onClose: () => void;
};

/** The details and actions of `parcel`. Each action closes the sheet, which would cover its toast. */
export function ParcelSheet({ parcel, actions, isOpen, onClose }: ParcelSheetProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { details } = useParcelText(parcel);
  const { id, contents, status, trackingNumber } = parcel;

  return (
    <ActionSheet
      isOpen={isOpen}
      title={contents}
      message={details}
      actions={[
        {
          label: t('parcels.edit'),
          icon: Pencil,
          onPress: () => navigateToRecord('/parcels/[id]', id),
        },
        {
          label: t('common.delete'),
          icon: Trash2,
          variant: 'destructive',
          onPress: () => void actions.deleteParcel(id),
        },
      ]}
      onClose={onClose}
    >
      <StatusControl
        status={status}
        onChange={(nextStatus) => {
          onClose();
          void actions.changeStatus(id, nextStatus);
        }}
      />
      {trackingNumber ? (
        <RowGroup>
          <ListRow
            title={trackingNumber}
            subtitle={t('parcels.copyTrackingNumber')}
            trailing={<Icon icon={Copy} color="primary" />}
            onPress={() => {
              onClose();
              copyText(trackingNumber, t('parcels.trackingNumberCopied'));
            }}
          />
        </RowGroup>
      ) : null}
    </ActionSheet>
  );
}
