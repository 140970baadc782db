import type { Vehicle } from '@liftlane/core/api/vehicles';
import type { TFunction } from 'i18next';

/** "Green Subaru Outback · Illinois · Rental", with whatever of that is known. */
export function describeVehicle(
  t: TFunction,
  { colour, make, model, region, isRental }: Vehicle,
): string {
  const looks = [colour, make, model].filter(Boolean).join(' ');
  return [looks, region, isRental && t('vehicle.rental')]
    .filter(Boolean)
    .join(' · ');
}
