import { createStore, type StoreApi } from 'zustand';

import { logError, runInBackground } from '@/lib/logger';

import type { StoreDependencies } from './store-dependencies';

const TOAST_DURATION_MS = 5000;

export type UndoAction = () => Promise<void>;

type Toast = { id: number; message: string; onUndo?: UndoAction };

export type ToastsState = {
  toasts: readonly Toast[];
  /** Shows `message` for 5 s, with an Undo button when `onUndo` is given. */
  showToast: (message: string, onUndo?: UndoAction) => void;
  dismissToast: (toastId: number) => void;
  /** Never rejects: when the toast's `onUndo` fails, another toast offers it again. */
  undoToast: (toastId: number) => Promise<void>;
};

export function createToastsStore({
  adapters: { system },
  i18n,
}: StoreDependencies): StoreApi<ToastsState> {
  let nextToastId = 1;

  return createStore<ToastsState>()((set, get) => {
    async function scheduleDismissal(toast: Toast): Promise<void> {
      // Reaching Undo with a screen reader takes longer than the timeout.
      if (toast.onUndo && (await system.isScreenReaderEnabled())) return;
      setTimeout(() => get().dismissToast(toast.id), TOAST_DURATION_MS);
    }

    return {
      toasts: [],
      showToast(message, onUndo) {
        const toast = { id: nextToastId++, message, onUndo };
        const otherToasts = get().toasts.filter(
          (other) => other.onUndo || other.message !== message,
        );
        set({ toasts: [...otherToasts, toast] });
        system.announceMessage(message);
        runInBackground('scheduleDismissal', scheduleDismissal(toast));
      },
      dismissToast: (toastId) => set({ toasts: get().toasts.filter(({ id }) => id !== toastId) }),
      async undoToast(toastId) {
        const onUndo = get().toasts.find(({ id }) => id === toastId)?.onUndo;
        get().dismissToast(toastId);
        try {
          await onUndo?.();
        } catch (error) {
          logError('Undo failed', error);
          get().showToast(i18n.t('common.undoFailed'), onUndo);
        }
      },
    };
  });
}
