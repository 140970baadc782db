import type { Position } from '@liftlane/core/api/fields';

// About a metre.
const DECIMALS = 5;

export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(DECIMALS)}, ${lon.toFixed(DECIMALS)}`;
}
