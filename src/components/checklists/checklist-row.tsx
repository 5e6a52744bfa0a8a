import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { Text } from '@/components/ui/text';
import { calculateChecklistProgress, type Checklist, isItemOverdue } from '@/domain/checklist';
import { useToday } from '@/hooks/use-environment';
import { useWrite } from '@/hooks/use-write';
import { navigateToRecord } from '@/lib/navigation';

import { getChecklistIcon } from './checklist-icons';
import { useUndoableDeletions } from './use-undoable-deletions';

type ChecklistRowProps = { checklist: Checklist };

export const ChecklistRow = memo(function ChecklistRow({
  checklist,
}: ChecklistRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const awaitWrite = useWrite();
  const { deleteChecklist } = useUndoableDeletions();

  const { id, name, stage, templateId, items } = checklist;
  const { doneCount, itemCount, ratio } = calculateChecklistProgress(checklist);
  const overdueCount = items.filter((item) => isItemOverdue(item, today)).length;
  const overdueText = overdueCount > 0 && t('checklists.overdueCount', { count: overdueCount });
  const doneFraction = t('checklists.doneFraction', { doneCount, itemCount });
  const progressText =
    itemCount === 0
      ? t('checklists.noItems')
      : `${doneFraction} ${t('checklists.doneSuffix', { count: doneCount })}`;

  return (
    <SwipeToDelete itemId={id} onDelete={() => awaitWrite(deleteChecklist(id))}>
      <ListRow
        title={name}
        aria-label={[name, progressText, overdueText].filter(Boolean).join(', ')}
        leading={<IconTile icon={ratio === 1 ? CheckCheck : getChecklistIcon(templateId, stage)} />}
        className="py-3.5"
        onPress={() => navigateToRecord('/checklists/[id]', id)}
      >
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="secondary">{progressText}</Text>
          {overdueText && (
            <Text variant="label" className="text-destructive">
              {overdueText}
            </Text>
          )}
        </View>
        <View aria-hidden className="pt-1.5">
          {/* Without `key`, a recycled row would animate from the previous checklist's ratio. */}
          <ProgressBar key={id} ratio={ratio} label={progressText} className="h-1.5" />
        </View>
      </ListRow>
    </SwipeToDelete>
  );
});
