import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/use-environment';
import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ListRowProps = Omit<PressableProps, 'children'> & {
  title: string;
  subtitle?: string;
  /** Decoration, usually an `IconTile`. Large text takes its space. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  className,
  ...props
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const rowClassName = mergeClassNames(
    'min-h-14 flex-row items-center gap-3 px-3.5 py-2.5',
    className,
  );
  const content = (
    <>
      {!isTextLarge && leading}
      <View className="flex-1">
        <Text variant="emphasis" className="leading-snug">
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!props.onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Touchable className={rowClassName} {...props}>
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} color="muted-foreground" />}
    </Touchable>
  );
}
