import { router } from 'expo-router';

import { encodeRouteParameter } from '@/domain/route-parameter';

type RecordPathname =
  | '/checklists/[id]'
  | '/checklists/[id]/rename'
  | '/checklists/templates/[id]'
  | '/events/[id]'
  | '/offices/[id]'
  | '/parcels/[id]'
  | '/pdf'
  | '/tips/[id]';

/** Goes to Home when a deep link opened the screen without a history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateToRecord(pathname: RecordPathname, id: string): void {
  router.navigate({ pathname, params: { id: encodeRouteParameter(id) } });
}
