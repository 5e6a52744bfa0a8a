import { getFamilyLinePhone } from '@/domain/offices/family-line';
import { useAppStore } from '@/hooks/use-application';

export function useFamilyLinePhone(): string {
  return useAppStore('content', (state) => getFamilyLinePhone(state.content.helpLines));
}
