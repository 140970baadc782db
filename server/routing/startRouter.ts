import type { Position } from '@liftlane/core/api/fields';
import { EdgeIndex } from './EdgeIndex';
import { estimateRoute } from './estimate';
import type { Route, Router } from './Router';
import { AT_THE_DOOR_METERS, RouteTree } from './RouteTree';
import { snap } from './snap';
import type { RoadDataOptions } from './tiles';
import { openValhalla } from './valhalla';

interface Destination {
  position: Position;
  tree?: RouteTree;
}

/** One number for each place, to about a metre. Making a string would take longer than the look-up. */
function keyOf({ lat, lon }: Position): number {
  return Math.round(lat * 1e5) * 1e8 + Math.round(lon * 1e5);
}

export async function startRouter(options: RoadDataOptions): Promise<Router> {
  const actor = await openValhalla(options);
  const index = new EdgeIndex();
  const destinations = new Map<number, Destination>();
  // One tree at a time leaves the other cores and Node's thread pool to requests.
  let queue = Promise.resolve();

  async function prepare(key: number): Promise<void> {
    const destination = destinations.get(key);
    if (!destination) {
      return;
    }
    try {
      destination.tree ??= await RouteTree.build(
        actor,
        index,
        destination.position,
      );
    } catch (error) {
      // Forgotten, so that the next `setDestinations` tries again.
      destinations.delete(key);
      options.log.error(error, 'Could not prepare the routes to a garage');
    }
  }

  return {
    setDestinations(positions: Position[]): void {
      const wanted = new Map(
        positions.map(position => [keyOf(position), position]),
      );
      for (const key of destinations.keys()) {
        if (!wanted.has(key)) {
          destinations.delete(key);
        }
      }
      for (const [key, position] of wanted) {
        if (!destinations.has(key)) {
          destinations.set(key, { position });
          queue = queue.then(() => prepare(key));
        }
      }
    },

    from(origin: Position): (destination: Position) => Route {
      const starts = snap(index, origin);
      return destination => {
        const straight = estimateRoute(origin, destination);
        const drive = destinations
          .get(keyOf(destination))
          ?.tree?.driveFrom(starts);
        if (!drive) {
          return straight;
        }
        const atTheDoor = straight.meters <= AT_THE_DOOR_METERS;
        // A drive leaves out the way to and from the road, which is most of a very short one.
        if (atTheDoor || drive.meters < straight.meters) {
          return { ...straight, estimated: false };
        }
        return {
          meters: Math.round(drive.meters),
          seconds: Math.max(1, Math.round(drive.seconds)),
          estimated: false,
        };
      };
    },

    async close(): Promise<void> {
      destinations.clear();
      await queue;
    },
  };
}
