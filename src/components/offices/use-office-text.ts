import { useTranslation } from 'react-i18next';

import type { Office } from '@/domain/content/item-schemas';
import { joinAddressParts } from '@/domain/offices/directions';
import type { OfficeResult } from '@/domain/offices/office-search';
import { useFormatters } from '@/hooks/use-formatters';

/** Returns "Kingston, Ontario", or an empty string for an office with no city and no province. */
export function useLocalityText({ city, province }: Office): string {
  const { t } = useTranslation();
  const provinceName = province && t(`offices.provinces.${province}`, { defaultValue: province });
  return joinAddressParts(city, provinceName);
}

type ResultText = { localityText: string; distanceText: string | null; accessibleName: string };

export function useResultText({ office, distance, isNearest }: OfficeResult): ResultText {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const localityText = useLocalityText(office);
  const distanceText =
    distance &&
    t(`offices.distance.${distance.isApproximate ? 'approximate' : 'exact'}`, {
      // A coarse position cannot resolve less than 1 km, and "0 km" would read as an error.
      kilometres: formatNumber(Math.max(distance.kilometres, 1), 'integer'),
    });
  const nameParts = [office.name, isNearest && t('offices.nearest'), distanceText, localityText];

  return { localityText, distanceText, accessibleName: nameParts.filter(Boolean).join(', ') };
}
