import { useLocalSearchParams } from 'expo-router';

import { decodeRouteParameter } from '@/domain/route-parameter';

/** Returns the route's parameter `name`, or '' when a deep link omits or repeats it. */
export function useRouteParameter(name: string): string {
  const value = useLocalSearchParams()[name];
  return typeof value === 'string' ? decodeRouteParameter(value) : '';
}
