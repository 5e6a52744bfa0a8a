import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { sumSizes } from '@/domain/resources/download-size';
import { hasUpdate, type PdfSource } from '@/domain/resources/pdf';
import { useAppStore } from '@/hooks/use-application';

import { useSizeFormat } from './use-size-format';

type OfflineSummaryProps = {
  sources: readonly PdfSource[];
  onSaveAll: (sources: readonly PdfSource[]) => void;
};

/** How many of `sources` are saved, and the button that saves the rest. */
export function OfflineSummary({ sources, onSaveAll }: OfflineSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTotalSize } = useSizeFormat();
  const { savedPdfs, statuses, cancelAllDownloads } = useAppStore('downloads', (state) => state);

  const savedCount = sources.filter(({ id }) => savedPdfs.has(id)).length;
  const isComplete = savedCount === sources.length;
  const progressLabel = t('resources.offline.progress', { savedCount, count: sources.length });
  const remainingSources = sources.filter(
    (source) => !savedPdfs.has(source.id) || hasUpdate(source, savedPdfs.get(source.id)),
  );
  const activeCount = remainingSources.filter(
    ({ id }) => statuses.get(id)?.kind === 'active',
  ).length;
  const size = sumSizes(remainingSources);

  return (
    <View className="gap-1 rounded-lg bg-primary-container p-4">
      <Text role="heading" variant="title" className="font-semibold">
        {t(isComplete ? 'resources.offline.completeTitle' : 'resources.offline.title')}
      </Text>
      <Text variant="secondary">
        {t(isComplete ? 'resources.offline.completeMessage' : 'resources.offline.message')}
      </Text>
      <ProgressBar
        ratio={savedCount / sources.length}
        label={progressLabel}
        className="mt-2 mb-0.5"
      />
      <Text aria-hidden variant="secondary">
        {progressLabel}
      </Text>
      {remainingSources.length > 0 && (
        <Button
          label={
            size.byteCount > 0
              ? t('resources.offline.saveAllWithSize', { size: formatTotalSize(size) })
              : t('resources.offline.saveAll')
          }
          icon={Download}
          isPending={activeCount === remainingSources.length}
          className="mt-2"
          onPress={() => onSaveAll(remainingSources)}
        />
      )}
      {activeCount > 1 && (
        <Button
          label={t('resources.offline.cancelAll')}
          variant="ghost"
          className="-mb-2"
          onPress={() => void cancelAllDownloads()}
        />
      )}
    </View>
  );
}
