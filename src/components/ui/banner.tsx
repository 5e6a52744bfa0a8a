import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/use-environment';
import { useThemeColor } from '@/hooks/use-theme-color';
import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, TONES } from './tones';
import { Touchable } from './touchable';

type BannerProps = {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isPending?: boolean };
};

/** A status line with at most one recovery action. */
export function Banner({ icon, message, tone = 'accent', action }: BannerProps): ReactElement {
  const { containerClassName, textClassName, iconColor } = TONES[tone];
  const spinnerColor = useThemeColor(iconColor);
  const isTextLarge = useIsTextLarge();

  return (
    <View className={mergeClassNames('rounded-md', !isTextLarge && 'flex-row', containerClassName)}>
      <View
        aria-live="polite"
        className="min-h-12 shrink grow flex-row items-center gap-2 px-3 py-2.5"
      >
        <Icon icon={icon} color={iconColor} size={18} />
        <Text variant="secondary" className={mergeClassNames('flex-1 font-medium', textClassName)}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          aria-busy={action.isPending}
          className="items-center justify-center px-3"
          onPress={action.onPress}
        >
          {action.isPending ? (
            <ActivityIndicator aria-hidden color={spinnerColor} />
          ) : (
            <Text variant="label" className={mergeClassNames('font-bold', textClassName)}>
              {action.label}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}
