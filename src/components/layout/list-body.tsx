import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue } from 'react';

import { PAGE_PADDING } from './scroll-body';

const DRAW_DISTANCE_POINTS = 250;

/** The virtualized body of a screen, with the page padding. */
export function ListBody<Item>(props: FlashListProps<Item>): ReactElement {
  // The first frame renders no row outside the viewport.
  const drawDistance = useDeferredValue(DRAW_DISTANCE_POINTS, 0);

  return (
    <FlashList
      drawDistance={drawDistance}
      // By default the scroll position follows a moved row, and a new first row stays out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PAGE_PADDING}
      {...props}
    />
  );
}
