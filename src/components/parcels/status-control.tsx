import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { PARCEL_STATUSES, type ParcelStatus } from '@/domain/parcel';

type StatusControlProps = { status: ParcelStatus; onChange: (status: ParcelStatus) => void };

export function StatusControl({ status, onChange }: StatusControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('parcels.fields.status')}
      options={PARCEL_STATUSES.map((value) => ({ value, label: t(`parcels.statuses.${value}`) }))}
      value={status}
      onChange={onChange}
    />
  );
}
