import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Position } from '@liftlane/core/api/fields';
import { STREETS, type Street } from './streets';

/** Streets meet where they share a point. */
export function toOsmXml(streets: Street[]): string {
  const place = ({ lat, lon }: Position): string => `lat="${lat}" lon="${lon}"`;
  const places = [
    ...new Set(streets.flatMap(street => street.points.map(place))),
  ];
  const nodes = places.map((at, index) => `<node id="${index + 1}" ${at}/>`);
  const ways = streets.flatMap(({ name, oneWay, points }, index) => [
    `<way id="${index + 1}">`,
    ...points.map(point => `<nd ref="${places.indexOf(place(point)) + 1}"/>`),
    '<tag k="highway" v="tertiary"/>',
    '<tag k="maxspeed" v="30"/>',
    `<tag k="name" v="${name}"/>`,
    `<tag k="oneway" v="${oneWay ? 'yes' : 'no'}"/>`,
    '</way>',
  ]);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...nodes,
    ...ways,
    '</osm>',
  ].join('\n');
}

/** Writes the demo streets as an OpenStreetMap file, and returns its path. */
export async function writeDemoRoads(folder: string): Promise<string> {
  const file = path.join(folder, 'demo-roads.osm');
  // Renamed into place, so that another process never reads half of it.
  const draft = `${file}.${randomUUID()}`;
  await mkdir(folder, { recursive: true });
  await writeFile(draft, toOsmXml(STREETS));
  await rename(draft, file);
  return file;
}
