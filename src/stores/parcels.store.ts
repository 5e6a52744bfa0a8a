import { createStore, type StoreApi } from 'zustand';

import { type Parcel, type ParcelFields, type ParcelStatus, sortParcels } from '@/domain/parcel';
import { createPositionAllocator } from '@/domain/position-allocator';
import { createParcelRepository } from '@/services/db/repositories/parcel.repository';

import type { StoreDependencies } from './store-dependencies';
import type { UndoAction } from './toasts.store';

export type ParcelsState = {
  /** The most recently sent first. */
  parcels: readonly Parcel[];
  loadParcels: () => Promise<void>;
  addParcel: (fields: ParcelFields) => Promise<void>;
  /** Inserts `parcel`, or replaces the entry with its id. */
  saveParcel: (parcel: Parcel) => Promise<void>;
  /** Resolves to null when nothing changed. */
  setParcelStatus: (parcelId: string, status: ParcelStatus) => Promise<UndoAction | null>;
  /** Resolves to null when `parcelId` is already deleted. */
  deleteParcel: (parcelId: string) => Promise<UndoAction | null>;
};

export function createParcelsStore({
  adapters: { system },
  database,
}: StoreDependencies): StoreApi<ParcelsState> {
  const repository = createParcelRepository(database);
  const { getNextPosition, reservePosition } = createPositionAllocator();

  return createStore<ParcelsState>()((set, get) => {
    function findParcel(parcelId: string): Parcel | null {
      return get().parcels.find(({ id }) => id === parcelId) ?? null;
    }

    function listOtherParcels(parcelId: string): Parcel[] {
      return get().parcels.filter(({ id }) => id !== parcelId);
    }

    function publishParcel(parcel: Parcel): void {
      set({ parcels: sortParcels([parcel, ...listOtherParcels(parcel.id)]) });
    }

    return {
      parcels: [],
      async loadParcels() {
        set({ parcels: sortParcels(await repository.listParcels()) });
      },
      addParcel(fields) {
        const position = getNextPosition(get().parcels);
        return get().saveParcel({ ...fields, id: system.createUuid(), position });
      },
      async saveParcel(parcel) {
        await repository.saveParcel(parcel);
        publishParcel(parcel);
      },
      async setParcelStatus(parcelId, status) {
        await repository.setStatus(parcelId, status);
        const parcel = findParcel(parcelId);
        if (!parcel || parcel.status === status) return null;
        publishParcel({ ...parcel, status });
        return async () => {
          await get().setParcelStatus(parcelId, parcel.status);
        };
      },
      async deleteParcel(parcelId) {
        await repository.deleteParcel(parcelId);
        const parcel = findParcel(parcelId);
        if (!parcel) return null;
        reservePosition(parcel);
        set({ parcels: listOtherParcels(parcelId) });
        return () => get().saveParcel(parcel);
      },
    };
  });
}
