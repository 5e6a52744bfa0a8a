import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ThemeColor, useThemeColor } from '@/hooks/use-theme-color';

type IconProps = {
  icon: LucideIcon;
  color?: ThemeColor;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
};

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  const colorValue = useThemeColor(color);
  return (
    <View aria-hidden className="pointer-events-none">
      <Glyph
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
