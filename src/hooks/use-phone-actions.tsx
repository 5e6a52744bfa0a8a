import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Text } from '@/components/ui/text';
import { buildSmsUrl, buildTelephoneUrl } from '@/domain/phone-number';

import { useAdapters } from './use-application';
import { useCopyText } from './use-copy-text';

export type PhoneActions = {
  callNumber: (phoneNumber: string) => void;
  /** Opens the messaging app, with `keyword` as the draft. */
  textNumber: (phoneNumber: string, keyword?: string) => void;
  /** Offers to copy the number when the device cannot dial or text. The caller renders it. */
  fallbackSheet: ReactElement;
};

type Fallback = { phoneNumber: string; title: string; message: string };

export function usePhoneActions(): PhoneActions {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const copyText = useCopyText();
  const [fallback, setFallback] = useState<Fallback>({ phoneNumber: '', title: '', message: '' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openPhoneUrl(url: string | null, nextFallback: Fallback): Promise<void> {
    if (url && (await system.openUrl(url))) return;
    setFallback(nextFallback);
    setIsSheetOpen(true);
  }

  return {
    callNumber: (phoneNumber) =>
      void openPhoneUrl(buildTelephoneUrl(phoneNumber), {
        phoneNumber,
        title: t('help.cannotDial.title'),
        message: t('help.cannotDial.message'),
      }),
    textNumber: (phoneNumber, keyword) =>
      void openPhoneUrl(buildSmsUrl(phoneNumber, keyword), {
        phoneNumber,
        title: t('help.cannotText.title'),
        message: keyword
          ? t('help.cannotText.keywordMessage', { keyword })
          : t('help.cannotText.message'),
      }),
    fallbackSheet: (
      <ActionSheet
        isOpen={isSheetOpen}
        title={fallback.title}
        message={fallback.message}
        actions={[
          {
            label: t('help.copyNumber'),
            icon: Copy,
            variant: 'primary',
            onPress: () => copyText(fallback.phoneNumber, t('help.numberCopied')),
          },
        ]}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text selectable variant="title" className="pb-2">
          {fallback.phoneNumber}
        </Text>
      </ActionSheet>
    ),
  };
}
