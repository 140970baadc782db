import type { Position } from '@liftlane/core/api/fields';
import { Platform } from 'react-native';

/** Apple Maps on iOS, and whichever maps app the user has chosen on Android. */
export function directionsUrl({ lat, lon }: Position): string {
  const place = `${lat},${lon}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${place}&dirflg=d`
    : `geo:${place}?q=${place}`;
}
