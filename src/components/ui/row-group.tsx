import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

type RowGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's share of a divided card, for a virtualized list that cannot wrap its rows. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'overflow-hidden border-x border-border bg-card',
        isFirst && 'rounded-t-lg border-t',
        isLast && 'rounded-b-lg border-b',
      )}
    >
      {!isFirst && <View className="mx-3.5 h-px bg-border" />}
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }: ViewProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View {...props}>
      {Children.map(rows, (row, index) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
