import { router } from 'expo-router';

export function openTip(id: string): void {
  router.navigate({ pathname: '/tips/[id]', params: { id } });
}
