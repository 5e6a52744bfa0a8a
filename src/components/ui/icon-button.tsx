import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import type { ThemeColor } from '@/hooks/use-theme-color';
import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { Touchable } from './touchable';

type IconButtonProps = Omit<PressableProps, 'children'> & {
  icon: LucideIcon;
  label: string;
  color?: ThemeColor;
  iconSize?: number;
  isFilled?: boolean;
};

export function IconButton({
  icon,
  label,
  color,
  iconSize = 24,
  isFilled,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames('items-center justify-center rounded-md', className)}
      {...props}
    >
      <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
    </Touchable>
  );
}
