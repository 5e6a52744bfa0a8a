import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { StageProgress } from './stage-progress';

export function SetDatesPrompt({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable className="min-h-73 justify-between gap-4 p-5" onPress={onPress}>
      <View className="gap-1.5">
        <Text variant="screenTitle" className="font-extrabold text-night-foreground">
          {t('clock.setDates.title')}
        </Text>
        <Text className="max-w-64 text-night-muted">{t('clock.setDates.message')}</Text>
        <View className="mt-3 size-12 items-center justify-center rounded-full bg-lamp">
          <Icon icon={ArrowRight} color="night" size={22} />
        </View>
      </View>
      <StageProgress />
    </Touchable>
  );
}
