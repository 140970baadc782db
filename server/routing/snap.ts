import type { Position } from '@liftlane/core/api/fields';
import type { Edge, EdgeIndex } from './EdgeIndex';
import { pointAt, project, type Projection } from './shape';
import { JUNCTION_METERS, MAX_OFF_ROAD_METERS } from './valhalla';

/** A point on an edge from which a driver might set off. */
export interface Start extends Projection {
  edge: Edge;
}

/** Most drivers are this close to a road, and a small search is a quick one. */
const FIRST_SEARCH_METERS = 80;

/** Enough to find a road beyond a car park whose own lanes lead nowhere. */
const MAX_STARTS = 40;

/** Lists the ways to set off from the origin, nearest road first. There are none outside the road data. */
export function snap(index: EdgeIndex, origin: Position): Start[] {
  const close = startsWithin(index, origin, FIRST_SEARCH_METERS);
  const starts =
    close.length > 0 ? close : startsWithin(index, origin, MAX_OFF_ROAD_METERS);
  const [nearest] = starts;
  const junction = nearest && junctionAt(nearest);
  if (!junction) {
    return starts;
  }
  const { metersOff } = nearest;
  return [
    ...leaving(index, junction).map(start => ({ ...start, metersOff })),
    ...starts,
  ];
}

export function leaving(index: EdgeIndex, junction: Position): Start[] {
  return startsWithin(index, junction, 0).filter(
    start => start.metersBehind === 0,
  );
}

function junctionAt({
  edge,
  metersOff,
  metersBehind,
  metersAhead,
}: Start): Position | undefined {
  const metersAlong = Math.min(metersBehind, metersAhead);
  if (metersAlong > 0 && Math.hypot(metersAlong, metersOff) > JUNCTION_METERS) {
    return undefined;
  }
  return pointAt(edge.shape, metersBehind < metersAhead ? 0 : -1);
}

function startsWithin(
  index: EdgeIndex,
  origin: Position,
  meters: number,
): Start[] {
  return index
    .near(origin, meters)
    .map(edge => ({ edge, ...project(origin, edge.shape) }))
    .filter(start => start.metersOff <= meters)
    .sort((a, b) => a.metersOff - b.metersOff)
    .slice(0, MAX_STARTS);
}
