import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { MAX_PDF_MEGABYTES } from '@/domain/resources/download-size';
import { hasUpdate, type PdfSource } from '@/domain/resources/pdf';
import { useAppStore } from '@/hooks/use-application';
import { mergeClassNames } from '@/lib/class-names';
import { navigateToRecord } from '@/lib/navigation';

import { DownloadProgressBar } from './download-progress-bar';
import { useSizeFormat } from './use-size-format';

type PdfRowProps = {
  source: PdfSource;
  onDownload: () => void;
  onUpdate: () => void;
  onRemove: () => void;
};

function StatusLine({ label, isSaved }: { label: string; isSaved: boolean }): ReactElement {
  const { iconColor, textClassName } = TONES[isSaved ? 'primary' : 'destructive'];
  return (
    <View className="flex-row items-center gap-1 pt-0.5">
      <Icon icon={isSaved ? CircleCheck : CircleAlert} color={iconColor} size={15} />
      <Text variant="label" className={mergeClassNames('shrink', textClassName)}>
        {label}
      </Text>
    </View>
  );
}

export function PdfRow({ source, onDownload, onUpdate, onRemove }: PdfRowProps): ReactElement {
  const { id, title } = source;
  const { t } = useTranslation();
  const { formatSize, formatProgress } = useSizeFormat();
  const savedPdf = useAppStore('downloads', (state) => state.savedPdfs.get(id));
  const status = useAppStore('downloads', (state) => state.statuses.get(id));
  const cancelDownload = useAppStore('downloads', (state) => state.cancelDownload);

  const isSaved = savedPdf !== undefined;
  const isActive = status?.kind === 'active';
  // The PDF screen offers the system browser for a file over the size limit.
  const opensPdfScreen = isSaved || status?.kind === 'tooLarge';
  const hasButton = isSaved || isActive;
  const { sizeBytes } = savedPdf ?? source;
  const details = [t('resources.kinds.pdf'), ...(sizeBytes ? [formatSize(sizeBytes)] : [])];

  function getStatusLabel(): string | null {
    if (isSaved) return t('resources.saved');
    if (!status || status.kind === 'active') return null;
    return t(`resources.states.${status.kind}.status`, { limit: MAX_PDF_MEGABYTES });
  }
  const statusLabel = getStatusLabel();

  return (
    <View>
      <View className="flex-row items-center">
        <ListRow
          title={title}
          subtitle={isActive ? formatProgress(status) : details.join(' · ')}
          aria-label={[title, ...details, statusLabel].filter(Boolean).join(', ')}
          accessibilityHint={hasButton ? undefined : t('resources.download.hint')}
          leading={<IconTile icon={FileText} tone={isSaved ? 'primary' : 'accent'} />}
          trailing={hasButton ? null : <Icon icon={Download} color="primary" />}
          className={mergeClassNames('flex-1', hasButton && 'pr-0')}
          onPress={opensPdfScreen ? () => navigateToRecord('/pdf', id) : onDownload}
        >
          {statusLabel ? <StatusLine label={statusLabel} isSaved={isSaved} /> : null}
        </ListRow>
        {/* Separate elements: a press that begins on Cancel must not end on Remove. */}
        {isActive && (
          <IconButton
            icon={X}
            iconSize={20}
            label={`${t('resources.states.active.action')}, ${title}`}
            onPress={() => cancelDownload(id)}
          />
        )}
        {isSaved && !isActive && (
          <IconButton
            icon={Trash2}
            iconSize={20}
            color="muted-foreground"
            label={`${t('resources.remove.action')}, ${title}`}
            onPress={onRemove}
          />
        )}
      </View>
      {isActive && (
        <DownloadProgressBar title={title} progress={status} className="mx-3.5 mb-3 h-1.5" />
      )}
      {!isActive && hasUpdate(source, savedPdf) && (
        <View className="px-3.5 pb-3">
          <Banner
            icon={RefreshCw}
            message={t('resources.update.message')}
            action={{ label: t('resources.update.action'), onPress: onUpdate }}
          />
        </View>
      )}
    </View>
  );
}
