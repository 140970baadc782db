import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Position } from '@liftlane/core/api/fields';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';

const METERS_PER_DEGREE = 111_195;

/** A place in metres from a point near the equator, where degrees are square. */
export function at(east: number, north: number): Position {
  return {
    lat: Number((0.1 + north / METERS_PER_DEGREE).toFixed(6)),
    lon: Number((0.1 + east / METERS_PER_DEGREE).toFixed(6)),
  };
}

export function twoWay(...points: Position[]) {
  return { name: 'Test Street', oneWay: false, points };
}

export function oneWay(...points: Position[]) {
  return { ...twoWay(...points), oneWay: true };
}

/** Writes road data to a folder that lasts for one test. */
export async function roadFile(content: string | Buffer, name = 'roads.osm') {
  const folder = await mkdtemp(path.join(tmpdir(), 'liftlane roads '));
  onTestFinished(() => rm(folder, { recursive: true }));
  const roadData = path.join(folder, name);
  await writeFile(roadData, content);
  const logged: string[] = [];
  const log = pino({}, { write: line => logged.push(JSON.parse(line).msg) });
  return { roadData, cacheDir: path.join(folder, 'cache'), log, logged };
}
