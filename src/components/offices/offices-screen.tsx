import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { KeyboardSpacer } from '@/components/layout/keyboard-spacer';
import { SavedContentBanner } from '@/components/layout/saved-content-banner';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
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
      <OfficeResults
        search={searchState.search}
        onClearFilter={() => searchState.changePostalText('')}
        onCall={callNumber}
      >
        <SavedContentBanner />
        <OfficeSearchControls {...searchState} postalInputRef={postalInputRef} />
      </OfficeResults>
      <KeyboardSpacer />
      {fallbackSheet}
    </Screen>
  );
}
