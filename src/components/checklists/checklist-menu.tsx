import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';
import { navigateToRecord } from '@/lib/navigation';

type ChecklistMenuProps = { checklistId: string; name: string; onDelete: () => void };

export function ChecklistMenu({ checklistId, name, onDelete }: ChecklistMenuProps): ReactElement {
  const { t } = useTranslation();
  const awaitWrite = useWrite();
  const uncheckAllItems = useAppStore('checklists', (state) => state.uncheckAllItems);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={name}
        actions={[
          {
            label: t('checklists.rename'),
            icon: Pencil,
            onPress: () => navigateToRecord('/checklists/[id]/rename', checklistId),
          },
          {
            label: t('checklists.reset.action'),
            icon: RotateCcw,
            onPress: () => setIsResetSheetOpen(true),
          },
          {
            label: t('checklists.delete'),
            icon: Trash2,
            variant: 'destructive',
            onPress: onDelete,
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      <ActionSheet
        isOpen={isResetSheetOpen}
        title={t('checklists.reset.title')}
        message={t('checklists.reset.message')}
        actions={[
          {
            label: t('checklists.reset.action'),
            variant: 'destructive',
            onPress: () => void awaitWrite(uncheckAllItems(checklistId)),
          },
        ]}
        onClose={() => setIsResetSheetOpen(false)}
      />
    </>
  );
}
