import { useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { navigateBack } from '@/lib/navigation';

// The header does not scroll, so its text grows less than the content's.
const MAX_FONT_SCALE = 1.4;

type HeaderProps = {
  title?: string;
  /** Icon buttons at the end of the header. */
  children?: ReactNode;
};

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View className="min-h-15 flex-row items-center pr-2 pl-4">
      <Text
        role="heading"
        variant="screenTitle"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1 text-[28px]"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

export function StackHeader({ title, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function closeScreen(): void {
    // The second tap of a double tap would close the previous screen too. The router queues its
    // actions, so only `navigation.goBack` changes the focus before that tap.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigateBack();
  }

  return (
    <View className="min-h-15 flex-row items-center justify-between pr-2">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={closeScreen} />
      {title ? (
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1 py-1.5 text-[20px]"
        >
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
