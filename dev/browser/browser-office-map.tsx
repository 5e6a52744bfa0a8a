import type { OfficeMapAdapter } from '@/types/office-map';

export function createBrowserOfficeMap(_device: unknown): OfficeMapAdapter {
  return { clearCache: () => Promise.resolve() };
}
