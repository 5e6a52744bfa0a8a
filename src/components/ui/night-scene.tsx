import nightSceneImage from '@assets/images/night-scene.svg';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

// A narrower parent crops the scene on the left, so that the ground keeps its height.
const IMAGE_STYLE = { width: '100%', minWidth: 358, aspectRatio: 358 / 300 } as const;

/** Fills its parent: the house stays at the bottom and the sky extends to the top. */
export function NightScene(): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0 items-end justify-end overflow-hidden bg-night">
      <Image source={nightSceneImage} style={IMAGE_STYLE} />
    </View>
  );
}
