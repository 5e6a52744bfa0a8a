import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NightScene } from '@/components/ui/night-scene';
import { useAdapters, useAppStore } from '@/hooks/use-application';

/** The card behind the clock: the user's photo under a scrim, or else the night scene. */
export function ClockBackdrop({ children }: { children: ReactNode }): ReactElement {
  const { photos } = useAdapters();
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
          <View className="flex-1 bg-scrim" />
        </View>
      ) : (
        <NightScene />
      )}
      {children}
    </View>
  );
}
