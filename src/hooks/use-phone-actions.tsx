import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Text } from '@/components/ui/text';
import { buildTelephoneUrl } from '@/domain/phone-number';

import { useAdapters } from './use-application';
import { useCopyText } from './use-copy-text';

type PhoneActions = {
  callNumber: (phoneNumber: string) => void;
  /** Offers to copy the number when the device cannot dial. The caller renders it. */
  fallbackSheet: ReactElement;
};

export function usePhoneActions(): PhoneActions {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const copyText = useCopyText();
  const [fallback, setFallback] = useState({ phoneNumber: '', isOpen: false });

  async function openNumber(url: string | null, phoneNumber: string): Promise<void> {
    if (!url || !(await system.openUrl(url))) setFallback({ phoneNumber, isOpen: true });
  }

  return {
    callNumber: (phoneNumber) => void openNumber(buildTelephoneUrl(phoneNumber), phoneNumber),
    fallbackSheet: (
      <ActionSheet
        isOpen={fallback.isOpen}
        title={t('help.cannotDial.title')}
        message={t('help.cannotDial.message')}
        actions={[
          {
            label: t('help.cannotDial.copy'),
            icon: Copy,
            variant: 'primary',
            onPress: () => copyText(fallback.phoneNumber, t('help.cannotDial.copied')),
          },
        ]}
        onClose={() => setFallback({ ...fallback, isOpen: false })}
      >
        <Text selectable variant="screenTitle" className="pb-2">
          {fallback.phoneNumber}
        </Text>
      </ActionSheet>
    ),
  };
}
