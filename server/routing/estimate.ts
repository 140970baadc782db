import type { Position } from '@liftlane/core/api/fields';
import type { Route } from './Router';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** About 30 km/h as the crow flies, which allows for corners and lights. */
const METERS_PER_SECOND = 8;

/** Even a driver at the door has to pull in, and a distance of 0 reads as a fault. */
const MIN_METERS = 10;

function straightLineMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function estimateRoute(from: Position, to: Position): Route {
  const meters = Math.max(MIN_METERS, Math.round(straightLineMeters(from, to)));
  return {
    meters,
    seconds: Math.ceil(meters / METERS_PER_SECOND),
    estimated: true,
  };
}
