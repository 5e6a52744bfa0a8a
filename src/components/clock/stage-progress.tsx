import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { calculateProgressPercent } from '@/domain/countdown';
import { useAppStore } from '@/hooks/use-application';
import { useCurrentStage, useDeploymentDates } from '@/hooks/use-deployment';

import { useReadingText } from './use-reading-text';

export function StageProgress(): ReactElement {
  const { t } = useTranslation();
  const formatReading = useReadingText();
  const stage = useCurrentStage();
  const dates = useDeploymentDates();
  const percent = useAppStore('environment', (state) => calculateProgressPercent(dates, state.now));

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="emphasis" className="text-night-foreground">
          {t(`common.stages.${stage}`)}
        </Text>
        {percent !== null && (
          <Text variant="emphasis" className="text-night-foreground">
            {formatReading({ kind: 'percent', percent }).summary}
          </Text>
        )}
      </View>
      {percent !== null && (
        <ProgressBar ratio={percent / 100} label={t('clock.progress')} isOnNightScene />
      )}
    </View>
  );
}
