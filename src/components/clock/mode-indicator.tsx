import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listEnabledModes } from '@/domain/clock-modes';
import type { Deployment } from '@/domain/deployment';
import { mergeClassNames } from '@/lib/class-names';

export function ModeIndicator({ deployment }: { deployment: Deployment }): ReactElement | null {
  const modes = listEnabledModes(deployment);
  if (modes.length < 2) return null;

  return (
    <View aria-hidden className="flex-row justify-center gap-1.5">
      {modes.map((mode) => (
        <View
          key={mode}
          className={mergeClassNames(
            'h-1.5 rounded-full',
            mode === deployment.clockMode
              ? 'w-4 bg-night-foreground'
              : 'w-1.5 bg-night-foreground/40',
          )}
        />
      ))}
    </View>
  );
}
