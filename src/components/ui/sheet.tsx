import { ModalBottomSheet } from '@swmansion/react-native-bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColor } from '@/hooks/use-theme-color';

import { Text } from './text';

const CLOSED_INDEX = 0;
const OPEN_INDEX = 1;
const SETTLE_DURATION_MS = 300;
const SURFACE_STYLE = { borderTopLeftRadius: 18, borderTopRightRadius: 18 };

export type SheetProps = {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Called on a scrim tap, a downward drag and Android's back button. */
  onClose: () => void;
  children?: ReactNode;
};

/**
 * A modal bottom sheet. Its content renders in a portal, outside the screen's navigation context,
 * and must not hold a text field: a form is a route.
 */
export function Sheet({ isOpen, title, message, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrimColor = useThemeColor('scrim');

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <ModalBottomSheet
      lazy
      index={isOpen ? OPEN_INDEX : CLOSED_INDEX}
      onIndexChange={(index) => index === CLOSED_INDEX && onClose()}
      onCloseRequest={onClose}
      settleDuration={SETTLE_DURATION_MS}
      scrimColor={scrimColor}
      scrimAccessibilityLabel={t('common.close')}
      surface={<View className="absolute inset-0 bg-card" />}
      surfaceStyle={SURFACE_STYLE}
    >
      {/* A closing sheet takes no more taps, so that a double tap confirms once. */}
      <View
        role="dialog"
        aria-label={title}
        aria-hidden={!isOpen}
        className="shrink"
        style={{ pointerEvents: isOpen ? 'auto' : 'none' }}
      >
        <View className="my-2.5 h-1 w-10 self-center rounded-full bg-input" />
        <ScrollView
          bounces={false}
          className="grow-0"
          contentContainerClassName="gap-4 px-4 pt-1"
          contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="gap-1">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text className="text-muted-foreground">{message}</Text> : null}
          </View>
          <View className="gap-2">{children}</View>
        </ScrollView>
      </View>
    </ModalBottomSheet>
  );
}
