import { router } from 'expo-router';

// `useLocalSearchParams` decodes a parameter a second time, which would corrupt "%20" in a value.

export function navigateToPdf(id: string): void {
  router.navigate({ pathname: '/pdf', params: { id: encodeURIComponent(id) } });
}

export function navigateToBrowser(url: string): void {
  router.navigate({ pathname: '/browser', params: { url: encodeURIComponent(url) } });
}
