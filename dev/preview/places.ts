import type { Position } from '@liftlane/core/api/fields';
import { DEMO_POSITION } from '../demo/city/streets';

export const PLACES: Record<string, Position | undefined> = {
  Downtown: DEMO_POSITION,
  'North of the river': { lat: 41.8925, lon: -87.6312 },
  'Outside the road data': { lat: 42.05, lon: -87.69 },
  'No fix': undefined,
};
