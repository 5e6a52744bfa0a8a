import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames('rounded-lg border border-border bg-card p-4', className)}
      {...props}
    />
  );
}
