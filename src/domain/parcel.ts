import type { LocalDate } from './local-date';

export const PARCEL_STATUSES = ['sent', 'received', 'lost'] as const;
export type ParcelStatus = (typeof PARCEL_STATUSES)[number];

/** The fields of a parcel that the user edits. */
export type ParcelFields = {
  contents: string;
  sentOn: LocalDate;
  weightKg: number | null;
  trackingNumber: string | null;
  status: ParcelStatus;
};

export type Parcel = ParcelFields & {
  id: string;
  /** Increases with each new entry, and orders the parcels that share a `sentOn`. */
  position: number;
};

/** Returns `parcels` with the most recently sent first. */
export function sortParcels(parcels: readonly Parcel[]): Parcel[] {
  return [...parcels].sort((first, second) => {
    if (first.sentOn !== second.sentOn) return first.sentOn < second.sentOn ? 1 : -1;
    return second.position - first.position;
  });
}
