import type { Position } from '@liftlane/core/api/fields';
import type { Region } from 'react-native-maps';

// About a kilometre, so that a lone pin has streets around it.
const SMALLEST_SPAN_DEGREES = 0.01;
const ROOM_FOR_PINS = 1.5;

function cover(
  degrees: number[],
  limit: number,
): { middle: number; span: number } {
  const low = Math.min(...degrees);
  const high = Math.max(...degrees);
  const middle = (low + high) / 2;
  const wanted = Math.max((high - low) * ROOM_FOR_PINS, SMALLEST_SPAN_DEGREES);
  // Apple's map throws on a region that runs off the globe.
  const available = 2 * (limit - Math.abs(middle));
  return { middle, span: Math.min(wanted, available) };
}

export function regionAround(positions: Position[]): Region | undefined {
  if (positions.length === 0) {
    return undefined;
  }
  const latitudes = positions.map(position => position.lat);
  const longitudes = positions.map(position => position.lon);
  const northSouth = cover(latitudes, 90);
  const eastWest = cover(longitudes, 180);
  return {
    latitude: northSouth.middle,
    longitude: eastWest.middle,
    latitudeDelta: northSouth.span,
    longitudeDelta: eastWest.span,
  };
}
