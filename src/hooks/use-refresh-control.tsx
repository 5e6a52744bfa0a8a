import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePendingAction } from './use-pending-action';
import { useThemeColor } from './use-theme-color';

/** Returns the `refreshControl` of a scroll view, which calls `refresh` on a pull. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { isPending, startAction } = usePendingAction(refresh);
  const spinnerColor = useThemeColor('primary');
  const backgroundColor = useThemeColor('card');

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={startAction}
      tintColor={spinnerColor}
      colors={[spinnerColor]}
      progressBackgroundColor={backgroundColor}
    />
  );
}
