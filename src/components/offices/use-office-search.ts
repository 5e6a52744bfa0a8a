import { useNavigation } from 'expo-router';
import { type RefObject, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import type { Coordinates } from '@/domain/offices/distance';
import { type OfficeSearch, searchOffices } from '@/domain/offices/office-search';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useFormatters } from '@/hooks/use-formatters';
import { usePendingAction } from '@/hooks/use-pending-action';
import { type PositionFailure, readPosition } from '@/services/location/position.service';

export type OfficeSearchState = {
  search: OfficeSearch;
  postalText: string;
  isLocating: boolean;
  positionFailure: PositionFailure | null;
  changePostalText: (text: string) => void;
  requestPosition: () => void;
};

/** The position and the postal code are component state, so both are gone when the screen closes. */
export function useOfficeSearch(postalInputRef: RefObject<TextInput | null>): OfficeSearchState {
  const { t } = useTranslation();
  const { location, system } = useAdapters();
  const { locale } = useFormatters();
  const navigation = useNavigation();
  const offices = useAppStore('content', (state) => state.content.offices);
  const [postalText, setPostalText] = useState('');
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [positionFailure, setPositionFailure] = useState<PositionFailure | null>(null);

  const { isPending, startAction } = usePendingAction(async () => {
    Keyboard.dismiss();
    setPositionFailure(null);
    const result = await readPosition(location);

    if (result.status === 'success') {
      setPosition(result.position);
      // An earlier filter could hide the nearest office. Text typed during the request is kept.
      setPostalText((currentText) => (currentText === postalText ? '' : currentText));
      system.announceMessage(t('offices.sortedByDistance'));
    } else {
      setPosition(null);
      setPositionFailure(result.status);
      if (navigation.isFocused()) postalInputRef.current?.focus();
    }
  });

  const search = useMemo(
    () => searchOffices(offices, { postalText, position, locale }),
    [offices, postalText, position, locale],
  );

  return {
    search,
    postalText,
    isLocating: isPending,
    positionFailure,
    changePostalText(text) {
      setPostalText(text);
      setPositionFailure(null);
    },
    requestPosition: startAction,
  };
}
