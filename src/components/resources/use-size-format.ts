import { useTranslation } from 'react-i18next';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import type { TotalSize } from '@/domain/resources/download-size';
import type { DownloadProgress } from '@/domain/resources/download-status';
import { useFormatters } from '@/hooks/use-formatters';

const BYTES_PER_KILOBYTE = 1000;

type SizeFormat = {
  formatSize: (byteCount: number) => string;
  formatTotalSize: (size: TotalSize) => string;
  formatProgress: (progress: DownloadProgress) => string;
};

export function useSizeFormat(): SizeFormat {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function formatSize(byteCount: number): string {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    const megabytes = byteCount / BYTES_PER_MEGABYTE;
    return megabytes < 1
      ? t('resources.size.kilobytes', { value: formatNumber(kilobytes, 'integer') })
      : t('resources.size.megabytes', { value: formatNumber(megabytes, 'oneDecimal') });
  }

  return {
    formatSize,
    formatTotalSize({ byteCount, isExact }) {
      const size = formatSize(byteCount);
      return isExact ? size : t('resources.size.atLeast', { size });
    },
    formatProgress({ receivedBytes, totalBytes }) {
      if (receivedBytes === 0) return t('resources.download.waiting');
      const received = formatSize(receivedBytes);
      if (!totalBytes) return received;
      return t('resources.download.progress', { received, total: formatSize(totalBytes) });
    },
  };
}
