import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Stage } from '@/domain/deployment-stage';

type StageSummaryProps = { stage: Stage; isCurrent: boolean; readCount: number; tipCount: number };

export function StageSummary({
  stage,
  isCurrent,
  readCount,
  tipCount,
}: StageSummaryProps): ReactElement {
  const { t } = useTranslation();
  const progressLabel = t('tips.readProgress', { count: readCount, total: tipCount });

  return (
    <View className="gap-1 rounded-lg bg-primary-container p-4">
      <Text variant="label" className="font-bold text-primary">
        {isCurrent ? t('tips.currentStage') : t(`tips.stages.${stage}.period`)}
      </Text>
      <Text role="heading" variant="title" className="font-semibold">
        {t(`tips.stages.${stage}.title`)}
      </Text>
      <Text variant="secondary">{t(`tips.stages.${stage}.description`)}</Text>
      {tipCount > 0 && (
        <>
          <ProgressBar ratio={readCount / tipCount} label={progressLabel} className="mt-2 mb-0.5" />
          <Text aria-hidden variant="secondary">
            {progressLabel}
          </Text>
        </>
      )}
    </View>
  );
}
