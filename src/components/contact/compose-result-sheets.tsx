import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Text } from '@/components/ui/text';
import { buildMailtoUrl } from '@/domain/contact-mail';
import { useCopyText } from '@/hooks/use-copy-text';
import { useOpenExternally } from '@/hooks/use-open-externally';
import type { ComposeResult } from '@/services/contact/mail.service';
import type { MailMessage } from '@/types/mail';

type ComposeResultSheetsProps = {
  mail: MailMessage;
  /** Selects the open sheet. Null and `cancelled` open none. */
  result: ComposeResult | null;
  onClearDraft: () => void;
  onClose: () => void;
};

export function ComposeResultSheets({
  mail,
  result,
  onClearDraft,
  onClose,
}: ComposeResultSheetsProps): ReactElement {
  const { t } = useTranslation();
  const openMailApp = useOpenExternally(t('contact.unavailable.noOtherApp'));
  const copyText = useCopyText();

  // Android opens a mail app that has no account too, so both sheets offer the address.
  const copyAddressAction: SheetAction = {
    label: t('contact.copyAddress'),
    icon: Copy,
    onPress: () => copyText(mail.recipient, t('contact.addressCopied')),
  };

  return (
    <>
      <ActionSheet
        isOpen={result === 'unavailable'}
        title={t('contact.unavailable.title')}
        message={t('contact.unavailable.message')}
        actions={[
          { ...copyAddressAction, variant: 'primary' },
          {
            label: t('contact.unavailable.copyMessage'),
            icon: Copy,
            onPress: () => copyText(mail.body, t('contact.unavailable.messageCopied')),
          },
          {
            label: t('contact.unavailable.tryAnotherApp'),
            icon: ExternalLink,
            onPress: () => openMailApp(buildMailtoUrl(mail)),
          },
        ]}
        cancelLabel={t('common.close')}
        onClose={onClose}
      >
        <Text selectable variant="section" className="pb-2">
          {mail.recipient}
        </Text>
      </ActionSheet>
      <ActionSheet
        isOpen={result === 'opened'}
        title={t('contact.opened.title')}
        message={t('contact.opened.message')}
        actions={[
          {
            label: t('contact.opened.clearDraft'),
            icon: Eraser,
            variant: 'primary',
            onPress: onClearDraft,
          },
          copyAddressAction,
        ]}
        cancelLabel={t('contact.draft.keep')}
        onClose={onClose}
      />
    </>
  );
}
