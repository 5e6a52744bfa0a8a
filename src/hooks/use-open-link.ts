import { useAdapters } from './use-application';

export function useOpenLink(): (url: string) => void {
  const { system } = useAdapters();
  return (url) => void system.openUrl(url);
}
