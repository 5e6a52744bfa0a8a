import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { calculateChecklistProgress } from '@/domain/checklist';

import { useChecklist } from './use-checklist';

export function ChecklistSummary({ checklistId }: { checklistId: string }): ReactElement | null {
  const { t } = useTranslation();
  const checklist = useChecklist(checklistId);
  if (!checklist) return null;
  const { doneCount, itemCount, ratio } = calculateChecklistProgress(checklist);

  return (
    <View className="gap-1.5 pb-3">
      <Text role="heading" variant="screenTitle">
        {checklist.name}
      </Text>
      {itemCount > 0 && (
        <>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            {checklist.stage && (
              <Text variant="secondary">{t(`common.stages.${checklist.stage}`)}</Text>
            )}
            <Text variant="secondary">
              <Text variant="label">{t('checklists.doneFraction', { doneCount, itemCount })}</Text>{' '}
              {t('checklists.doneSuffix', { count: doneCount })}
            </Text>
          </View>
          <ProgressBar ratio={ratio} label={t('checklists.progressBar')} />
        </>
      )}
    </View>
  );
}
