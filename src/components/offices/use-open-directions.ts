import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Office } from '@/domain/content/item-schemas';
import { buildDirectionsUrl } from '@/domain/offices/directions';
import { useOpenExternally } from '@/hooks/use-open-externally';

const MAPS_APP = Platform.OS === 'ios' ? 'apple' : 'google';

export function useOpenDirections(): (office: Office) => void {
  const { t } = useTranslation();
  const openExternally = useOpenExternally(t('offices.noMapsApp'));
  return (office) => openExternally(buildDirectionsUrl(office, MAPS_APP));
}
