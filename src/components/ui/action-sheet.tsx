import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from './button';
import { Sheet, type SheetProps } from './sheet';

export type SheetAction = {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  onPress: () => void;
};

type ActionSheetProps = SheetProps & { actions: SheetAction[]; cancelLabel?: string };

/** A confirmation or a menu: stacked buttons that each close the sheet, then Cancel. */
export function ActionSheet({
  actions,
  cancelLabel,
  children,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      {children}
      {actions.map(({ label, icon, variant = 'secondary', onPress }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant={variant}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="outline"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
