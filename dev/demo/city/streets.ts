import type { Position } from '@liftlane/core/api/fields';

export interface Street {
  name: string;
  oneWay: boolean;
  /** Every junction along it, in driving order where it is one-way. */
  points: Position[];
}

interface GridLine {
  name: string;
  /** The longitude of a north-south line, or the latitude of an east-west one. */
  at: number;
  only?: 'north' | 'south' | 'east' | 'west';
  bridge?: boolean;
}

/** From west to east. */
const NORTH_SOUTH: GridLine[] = [
  { name: 'Halsted Street', at: -87.6472 },
  { name: 'Jefferson Street', at: -87.6432, only: 'north' },
  { name: 'Canal Street', at: -87.6397 },
  { name: 'Franklin Street', at: -87.636, only: 'north' },
  { name: 'Wells Street', at: -87.6338, only: 'south' },
  { name: 'Clark Street', at: -87.6312, only: 'south' },
  { name: 'Dearborn Street', at: -87.6294, only: 'north' },
  { name: 'State Street', at: -87.6276 },
  { name: 'Michigan Avenue', at: -87.6243, bridge: true },
  { name: 'Columbus Drive', at: -87.6207 },
];

/** From south to north. */
const EAST_WEST: GridLine[] = [
  { name: 'Harrison Street', at: 41.8745, bridge: true },
  { name: 'Van Buren Street', at: 41.8767, only: 'west' },
  { name: 'Jackson Boulevard', at: 41.8783, only: 'east' },
  { name: 'Monroe Street', at: 41.8805, only: 'east' },
  { name: 'Madison Street', at: 41.8821, only: 'west' },
  { name: 'Randolph Street', at: 41.8845, bridge: true },
  { name: 'Wacker Drive', at: 41.8866 },
  { name: 'Kinzie Street', at: 41.8892 },
  { name: 'Grand Avenue', at: 41.8914, only: 'west' },
  { name: 'Ohio Street', at: 41.893, only: 'east' },
  { name: 'Chicago Avenue', at: 41.8966 },
];

const RIVER_BEND: Position = { lat: 41.8879, lon: -87.6379 };

/** It runs west from the lake and then turns south, around the Loop. */
export const RIVER: Position[] = [
  { lat: RIVER_BEND.lat, lon: -87.612 },
  RIVER_BEND,
  { lat: 41.868, lon: RIVER_BEND.lon },
];

/** On the south bank, opposite a garage and far from a bridge. */
export const DEMO_POSITION: Position = { lat: 41.8866, lon: -87.6303 };

function isInLoop({ lat, lon }: Position): boolean {
  return lat < RIVER_BEND.lat && lon > RIVER_BEND.lon;
}

/** A line with no bridge becomes a street on each bank. */
function toStreets(
  { name, only, bridge }: GridLine,
  junctions: Position[],
): Street[] {
  const ordered =
    only === 'south' || only === 'west' ? [...junctions].reverse() : junctions;
  const stretches = bridge
    ? [ordered]
    : [ordered.filter(isInLoop), ordered.filter(point => !isInLoop(point))];
  return stretches
    .filter(points => points.length > 1)
    .map(points => ({ name, oneWay: only !== undefined, points }));
}

export const STREETS: Street[] = [
  ...NORTH_SOUTH.flatMap(line =>
    toStreets(
      line,
      EAST_WEST.map(cross => ({ lat: cross.at, lon: line.at })),
    ),
  ),
  ...EAST_WEST.flatMap(line =>
    toStreets(
      line,
      NORTH_SOUTH.map(cross => ({ lat: line.at, lon: cross.at })),
    ),
  ),
];
