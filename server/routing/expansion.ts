import type { Position } from '@liftlane/core/api/fields';
import type { Actor } from '@valhallajs/valhallajs';
import { PbfReader } from 'pbf';
import type { Shape } from './shape';
import { COSTING, MAX_OFF_ROAD_METERS } from './valhalla';

export interface Drive {
  meters: number;
  seconds: number;
  /** What Valhalla minimises: the seconds, plus penalties for turns, alleys and the like. */
  cost: number;
}

/** The best drive to a destination that begins with the whole of one edge. */
export interface ExpandedEdge extends Drive {
  id: number;
  /** Shapes are most of the reply, and are the same for every destination. */
  readShape(): Shape;
}

const NO_ROAD_NEARBY = 171;

/** Field numbers from Valhalla's api.proto and expansion.proto. */
const API_FIELDS = { expansion: 7 };
const EXPANSION_FIELDS = {
  costs: 1,
  durations: 2,
  distances: 3,
  edgeIds: 5,
  geometries: 7,
};
const GEOMETRY_FIELDS = { coords: 1 };

/** Lists the edges that lead to the destination, which are none if it lies outside the road data. */
export async function expandTowards(
  actor: Actor,
  { lat, lon }: Position,
  minutes: number,
): Promise<Iterable<ExpandedEdge>> {
  try {
    const reply = await actor.expansion({
      ...COSTING,
      action: 'isochrone',
      reverse: true,
      locations: [{ lat, lon, search_cutoff: MAX_OFF_ROAD_METERS }],
      contours: [{ time: minutes }],
      expansion_properties: ['edge_id', 'distance', 'duration', 'cost'],
      generalize: 0,
      format: 'pbf',
    });
    return readEdges(reply as Buffer);
  } catch (error) {
    if ((error as { code?: number }).code === NO_ROAD_NEARBY) {
      return [];
    }
    throw error;
  }
}

/** Decodes one edge at a time, so that the caller can pause in a reply of many megabytes. */
function* readEdges(reply: Uint8Array): Generator<ExpandedEdge> {
  const expansion = readField(reply, API_FIELDS.expansion);
  const column = (field: number): PbfReader =>
    new PbfReader(readField(expansion, field));
  const ids = column(EXPANSION_FIELDS.edgeIds);
  const distances = column(EXPANSION_FIELDS.distances);
  const durations = column(EXPANSION_FIELDS.durations);
  const costs = column(EXPANSION_FIELDS.costs);

  const geometries = new PbfReader(expansion);
  while (seek(geometries, EXPANSION_FIELDS.geometries)) {
    const geometry = geometries.readBytes();
    yield {
      id: ids.readVarint(),
      meters: distances.readVarint(),
      seconds: durations.readVarint(),
      cost: costs.readVarint(),
      readShape() {
        const reader = new PbfReader(geometry);
        seek(reader, GEOMETRY_FIELDS.coords);
        // Valhalla gives longitude first, and a reverse search runs against the traffic.
        return reader.readPackedSVarint().toReversed();
      },
    };
  }
}

function readField(message: Uint8Array, field: number): Uint8Array {
  const reader = new PbfReader(message);
  return seek(reader, field) ? reader.readBytes() : new Uint8Array();
}

function seek(reader: PbfReader, wanted: number): boolean {
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === wanted) {
      return true;
    }
  }
  return false;
}
