import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/class-names';

import type { ClockFigure, ReadingText } from './use-reading-text';

function getDigitClassName(figures: ClockFigure[]): string {
  if (figures.length === 3) return 'text-[44px] leading-[52px]';
  const isShortNumber = figures.length === 1 && figures.every(({ value }) => value.length <= 3);
  return isShortNumber ? 'text-[88px] leading-[88px]' : 'text-[60px] leading-[68px]';
}

type ClockFaceProps = ReadingText & { seconds: number | null };

export function ClockFace({ figures, summary, seconds }: ClockFaceProps): ReactElement {
  if (figures.length === 0) {
    return (
      <Text
        allowFontScaling={false}
        className="max-w-64 font-extrabold text-[44px] leading-[50px] tracking-tight text-night-foreground"
      >
        {summary}
      </Text>
    );
  }

  return (
    <View
      className={mergeClassNames(
        'flex-row flex-wrap',
        figures.length === 2 ? 'gap-x-7' : 'gap-x-3',
      )}
    >
      {figures.map(({ value, unit }, index) => (
        <View key={unit} className="shrink">
          <View className="flex-row items-baseline gap-1">
            {/* The digits are already far larger than any system text size. */}
            <Text
              allowFontScaling={false}
              className={mergeClassNames(
                'font-extrabold tracking-tight text-night-foreground tabular-nums',
                getDigitClassName(figures),
              )}
            >
              {value}
            </Text>
            {seconds !== null && index === figures.length - 1 && (
              <Text
                aria-hidden
                allowFontScaling={false}
                className="font-bold text-[16px] text-night-muted tabular-nums"
              >
                {String(seconds).padStart(2, '0')}
              </Text>
            )}
          </View>
          <Text
            variant={figures.length === 1 ? 'title' : 'label'}
            // A long caption wraps before it reaches the house in the scene.
            className={mergeClassNames(
              'font-semibold text-night-foreground',
              figures.length === 1 && 'pr-14',
            )}
          >
            {unit}
          </Text>
        </View>
      ))}
    </View>
  );
}
