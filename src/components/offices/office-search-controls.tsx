import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, View } from 'react-native';

import { AnnouncedBanner } from '@/components/ui/announced-banner';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { TextInput } from '@/components/ui/text-input';
import { toErrorKey } from '@/domain/validation';
import { useIsTextLarge } from '@/hooks/use-environment';
import { useOpenSettings } from '@/hooks/use-open-settings';
import type { PositionFailure } from '@/services/location/position.service';

import type { OfficeSearchState } from './use-office-search';

function PositionFailureBanner({ failure }: { failure: PositionFailure }): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const isBlocked = failure === 'blocked';
  const settingsAction = {
    label: t('offices.location.openSettings'),
    onPress: openSettings,
  };

  return (
    <AnnouncedBanner
      icon={LocateOff}
      message={t(`offices.location.${isBlocked ? 'denied' : failure}`)}
      action={isBlocked ? settingsAction : undefined}
    />
  );
}

type OfficeSearchControlsProps = OfficeSearchState & { postalInputRef: Ref<NativeTextInput> };

export function OfficeSearchControls({
  search,
  postalText,
  postalInputRef,
  isLocating,
  positionFailure,
  changePostalText,
  requestPosition,
}: OfficeSearchControlsProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const isInvalid = search.status === 'invalid';
  const isEmpty = postalText === '';

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <View className={isTextLarge ? 'w-full' : 'w-36 grow'}>
          <TextInput
            ref={postalInputRef}
            label={t('offices.postalCode')}
            placeholder={t('offices.postalCode')}
            value={postalText}
            onChangeText={changePostalText}
            isInvalid={isInvalid}
            autoCapitalize="characters"
            autoComplete="postal-code"
            autoCorrect={false}
            returnKeyType="search"
            // The field is too narrow for a whole code between the icon and the clear button.
            icon={isEmpty ? Search : undefined}
            trailing={
              !isEmpty && (
                <IconButton
                  icon={X}
                  iconSize={20}
                  color="muted-foreground"
                  label={t('offices.clearPostalCode')}
                  onPress={() => changePostalText('')}
                />
              )
            }
          />
        </View>
        <Button
          label={t('offices.useLocation')}
          icon={LocateFixed}
          variant="secondary"
          isPending={isLocating}
          className="grow px-3"
          onPress={requestPosition}
        />
      </View>
      {isInvalid && <FieldError errorKey={toErrorKey('offices.postalCodeHint')} />}
      {positionFailure && <PositionFailureBanner failure={positionFailure} />}
    </>
  );
}
