import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useAppStore } from '@/hooks/use-application';

import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const ENTER_ANIMATION = FadeInDown.duration(180);

export function ToastList(): ReactElement[] {
  const { t } = useTranslation();
  const { toasts, undoToast, dismissToast } = useAppStore('toasts', (state) => state);

  return toasts.map(({ id, message, onUndo }) => (
    <Animated.View key={id} entering={ENTER_ANIMATION}>
      <View className="mx-4 mb-2 flex-row items-center rounded-lg border border-input bg-foreground pl-4">
        <Text className="flex-1 py-3 text-background">{message}</Text>
        {onUndo && (
          <Touchable className="justify-center pl-3" onPress={() => void undoToast(id)}>
            <Text className="font-extrabold text-background">{t('common.undo')}</Text>
          </Touchable>
        )}
        <IconButton
          icon={X}
          iconSize={18}
          color="background"
          label={t('common.dismiss')}
          onPress={() => dismissToast(id)}
        />
      </View>
    </Animated.View>
  ));
}
