import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';

type ClearDraftButtonProps = {
  /** Hides the button only, so that the confirmation sheet can finish its exit animation. */
  isDraftEmpty: boolean;
  onConfirm: () => void;
};

export function ClearDraftButton({ isDraftEmpty, onConfirm }: ClearDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {!isDraftEmpty && (
        <Button
          label={t('contact.draft.clear')}
          icon={Eraser}
          variant="ghost"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('contact.clearConfirmation.title')}
        message={t('contact.clearConfirmation.message')}
        actions={[
          {
            label: t('contact.clearConfirmation.confirm'),
            variant: 'destructive',
            onPress: onConfirm,
          },
        ]}
        cancelLabel={t('contact.draft.keep')}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
