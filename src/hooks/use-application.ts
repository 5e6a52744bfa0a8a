import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Adapters } from '@/types/adapters';
import type { Application, StoreStates } from '@/types/application';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (!application) throw new Error('useApplication requires an ApplicationProvider ancestor');
  return application;
}

export function useAdapters(): Adapters {
  return useApplication().adapters;
}

/** Re-renders when the result of `selector` changes, so `selector` must not create an object. */
export function useAppStore<Name extends keyof StoreStates, Selected>(
  storeName: Name,
  selector: (state: StoreStates[Name]) => Selected,
): Selected {
  const store: StoreApi<StoreStates[Name]> = useApplication().stores[storeName];
  return useStore(store, selector);
}
