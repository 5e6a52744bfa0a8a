import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { getNextClockMode, resolveClockMode } from '@/domain/clock-modes';
import type { Deployment } from '@/domain/deployment';
import type { DeploymentFormValues } from '@/domain/deployment-form';
import { runInBackground } from '@/lib/logger';
import { createDeploymentRepository } from '@/services/db/repositories/deployment.repository';

import type { StoreDependencies } from './store-dependencies';

export type DeploymentState = {
  deployment: Deployment | null;
  loadDeployment: () => Promise<void>;
  saveDeployment: (values: DeploymentFormValues) => Promise<void>;
  cycleClockMode: () => Promise<void>;
  deleteDeployment: () => Promise<void>;
};

export function createDeploymentStore({
  adapters: { system, photos },
  database,
}: StoreDependencies): StoreApi<DeploymentState> {
  const repository = createDeploymentRepository(database);
  // Each tap on the clock starts from the mode that the previous tap stored.
  const cycleMutex = new Mutex();

  async function storePhoto(
    uri: string | null,
    storedFileName: string | null,
  ): Promise<string | null> {
    if (!uri) return null;
    const isUnchanged = storedFileName !== null && uri === photos.getPhotoUri(storedFileName);
    return isUnchanged ? storedFileName : photos.savePhoto(uri);
  }

  return createStore<DeploymentState>()((set, get) => ({
    deployment: null,
    async loadDeployment() {
      set({ deployment: await repository.getDeployment() });
    },
    async saveDeployment({ photoUri, ...values }) {
      const previous = get().deployment;
      const deployment = {
        ...values,
        id: previous?.id ?? system.createUuid(),
        createdAt: previous?.createdAt ?? system.getNow(),
        clockMode: resolveClockMode(values, values.clockMode),
        photoFileName: await storePhoto(photoUri, previous?.photoFileName ?? null),
      };
      await repository.saveDeployment(deployment);
      set({ deployment });
      runInBackground('deletePhotos', photos.deletePhotos(deployment.photoFileName));
    },
    cycleClockMode: () =>
      cycleMutex.runExclusive(async () => {
        const previous = get().deployment;
        if (!previous) return;
        const deployment = {
          ...previous,
          clockMode: getNextClockMode(previous, previous.clockMode),
        };
        await repository.saveDeployment(deployment);
        set({ deployment });
      }),
    async deleteDeployment() {
      await repository.deleteDeployment();
      set({ deployment: null });
      runInBackground('deletePhotos', photos.deletePhotos(null));
    },
  }));
}
