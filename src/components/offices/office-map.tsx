import { memo, type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Office } from '@/domain/content/item-schemas';
import { computeMapBounds } from '@/domain/offices/map-bounds';
import { useAdapters } from '@/hooks/use-application';
import { logError } from '@/lib/logger';

type OfficeMapProps = {
  offices: readonly Office[];
  selectedOfficeId: string | undefined;
  onSelectOffice: (officeId: string) => void;
};

/** Renders nothing without a token or once tiles have failed. Mounting it again retries. */
export const OfficeMap = memo(function OfficeMap(props: OfficeMapProps): ReactElement | null {
  const { t } = useTranslation();
  const { MapView, probeTiles } = useAdapters().officeMap;
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const handleLoadError = useCallback(() => setStatus('failed'), []);

  useEffect(() => {
    if (!MapView) return;
    probeTiles().then(
      () => setStatus('ready'),
      (error: unknown) => {
        logError('probeTiles failed', error);
        setStatus('failed');
      },
    );
  }, [MapView, probeTiles]);

  if (!MapView || status === 'failed') return null;

  const selectedOffice = props.offices.find(({ id }) => id === props.selectedOfficeId);
  const label = selectedOffice
    ? t('offices.map.labelWithSelection', { name: selectedOffice.name })
    : t('offices.map.label');

  return (
    <View className="h-52 overflow-hidden rounded-lg border border-border bg-primary-container">
      {status === 'ready' && (
        <MapView
          {...props}
          bounds={computeMapBounds(props.offices, selectedOffice)}
          label={label}
          onLoadError={handleLoadError}
        />
      )}
    </View>
  );
});
