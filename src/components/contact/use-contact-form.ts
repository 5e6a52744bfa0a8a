import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ContactDraft, contactFormSchema, EMPTY_DRAFT } from '@/domain/contact-form';
import { useApplication, useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';
import { logError } from '@/lib/logger';

type ContactForm = {
  form: UseFormReturn<ContactDraft>;
  hasSaveFailed: boolean;
  /** Never rejects: a failure sets `hasSaveFailed`, and the message can still be sent. */
  persistDraft: () => Promise<void>;
  clearDraft: () => Promise<void>;
};

/** Returns a form that starts from the stored draft and stores each change. */
export function useContactForm(): ContactForm {
  const { t } = useTranslation();
  const { stores } = useApplication();
  const saveDraft = useAppStore('contact', (state) => state.saveDraft);
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const awaitWrite = useWrite();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const form = useForm({
    resolver: zodResolver(contactFormSchema),
    // A subscription to `draft` would render the form again after each keystroke's write.
    defaultValues: stores.contact.getState().draft,
  });
  const { getValues, reset, subscribe } = form;

  const persistDraft = useCallback(async () => {
    try {
      await saveDraft(getValues());
      setHasSaveFailed(false);
    } catch (error) {
      logError('saveDraft failed', error);
      setHasSaveFailed(true);
    }
  }, [getValues, saveDraft]);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => void persistDraft() }),
    [subscribe, persistDraft],
  );

  async function clearDraft(): Promise<void> {
    if (!(await awaitWrite(saveDraft(EMPTY_DRAFT)))) return;
    reset(EMPTY_DRAFT);
    showToast(t('contact.draft.cleared'));
  }

  return { form, hasSaveFailed, persistDraft, clearDraft };
}
