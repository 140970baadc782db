import type {
  Garage,
  GarageListing,
  OperatedGarage,
} from '@liftlane/core/api/garages';
import { addMinutes, MINUTES_PER_DAY } from '@liftlane/core/duration';
import type { Context } from '../context';
import { countStays } from '../desk/stayLists';
import { chargeFor } from '../parking/price';
import { photoUrl } from '../photos/photos';
import type { FoundGarage } from './finder';
import { openingAt, tariffAt } from './schedule';
import type { GarageRow } from './tables';

export function showGarage(
  { clock }: Context,
  garage: GarageRow,
  origin: string,
): Garage {
  const [coverId] = garage.photoIds;
  return {
    ...garage,
    ...openingAt(garage, clock.now()),
    addedAt: garage.addedAt.toISOString(),
    thumbnail: coverId ? photoUrl(origin, coverId, 'small') : null,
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
    ...showGarage(context, garage, origin),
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
  const [stays, gates] = await Promise.all([
    countStays(context, garage.id),
    context.db
      .selectFrom('gates')
      .select(['direction', 'controllerId'])
      .where('garageId', '=', garage.id)
      .where('active', '=', true)
      .execute(),
  ]);
  return {
    ...garage,
    ...showGarage(context, garage, origin),
    gallery: garage.photoIds.map(id => ({
      id,
      thumbnail: photoUrl(origin, id, 'small'),
    })),
    counts: {
      ...stays,
      entryGates: gates.filter(gate => gate.direction === 'entry').length,
      exitGates: gates.filter(gate => gate.direction === 'exit').length,
      offlineGates: gates.filter(
        gate => !context.gates.isOnline(gate.controllerId),
      ).length,
    },
  };
}
