import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import type { PdfSource } from '@/domain/resources/pdf';
import { useAppStore } from '@/hooks/use-application';

import { useSizeFormat } from './use-size-format';

type PdfDownload = {
  startDownloads: (sources: readonly PdfSource[]) => void;
  /** Asks before a large download on a cellular connection. The caller renders it. */
  confirmationSheet: ReactElement;
};

type Confirmation = { sources: readonly PdfSource[]; message: string; isOpen: boolean };

export function usePdfDownload(): PdfDownload {
  const { t } = useTranslation();
  const { formatTotalSize } = useSizeFormat();
  const downloadPdfs = useAppStore('downloads', (state) => state.downloadPdfs);
  const [confirmation, setConfirmation] = useState<Confirmation>({
    sources: [],
    message: '',
    isOpen: false,
  });

  async function requestDownloads(sources: readonly PdfSource[]): Promise<void> {
    const result = await downloadPdfs(sources);
    if (result.status !== 'needsConfirmation') return;
    const message =
      result.size.byteCount > 0
        ? t('resources.cellular.message', { size: formatTotalSize(result.size) })
        : t('resources.cellular.unknownSizeMessage');
    setConfirmation({ sources, message, isOpen: true });
  }

  return {
    startDownloads: (sources) => void requestDownloads(sources),
    confirmationSheet: (
      <ActionSheet
        isOpen={confirmation.isOpen}
        title={t('resources.cellular.title')}
        message={confirmation.message}
        cancelLabel={t('resources.cellular.cancel')}
        actions={[
          {
            label: t('resources.cellular.confirm'),
            icon: Download,
            variant: 'primary',
            onPress: () => void downloadPdfs(confirmation.sources, true),
          },
        ]}
        onClose={() => setConfirmation({ ...confirmation, isOpen: false })}
      />
    ),
  };
}
