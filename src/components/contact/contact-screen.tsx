import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/form-screen';
import { AnnouncedBanner } from '@/components/ui/announced-banner';
import { TextField } from '@/components/ui/text-field';
import { getMessageLength, MAX_MESSAGE_LENGTH } from '@/domain/contact-form';
import { buildContactMail } from '@/domain/contact-mail';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useFormatters } from '@/hooks/use-formatters';
import { usePendingAction } from '@/hooks/use-pending-action';
import { composeMail, type ComposeResult } from '@/services/contact/mail.service';

import { ClearDraftButton } from './clear-draft-button';
import { ComposeResultSheets } from './compose-result-sheets';
import { RecipientCard } from './recipient-card';
import { TopicField } from './topic-field';
import { useContactForm } from './use-contact-form';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { contactAddress, contactName } = useAppStore('content', (state) => state.content);
  const adapters = useAdapters();
  const [composeResult, setComposeResult] = useState<ComposeResult | null>(null);
  const { form, hasSaveFailed, persistDraft, clearDraft } = useContactForm();
  const { control, handleSubmit } = form;
  const [topic, message, replyAddress] = useWatch({
    control,
    name: ['topic', 'message', 'replyAddress'],
  });
  const mail = buildContactMail({ topic, message, replyAddress }, contactAddress, t);

  const { startAction: startComposing } = usePendingAction(
    handleSubmit(async () => {
      // The operating system can terminate this process while the mail app is in the foreground.
      await persistDraft();
      setComposeResult(await composeMail(adapters.mail, mail));
    }),
  );

  return (
    <FormScreen
      title={t('contact.title')}
      submitLabel={t('contact.send')}
      hasUnsavedChanges={hasSaveFailed}
      onSubmit={async () => startComposing()}
    >
      <RecipientCard name={contactName} address={contactAddress} />
      <TopicField control={control} />
      {hasSaveFailed && (
        <AnnouncedBanner
          icon={CircleAlert}
          tone="destructive"
          message={t('contact.draft.saveFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => void persistDraft() }}
        />
      )}
      <TextField
        control={control}
        name="message"
        label={t('contact.fields.message')}
        placeholder={t('contact.fields.messagePlaceholder')}
        hint={t('contact.fields.messageCounter', {
          length: formatNumber(getMessageLength(message), 'integer'),
          maxLength: formatNumber(MAX_MESSAGE_LENGTH, 'integer'),
        })}
        multiline
        className="max-h-60 min-h-40"
      />
      <TextField
        control={control}
        name="replyAddress"
        label={t('contact.fields.replyAddress')}
        hint={t('contact.fields.replyAddressHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ClearDraftButton
        isDraftEmpty={message === '' && replyAddress === ''}
        onConfirm={() => void clearDraft()}
      />
      <ComposeResultSheets
        mail={mail}
        result={composeResult}
        onClearDraft={() => void clearDraft()}
        onClose={() => setComposeResult(null)}
      />
    </FormScreen>
  );
}
