import type { Parcel, ParcelStatus } from '@/domain/parcel';

import type { Database } from '../database';

type ParcelRepository = {
  listParcels: () => Promise<Parcel[]>;
  saveParcel: (parcel: Parcel) => Promise<void>;
  setStatus: (parcelId: string, status: ParcelStatus) => Promise<void>;
  deleteParcel: (parcelId: string) => Promise<void>;
};

export function createParcelRepository(database: Database): ParcelRepository {
  return {
    listParcels: () =>
      database.getRows<Parcel>(
        `SELECT id, position, contents, sent_on AS sentOn, weight_kg AS weightKg,
           tracking_number AS trackingNumber, status
         FROM parcels`,
      ),
    saveParcel: ({ id, position, contents, sentOn, weightKg, trackingNumber, status }) =>
      database.runStatement(
        `REPLACE INTO parcels (id, position, contents, sent_on, weight_kg, tracking_number, status)
         VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [id, position, contents, sentOn, weightKg, trackingNumber, status],
      ),
    setStatus: (parcelId, status) =>
      database.runStatement('UPDATE parcels SET status = ? WHERE id = ?', [status, parcelId]),
    deleteParcel: (parcelId) =>
      database.runStatement('DELETE FROM parcels WHERE id = ?', [parcelId]),
  };
}
