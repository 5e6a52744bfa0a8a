import { type LocalDate, toLocalDate } from '@/domain/local-date';

import { useAppStore } from './use-application';

const LARGE_FONT_SCALE = 1.3;

export function useToday(): LocalDate {
  return useAppStore('environment', (state) => toLocalDate(state.now));
}

export function useIsOffline(): boolean {
  return useAppStore('environment', (state) => state.connectionType === 'offline');
}

/** True when text is too large for controls to stand side by side. */
export function useIsTextLarge(): boolean {
  return useAppStore('environment', (state) => state.fontScale >= LARGE_FONT_SCALE);
}
