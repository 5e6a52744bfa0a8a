import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/progress-bar';
import { calculateProgressRatio, type DownloadProgress } from '@/domain/resources/download-status';

type DownloadProgressBarProps = { title: string; progress: DownloadProgress; className: string };

export function DownloadProgressBar({
  title,
  progress,
  className,
}: DownloadProgressBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressBar
      ratio={calculateProgressRatio(progress)}
      label={t('resources.download.progressLabel', { title })}
      className={className}
    />
  );
}
