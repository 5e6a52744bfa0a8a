import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsTextLarge } from '@/hooks/use-environment';
import { mergeClassNames } from '@/lib/class-names';

import { CallButton } from './call-button';
import type { OfficeRowProps } from './office-row';
import { useResultText } from './use-office-text';
import { useOpenDirections } from './use-open-directions';

type OfficeCardProps = OfficeRowProps & { onCall: (phoneNumber: string) => void };

export function OfficeCard({ result, isSelected, onOpen, onCall }: OfficeCardProps): ReactElement {
  const { t } = useTranslation();
  const openDirections = useOpenDirections();
  const { localityText, distanceText, accessibleName } = useResultText(result);
  const { office, isNearest } = result;
  const summary = office.services.join(' · ') || localityText;
  const areButtonsStacked = useIsTextLarge() || !office.phone;
  const buttonClassName = areButtonsStacked ? undefined : 'flex-1 px-2';

  return (
    <Card className={mergeClassNames('gap-3', isSelected && 'border-primary')}>
      <Touchable
        aria-label={accessibleName}
        className="justify-center gap-2"
        onPress={() => onOpen(result.office.id)}
      >
        {distanceText ? (
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            {isNearest && <Badge label={t('offices.nearest')} tone="accent" />}
            <Text variant="emphasis">{distanceText}</Text>
          </View>
        ) : null}
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="section">{office.name}</Text>
            {summary ? (
              <Text variant="secondary" numberOfLines={3}>
                {summary}
              </Text>
            ) : null}
          </View>
          <Icon icon={ChevronRight} color="muted-foreground" />
        </View>
      </Touchable>
      {!office.phone && <Text variant="secondary">{t('offices.familyLine.reason')}</Text>}
      <View className={mergeClassNames('gap-2', !areButtonsStacked && 'flex-row')}>
        <CallButton office={office} className={buttonClassName} onCall={onCall} />
        <Button
          icon={Navigation}
          label={t('offices.directions')}
          aria-label={t('offices.directionsToOffice', { name: office.name })}
          variant="outline"
          className={buttonClassName}
          onPress={() => openDirections(office)}
        />
      </View>
    </Card>
  );
}
