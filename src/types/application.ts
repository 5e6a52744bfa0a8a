import type { StoreApi } from 'zustand';

import type { ChecklistsState } from '@/stores/checklists.store';
import type { ContactState } from '@/stores/contact.store';
import type { ContentState } from '@/stores/content.store';
import type { DeploymentState } from '@/stores/deployment.store';
import type { DownloadsState } from '@/stores/downloads.store';
import type { EnvironmentState } from '@/stores/environment.store';
import type { EventsState } from '@/stores/events.store';
import type { ParcelsState } from '@/stores/parcels.store';
import type { ProfileState } from '@/stores/profile.store';
import type { StoreDependencies } from '@/stores/store-dependencies';
import type { TipsState } from '@/stores/tips.store';
import type { ToastsState } from '@/stores/toasts.store';

export type StoreStates = {
  environment: EnvironmentState;
  toasts: ToastsState;
  profile: ProfileState;
  content: ContentState;
  deployment: DeploymentState;
  tips: TipsState;
  checklists: ChecklistsState;
  parcels: ParcelsState;
  contact: ContactState;
  downloads: DownloadsState;
  events: EventsState;
};

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

/** One running instance of the app. */
export type Application = StoreDependencies & { stores: Stores };
