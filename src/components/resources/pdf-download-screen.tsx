import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { MAX_PDF_MEGABYTES } from '@/domain/resources/download-size';
import type { PdfSource } from '@/domain/resources/pdf';
import { useAppStore } from '@/hooks/use-application';
import { useOpenExternally } from '@/hooks/use-open-externally';

import { DownloadProgressBar } from './download-progress-bar';
import { useSizeFormat } from './use-size-format';

type PdfDownloadScreenProps = {
  source: PdfSource;
  /** Why there is no file to show. */
  reason: 'notSaved' | 'unreadable';
  onDownload: () => void;
};

export function PdfDownloadScreen({
  source,
  reason,
  onDownload,
}: PdfDownloadScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatProgress } = useSizeFormat();
  const openExternally = useOpenExternally();
  const status = useAppStore('downloads', (state) => state.statuses.get(source.id));
  const cancelDownload = useAppStore('downloads', (state) => state.cancelDownload);
  const kind = status?.kind ?? reason;
  const isFailure = kind !== 'active' && kind !== 'notSaved';
  const actionLabel = t(`resources.states.${kind}.action`);

  function renderActions(): ReactElement {
    if (status?.kind === 'active') {
      return (
        <>
          <DownloadProgressBar title={source.title} progress={status} className="mt-1" />
          <Text variant="secondary" className="pb-2 text-center">
            {formatProgress(status)}
          </Text>
          <Button label={actionLabel} variant="outline" onPress={() => cancelDownload(source.id)} />
        </>
      );
    }
    if (kind === 'tooLarge') {
      return (
        <Button
          label={actionLabel}
          icon={ExternalLink}
          onPress={() => openExternally(source.url)}
        />
      );
    }
    return <Button label={actionLabel} icon={Download} onPress={onDownload} />;
  }

  return (
    <Screen header={<StackHeader title={source.title} />}>
      <ScrollBody>
        <EmptyState
          icon={isFailure ? FileX : FileDown}
          tone={isFailure ? 'destructive' : 'primary'}
          title={t(`resources.states.${kind}.title`)}
          message={t(`resources.states.${kind}.message`, { limit: MAX_PDF_MEGABYTES })}
        >
          {renderActions()}
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
