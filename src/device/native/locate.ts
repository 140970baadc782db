import type { Position } from '@liftlane/core/api/fields';
import Geolocation from '@react-native-community/geolocation';

// Left to itself, the library prompts again whenever Android has granted only an approximate position.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: false,
});

export function locate(): Promise<Position> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      error => reject(new Error(error.message)),
      // High accuracy waits for satellites, which a garage's roof hides.
      { enableHighAccuracy: false, timeout: 10_000, maximumAge: 60_000 },
    );
  });
}
