import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

export interface RoadFile {
  path: string;
  format: 'osm.pbf' | 'osm';
  contentHash: string;
}

const READ_PROBLEMS: Record<string, string> = {
  ENOENT: 'does not exist',
  EISDIR: 'is a folder, not a file',
};

export class RoadDataError extends Error {
  constructor(path: string, problem: string) {
    super(`ROAD_DATA "${path}" ${problem}`);
  }
}

export async function inspectRoadFile(path: string): Promise<RoadFile> {
  const format = await readFormat(path);
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return { path, format, contentHash: hash.digest('hex').slice(0, 16) };
}

async function readFormat(path: string): Promise<RoadFile['format']> {
  const opening = await text(createReadStream(path, { end: 4096 })).catch(
    ({ code = '' }: NodeJS.ErrnoException) => {
      throw new RoadDataError(
        path,
        READ_PROBLEMS[code] ?? `cannot be read (${code})`,
      );
    },
  );
  if (opening === '') {
    throw new RoadDataError(path, 'is empty');
  }
  if (opening.includes('OSMHeader')) {
    return 'osm.pbf';
  }
  if (/<osm[\s>]/.test(opening)) {
    return 'osm';
  }
  throw new RoadDataError(
    path,
    'is not an OpenStreetMap .osm.pbf or .osm file',
  );
}
