import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseTextBlocks } from '@/domain/content/text-blocks';

import { Text } from './text';

type BodyTextProps = { body: string; variant?: 'reading' | 'body' };

/** Selectable feed text: paragraphs and "- " bullets. */
export function BodyText({ body, variant = 'body' }: BodyTextProps): ReactElement {
  return (
    <View className={variant === 'reading' ? 'gap-3.5' : 'gap-2'}>
      {parseTextBlocks(body).map(({ kind, text }, index) => (
        <View key={index} className="flex-row gap-2.5">
          {kind === 'bullet' && (
            <Text aria-hidden variant={variant} className="pl-1 font-extrabold text-primary">
              •
            </Text>
          )}
          <Text selectable variant={variant} className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
