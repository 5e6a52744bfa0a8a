import * as Location from 'expo-location';

import type { Coordinates } from '@/domain/offices/distance';
import type { LocationAdapter } from '@/types/location';

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { latitude: coords.latitude, longitude: coords.longitude };
}

export function createLocationAdapter(): LocationAdapter {
  return {
    hasServicesEnabled: Location.hasServicesEnabledAsync,
    async requestPermission() {
      const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'denied' : 'blocked';
    },
    async getLastKnownPosition(maxAgeMs) {
      const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
      return location && toCoordinates(location);
    },
    async getCurrentPosition() {
      const location = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // By default, Android raises a Google dialog that asks to enable network location.
        mayShowUserSettingsDialog: false,
      });
      return toCoordinates(location);
    },
  };
}
