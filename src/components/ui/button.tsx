import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';

import { type ThemeColor, useThemeColor } from '@/hooks/use-theme-color';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'primary-foreground',
  secondary: 'primary',
  outline: 'foreground',
  ghost: 'primary',
  destructive: 'destructive',
} satisfies Record<string, ThemeColor>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

const buttonVariants = cva('flex-row items-center justify-center gap-2 rounded-md px-4 py-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-primary-container',
      outline: 'border border-input bg-card',
      ghost: '',
      destructive: 'bg-destructive-container',
    },
  },
});

type ButtonProps = Omit<PressableProps, 'children'> & {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner in place of the icon. */
  isPending?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isPending = false,
  className,
  ...props
}: ButtonProps): ReactElement {
  const color = useThemeColor(CONTENT_COLORS[variant]);
  return (
    <Touchable aria-busy={isPending} className={buttonVariants({ variant, className })} {...props}>
      {isPending && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isPending && <Icon icon={icon} color={CONTENT_COLORS[variant]} />}
      <Text variant="emphasis" className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}
