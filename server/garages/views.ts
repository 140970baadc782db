import type {
  Garage,
  GarageListing,
  OperatedGarage,
} from '@liftlane/core/api/garages';
import { addMinutes, MINUTES_PER_DAY } from '@liftlane/core/duration';
import type { Context } from '../context';
import { chargeFor } from '../parking/price';
import { photoUrl } from '../photos/photos';
import { readCounts } from './counts';
import type { FoundGarage } from './finder';
import { openingAt, tariffAt } from './schedule';
import type { GarageRow } from './tables';

type Place = Pick<Garage, keyof Garage & keyof GarageListing>;

/** What a list row and the detail have in common. */
function showPlace(
  { clock }: Context,
  garage: GarageRow,
  origin: string,
): Place {
  const { id, name, address, city, lat, lon } = garage;
  const [coverId] = garage.photoIds;
  return {
    id,
    name,
    address,
    city,
    lat,
    lon,
    thumbnail: coverId ? photoUrl(origin, coverId, 'small') : null,
    ...openingAt(garage, clock.now()),
  };
}

export function showGarage(
  context: Context,
  garage: GarageRow,
  origin: string,
): Garage {
  return {
    ...garage,
    ...showPlace(context, garage, origin),
    addedAt: garage.addedAt.toISOString(),
    photos: garage.photoIds.map(id => photoUrl(origin, id, 'large')),
  };
}

export function showListing(
  context: Context,
  { garage, route }: FoundGarage,
  origin: string,
  stayMinutes?: number,
): GarageListing {
  const now = context.clock.now();
  const { tiers, currency, dailyMaxCents } = garage.rates;
  return {
    ...showPlace(context, garage, origin),
    route,
    currency,
    firstRate: tiers[0] ?? {
      upToMinutes: MINUTES_PER_DAY,
      priceCents: dailyMaxCents,
    },
    stayTotalCents: stayMinutes
      ? chargeFor(
          context,
          tariffAt(garage, now),
          now,
          addMinutes(now, stayMinutes),
        ).totalCents
      : null,
  };
}

export async function showToOperator(
  context: Context,
  garage: GarageRow,
  origin: string,
): Promise<OperatedGarage> {
  const [shown] = await showAllToOperator(context, [garage], origin);
  return shown as OperatedGarage;
}

export async function showAllToOperator(
  context: Context,
  garages: GarageRow[],
  origin: string,
): Promise<OperatedGarage[]> {
  const countsOf = await readCounts(
    context,
    garages.map(({ id }) => id),
  );
  return garages.map(garage => ({
    ...garage,
    ...showGarage(context, garage, origin),
    gallery: garage.photoIds.map(id => ({
      id,
      thumbnail: photoUrl(origin, id, 'small'),
    })),
    counts: countsOf(garage.id),
  }));
}
