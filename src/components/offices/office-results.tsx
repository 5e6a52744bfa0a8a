import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, Keyboard } from 'react-native';

import { ListBody } from '@/components/layout/list-body';
import { AnnouncedBanner } from '@/components/ui/announced-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroupItem } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import type { OfficeResult, OfficeSearch } from '@/domain/offices/office-search';
import { useIsOffline } from '@/hooks/use-environment';
import { navigateToRecord } from '@/lib/navigation';

import { CallButton } from './call-button';
import { OfficeCard } from './office-card';
import { OfficeMap } from './office-map';
import { OfficeRow, type OfficeRowProps } from './office-row';
import { useOfficeSelection } from './use-office-selection';

type OfficeResultsProps = {
  search: OfficeSearch;
  onClearFilter: () => void;
  onCall: (phoneNumber: string) => void;
  /** Scrolls with the results, above them. */
  children: ReactNode;
};

export function OfficeResults({
  search,
  onClearFilter,
  onCall,
  children,
}: OfficeResultsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { status, results, postalAreaPrefix } = search;
  const { featuredResult, selectedOfficeId, featureOffice, selectOffice } =
    useOfficeSelection(results);
  const hasResults = results.length > 0;

  const openOffice = useCallback(
    (officeId: string) => {
      Keyboard.dismiss();
      selectOffice(officeId);
      navigateToRecord('/offices/[id]', officeId);
    },
    [selectOffice],
  );

  function getRowProps(result: OfficeResult): OfficeRowProps {
    return { result, isSelected: result.office.id === selectedOfficeId, onOpen: openOffice };
  }

  const offices = useMemo(() => results.map(({ office }) => office), [results]);
  const rows = results.filter((result) => result !== featuredResult);

  const header = (
    <View className="gap-3 pb-3">
      {children}
      {status === 'noMatch' && (
        <AnnouncedBanner
          icon={SearchX}
          tone="primary"
          message={t('offices.noMatch')}
          action={{ label: t('offices.clear'), onPress: onClearFilter }}
        />
      )}
      {hasResults && !isOffline && (
        <OfficeMap
          offices={offices}
          selectedOfficeId={selectedOfficeId}
          onSelectOffice={featureOffice}
        />
      )}
      {hasResults && postalAreaPrefix ? (
        <Text role="heading" variant="section">
          {t('offices.nearestToArea', { prefix: postalAreaPrefix })}
        </Text>
      ) : null}
      {featuredResult && <OfficeCard {...getRowProps(featuredResult)} onCall={onCall} />}
      {!hasResults && (
        <EmptyState
          icon={MapPin}
          title={t('offices.empty.title')}
          message={t('offices.empty.message')}
        >
          <CallButton onCall={onCall} />
        </EmptyState>
      )}
    </View>
  );

  return (
    <ListBody
      // No `keyExtractor`: after a sort, keyed cells would keep their old screen reader order.
      data={rows}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <OfficeRow {...getRowProps(item)} />
        </RowGroupItem>
      )}
    />
  );
}
