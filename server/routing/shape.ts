import type { Position } from '@liftlane/core/api/fields';

/** Latitude, longitude, latitude… in millionths of a degree, in driving order. Flat, as a region has millions of points. */
export type Shape = number[];

/** West, south, east and north, in degrees. */
export type Box = [number, number, number, number];

/** Where a position lies in relation to a shape. */
export interface Projection {
  metersOff: number;
  metersBehind: number;
  metersAhead: number;
}

const UNITS_PER_DEGREE = 1e6;
const METERS_PER_DEGREE_NORTH = 111_195;

function metersPerDegreeEast({ lat }: Position): number {
  return METERS_PER_DEGREE_NORTH * Math.cos((lat * Math.PI) / 180);
}

/** A negative index counts from the end. */
export function pointAt(shape: Shape, index: number): Position {
  return {
    lat: Number(shape.at(index * 2)) / UNITS_PER_DEGREE,
    lon: Number(shape.at(index * 2 + 1)) / UNITS_PER_DEGREE,
  };
}

export function boxOf(shape: Shape): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < shape.length / 2; index++) {
    const { lat, lon } = pointAt(shape, index);
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

export function boxAround(center: Position, meters: number): Box {
  const lat = meters / METERS_PER_DEGREE_NORTH;
  const lon = meters / metersPerDegreeEast(center);
  return [
    center.lon - lon,
    center.lat - lat,
    center.lon + lon,
    center.lat + lat,
  ];
}

/** Finds the shape's nearest point, on a flat map in metres with the position at its origin. */
export function project(position: Position, shape: Shape): Projection {
  const eastScale = metersPerDegreeEast(position);
  let metersOff = Infinity;
  let metersBehind = 0;
  let travelled = 0;
  for (let index = 1; index < shape.length / 2; index++) {
    const from = pointAt(shape, index - 1);
    const to = pointAt(shape, index);
    const x = (from.lon - position.lon) * eastScale;
    const y = (from.lat - position.lat) * METERS_PER_DEGREE_NORTH;
    const dx = (to.lon - from.lon) * eastScale;
    const dy = (to.lat - from.lat) * METERS_PER_DEGREE_NORTH;
    const length = Math.sqrt(dx ** 2 + dy ** 2);
    const unbounded = length === 0 ? 0 : -(x * dx + y * dy) / length ** 2;
    const share = Math.min(1, Math.max(0, unbounded));
    const off = Math.sqrt((x + share * dx) ** 2 + (y + share * dy) ** 2);
    if (off < metersOff) {
      metersOff = off;
      metersBehind = travelled + share * length;
    }
    travelled += length;
  }
  return { metersOff, metersBehind, metersAhead: travelled - metersBehind };
}
