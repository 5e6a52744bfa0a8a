import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

/** The outer view is the touch target. Its size is constant, because the map anchors it by size. */
export const OfficeMarker = memo(function OfficeMarker({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  return (
    <View
      collapsable={false}
      className={mergeClassNames(
        'size-12 items-center justify-center rounded-full',
        isSelected && 'bg-lamp/35',
      )}
    >
      <View
        className={mergeClassNames(
          'rounded-full border-card',
          isSelected ? 'size-7 border-3 bg-accent' : 'size-4.5 border-2 bg-primary',
        )}
      />
    </View>
  );
});
