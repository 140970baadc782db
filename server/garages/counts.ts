import type { OperatedGarage } from '@liftlane/core/api/garages';
import { sql } from 'kysely';
import type { Context } from '../context';
import { countStays } from '../desk/stayLists';

/** Counts the stays and gates of many garages in two queries, and returns a look-up by garage. */
export async function readCounts(
  context: Context,
  garageIds: string[],
): Promise<(garageId: string) => OperatedGarage['counts']> {
  const [allStays, allGates] = await Promise.all([
    countStays(context, garageIds),
    context.db
      .selectFrom('gates')
      .select(['garageId', 'direction', 'controllerId'])
      .where(sql<boolean>`garage_id = any(${garageIds})`)
      .where('active', '=', true)
      .execute(),
  ]);
  return garageId => {
    const stays = allStays.find(row => row.garageId === garageId);
    const gates = allGates.filter(gate => gate.garageId === garageId);
    return {
      parked: stays?.parked ?? 0,
      needAttention: stays?.needAttention ?? 0,
      entryGates: gates.filter(gate => gate.direction === 'entry').length,
      exitGates: gates.filter(gate => gate.direction === 'exit').length,
      offlineGates: gates.filter(
        gate => !context.gates.isOnline(gate.controllerId),
      ).length,
    };
  };
}
