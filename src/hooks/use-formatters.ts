import { FORMATTERS, type Formatters } from '@/lib/formatters';

import { useAppStore } from './use-application';

export function useFormatters(): Formatters {
  return useAppStore('profile', (state) => FORMATTERS[state.language]);
}
