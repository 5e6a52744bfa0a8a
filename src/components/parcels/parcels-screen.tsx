import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAppStore } from '@/hooks/use-application';

import { ParcelGuide } from './parcel-guide';
import { ParcelLog } from './parcel-log';

const VIEWS = ['guide', 'log'] as const;
type ParcelsView = (typeof VIEWS)[number];

/** Opens on the log when it has entries, unless `sectionId` requests a section of the guide. */
export function ParcelsScreen({ sectionId }: { sectionId?: string }): ReactElement {
  const { t } = useTranslation();
  const hasParcels = useAppStore('parcels', (state) => state.parcels.length > 0);
  const [view, setView] = useState<ParcelsView>(hasParcels && !sectionId ? 'log' : 'guide');

  function openNewParcelForm(): void {
    // The form returns to this screen, where the new entry must be visible.
    setView('log');
    router.navigate('/parcels/new');
  }

  return (
    <Screen
      header={<StackHeader title={t('parcels.title')} />}
      footer={<Button label={t('parcels.add')} icon={Plus} onPress={openNewParcelForm} />}
    >
      <View className="px-4 pb-3">
        <SegmentedControl
          label={t('parcels.title')}
          options={VIEWS.map((value) => ({ value, label: t(`parcels.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'guide' ? (
        <ParcelGuide targetSectionId={sectionId} />
      ) : (
        <ParcelLog onShowGuide={() => setView('guide')} />
      )}
    </Screen>
  );
}
