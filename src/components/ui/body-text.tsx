import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { parseTextBlocks } from '@/domain/content/text-blocks';
import { parseTextSpans, type TextSpan } from '@/domain/content/text-spans';
import { preventHyphenBreaks } from '@/domain/text-normalization';
import { useOpenLink } from '@/hooks/use-open-link';
import { usePhoneActions } from '@/hooks/use-phone-actions';

import { Text } from './text';

type BodyTextProps = { body: string; variant?: 'reading' | 'body' };

/** Selectable feed text: paragraphs and "- " bullets, with the links of `parseTextSpans`. */
export function BodyText({ body, variant = 'body' }: BodyTextProps): ReactElement {
  const openLink = useOpenLink();
  const { callNumber, textNumber, fallbackSheet } = usePhoneActions();

  function openSpan(span: TextSpan): void {
    if (span.kind === 'url') openLink(span.url);
    else if (span.kind === 'sms') textNumber(span.shortCode, span.keyword);
    else callNumber(span.text);
  }

  function renderSpan(span: TextSpan, index: number): ReactNode {
    if (span.kind === 'text') return span.text;
    return (
      <Text
        key={index}
        role="link"
        aria-label={span.text}
        variant={variant}
        className="font-semibold text-primary underline"
        onPress={() => openSpan(span)}
      >
        {span.kind === 'phoneNumber' ? preventHyphenBreaks(span.text) : span.text}
      </Text>
    );
  }

  return (
    <View className={variant === 'reading' ? 'gap-3.5' : 'gap-3'}>
      {parseTextBlocks(body).map(({ kind, text }, index) => (
        <View key={index} className="flex-row gap-2.5">
          {kind === 'bullet' && (
            <Text aria-hidden variant={variant} className="pl-1 font-extrabold text-primary">
              •
            </Text>
          )}
          <Text selectable variant={variant} className="flex-1">
            {parseTextSpans(text).map(renderSpan)}
          </Text>
        </View>
      ))}
      {fallbackSheet}
    </View>
  );
}
