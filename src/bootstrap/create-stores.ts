import { createChecklistsStore } from '@/stores/checklists.store';
import { createContactStore } from '@/stores/contact.store';
import { createContentStore } from '@/stores/content.store';
import { createDeploymentStore } from '@/stores/deployment.store';
import { createDownloadsStore } from '@/stores/downloads.store';
import { createEnvironmentStore } from '@/stores/environment.store';
import { createEventsStore } from '@/stores/events.store';
import { createParcelsStore } from '@/stores/parcels.store';
import { createProfileStore } from '@/stores/profile.store';
import type { StoreDependencies } from '@/stores/store-dependencies';
import { createTipsStore } from '@/stores/tips.store';
import { createToastsStore } from '@/stores/toasts.store';
import type { Stores } from '@/types/application';

export function createStores(dependencies: StoreDependencies): Stores {
  const environment = createEnvironmentStore(dependencies);
  const toasts = createToastsStore(dependencies);
  const profile = createProfileStore(dependencies);
  const content = createContentStore({ ...dependencies, profile });

  return {
    environment,
    toasts,
    profile,
    content,
    deployment: createDeploymentStore(dependencies),
    tips: createTipsStore(dependencies),
    checklists: createChecklistsStore(dependencies),
    parcels: createParcelsStore(dependencies),
    contact: createContactStore(dependencies),
    downloads: createDownloadsStore({ ...dependencies, environment, toasts }),
    events: createEventsStore({ ...dependencies, content }),
  };
}

/** Fills each store from the database, without a network request. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.profile.getState().loadProfile(),
    stores.content.getState().loadContent(),
    stores.deployment.getState().loadDeployment(),
    stores.tips.getState().loadTipStates(),
    stores.checklists.getState().loadChecklists(),
    stores.parcels.getState().loadParcels(),
    stores.contact.getState().loadDraft(),
    stores.downloads.getState().loadDownloads(),
    stores.events.getState().loadEvents(),
  ]);
}
