import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { PAGE_PADDING } from './scroll-body';

/** The virtualized body of a screen, with the page padding. */
export function ListBody<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      // By default the scroll position follows a moved row, and a new first row stays out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PAGE_PADDING}
      {...props}
    />
  );
}
