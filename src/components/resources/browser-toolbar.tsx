import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import type { BrowserHandle, BrowserLocation } from '@/types/browser-view';

type BrowserToolbarProps = {
  browserRef: RefObject<BrowserHandle | null>;
  location: BrowserLocation;
};

export function BrowserToolbar({ browserRef, location }: BrowserToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-my-2 flex-row justify-around">
      <IconButton
        icon={ArrowLeft}
        label={t('resources.browser.previousPage')}
        disabled={!location.canGoBack}
        onPress={() => browserRef.current?.goBack()}
      />
      <IconButton
        icon={ArrowRight}
        label={t('resources.browser.nextPage')}
        disabled={!location.canGoForward}
        onPress={() => browserRef.current?.goForward()}
      />
      <IconButton
        icon={RotateCw}
        iconSize={22}
        label={t('resources.browser.reload')}
        onPress={() => browserRef.current?.reload()}
      />
    </View>
  );
}
