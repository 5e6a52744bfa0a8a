import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { SavedContentBanner } from '@/components/layout/saved-content-banner';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { usePhoneActions } from '@/hooks/use-phone-actions';

import { OfficeResults } from './office-results';
import { OfficeSearchControls } from './office-search-controls';
import { useOfficeSearch } from './use-office-search';

export function OfficesScreen(): ReactElement {
  const { t } = useTranslation();
  const { callNumber, fallbackSheet } = usePhoneActions();
  const postalInputRef = useRef<TextInput>(null);
  const searchState = useOfficeSearch(postalInputRef);

  return (
    <Screen header={<StackHeader title={t('offices.title')} />}>
      <ScrollBody>
        <SavedContentBanner />
        <OfficeSearchControls {...searchState} postalInputRef={postalInputRef} />
        <OfficeResults
          search={searchState.search}
          onClearFilter={() => searchState.changePostalText('')}
          onCall={callNumber}
        />
      </ScrollBody>
      {fallbackSheet}
    </Screen>
  );
}
