import mapboxLogo from '@assets/images/mapbox-logo.png';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useOpenExternally } from '@/hooks/use-open-externally';

const LOGO_STYLE = { width: 88, height: 23 };
const LINKS = [
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'improve', url: 'https://apps.mapbox.com/feedback/' },
] as const;

/** The logo and the links that Mapbox's terms require on top of its tiles. */
export function MapboxAttribution(): ReactElement {
  const { t } = useTranslation();
  const openWebsite = useOpenExternally(t('offices.noBrowser'));

  return (
    <>
      <View aria-hidden className="pointer-events-none absolute top-1.5 left-1.5">
        <Image source={mapboxLogo} style={LOGO_STYLE} />
      </View>
      <View className="absolute right-0 bottom-0 max-w-full flex-row">
        {LINKS.map(({ name, url }) => (
          <Touchable
            key={name}
            role="link"
            className="shrink justify-end"
            onPress={() => openWebsite(url)}
          >
            <Text
              variant="caption"
              // The three links fill a 320 pt screen, and larger text would cover the markers.
              allowFontScaling={false}
              className="bg-card/85 px-1 py-0.5 font-normal"
            >
              {t(`offices.map.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}
