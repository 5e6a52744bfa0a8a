import type { Parcel } from './parcel';

type ParcelGroup = 'inTransit' | 'completed';

export type ParcelLogItem =
  | { kind: 'heading'; id: ParcelGroup }
  | { kind: 'parcel'; id: string; parcel: Parcel; isFirst: boolean; isLast: boolean };

function buildGroupItems(group: ParcelGroup, parcels: readonly Parcel[]): ParcelLogItem[] {
  if (parcels.length === 0) return [];
  return [
    { kind: 'heading', id: group },
    ...parcels.map<ParcelLogItem>((parcel, index) => ({
      kind: 'parcel',
      id: parcel.id,
      parcel,
      isFirst: index === 0,
      isLast: index === parcels.length - 1,
    })),
  ];
}

/** Flattens `parcels` into the headings and rows of a virtualized list, those in transit first. */
export function buildParcelLogItems(parcels: readonly Parcel[]): ParcelLogItem[] {
  const inTransitParcels = parcels.filter(({ status }) => status === 'sent');
  const completedParcels = parcels.filter(({ status }) => status !== 'sent');
  return [
    ...buildGroupItems('inTransit', inTransitParcels),
    ...buildGroupItems('completed', completedParcels),
  ];
}
