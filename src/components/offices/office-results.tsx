import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AnnouncedBanner } from '@/components/ui/announced-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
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
};

export function OfficeResults({ search, onClearFilter, onCall }: OfficeResultsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { status, results, postalAreaPrefix } = search;
  const { featuredResult, selectedOfficeId, featureOffice, selectOffice } =
    useOfficeSelection(results);
  const hasResults = results.length > 0;

  function getRowProps(result: OfficeResult): OfficeRowProps {
    const { id } = result.office;
    return {
      result,
      isSelected: id === selectedOfficeId,
      onOpen() {
        Keyboard.dismiss();
        selectOffice(id);
        navigateToRecord('/offices/[id]', id);
      },
    };
  }

  const list = hasResults ? (
    <>
      {featuredResult && <OfficeCard {...getRowProps(featuredResult)} onCall={onCall} />}
      <RowGroup>
        {results
          .filter((result) => result !== featuredResult)
          .map((result) => (
            <OfficeRow key={result.office.id} {...getRowProps(result)} />
          ))}
      </RowGroup>
    </>
  ) : (
    <EmptyState icon={MapPin} title={t('offices.empty.title')} message={t('offices.empty.message')}>
      <CallButton onCall={onCall} />
    </EmptyState>
  );

  return (
    <>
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
          offices={results.map(({ office }) => office)}
          selectedOfficeId={selectedOfficeId}
          onSelectOffice={featureOffice}
        />
      )}
      {hasResults && postalAreaPrefix ? (
        <Section title={t('offices.nearestToArea', { prefix: postalAreaPrefix })}>{list}</Section>
      ) : (
        list
      )}
    </>
  );
}
