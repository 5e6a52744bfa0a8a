import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NightScene } from '@/components/ui/night-scene';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useIsTextLarge } from '@/hooks/use-environment';

/** The card behind the clock: the user's photo under a scrim, or else the night scene. */
export function ClockBackdrop({ children }: { children: ReactNode }): ReactElement {
  const { photos } = useAdapters();
  const isTextLarge = useIsTextLarge();
  const photoFileName = useAppStore('deployment', (state) => state.deployment?.photoFileName);

  return (
    <View className="overflow-hidden rounded-2xl border-border bg-night dark:border">
      {photoFileName ? (
        <View aria-hidden testID="clock-photo" className="absolute inset-0">
          {/* A disk cache would keep a copy of the photo after its deletion. */}
          <Image
            source={photos.getPhotoUri(photoFileName)}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : (
        <NightScene />
      )}
      {/* Large text reaches the lit house of the night scene. */}
      {(Boolean(photoFileName) || isTextLarge) && <View className="absolute inset-0 bg-scrim" />}
      {children}
    </View>
  );
}
