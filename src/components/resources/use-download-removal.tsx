import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import type { PdfSource } from '@/domain/resources/pdf';
import { useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';

type DownloadRemoval = {
  requestRemoval: (source: PdfSource, isInFeed: boolean) => void;
  /** Confirms the removal, which cannot be undone without a connection. The caller renders it. */
  removalSheet: ReactElement;
};

export function useDownloadRemoval(): DownloadRemoval {
  const { t } = useTranslation();
  const awaitWrite = useWrite();
  const removeDownload = useAppStore('downloads', (state) => state.removeDownload);
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const [removal, setRemoval] = useState({ id: '', message: '', isOpen: false });

  async function confirmRemoval(): Promise<void> {
    if (await awaitWrite(removeDownload(removal.id))) showToast(t('resources.remove.done'));
  }

  return {
    requestRemoval({ id, title }, isInFeed) {
      const message = t(
        isInFeed ? 'resources.remove.message' : 'resources.remove.unlistedMessage',
        { title },
      );
      setRemoval({ id, message, isOpen: true });
    },
    removalSheet: (
      <ActionSheet
        isOpen={removal.isOpen}
        title={t('resources.remove.title')}
        message={removal.message}
        actions={[
          {
            label: t('resources.remove.action'),
            icon: Trash2,
            variant: 'destructive',
            onPress: () => void confirmRemoval(),
          },
        ]}
        onClose={() => setRemoval({ ...removal, isOpen: false })}
      />
    ),
  };
}
