import Package from 'lucide-react-native/icons/package';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListBody } from '@/components/layout/list-body';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroupItem } from '@/components/ui/row-group';
import { SectionHeading } from '@/components/ui/section';
import type { Parcel } from '@/domain/parcel';
import { buildParcelLogItems } from '@/domain/parcel-log';
import { useAppStore } from '@/hooks/use-application';

import { DeadlineCard } from './deadline-card';
import { ParcelRow } from './parcel-row';
import { ParcelSheet } from './parcel-sheet';
import { useParcelActions } from './use-parcel-actions';

export function ParcelLog({ onShowGuide }: { onShowGuide: () => void }): ReactElement {
  const { t } = useTranslation();
  const parcels = useAppStore('parcels', (state) => state.parcels);
  const items = useMemo(() => buildParcelLogItems(parcels), [parcels]);
  const actions = useParcelActions();
  // A closed sheet keeps its parcel, which it renders during the exit animation.
  const [sheet, setSheet] = useState<{ parcel: Parcel; isOpen: boolean } | null>(null);
  const openSheet = useCallback((parcel: Parcel) => setSheet({ parcel, isOpen: true }), []);

  return (
    <>
      <ListBody
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        ListHeaderComponent={<DeadlineCard className="mb-3" />}
        ListEmptyComponent={
          <EmptyState
            icon={Package}
            title={t('parcels.emptyLog.title')}
            message={t('parcels.emptyLog.message')}
          >
            <Button
              label={t('parcels.emptyLog.action')}
              variant="secondary"
              onPress={onShowGuide}
            />
          </EmptyState>
        }
        renderItem={({ item, index }) =>
          item.kind === 'heading' ? (
            <View className={index > 0 ? 'pt-3' : 'pt-0'}>
              <SectionHeading title={t(`parcels.groups.${item.id}`)} />
            </View>
          ) : (
            <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
              <ParcelRow parcel={item.parcel} actions={actions} onSelect={openSheet} />
            </RowGroupItem>
          )
        }
      />
      {sheet && (
        <ParcelSheet
          {...sheet}
          actions={actions}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
