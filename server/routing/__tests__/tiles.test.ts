import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { toOsmXml } from '../../../dev/demo/city/roadData';
import { prepareTiles } from '../tiles';
import { at, roadFile, twoWay } from './roads';

const ROADS = toOsmXml([twoWay(at(0, 0), at(500, 0))]);
const PBF_OPENING = Buffer.from('\0\0\0\x0d\x0a\x09OSMHeader\x18\x40\x10');

test('logs its progress while it builds', async () => {
  const options = await roadFile(ROADS);
  await prepareTiles(options);
  expect(options.logged).toContain('Building road tiles');
});

test('builds nothing for the same roads under another name', async () => {
  const first = await roadFile(ROADS);
  const copy = await roadFile(ROADS, 'copy.osm');
  const tileDir = await prepareTiles(first);

  expect(await prepareTiles({ ...copy, cacheDir: first.cacheDir })).toBe(
    tileDir,
  );
  expect(copy.logged).toEqual([]);
});

test('builds anew when the file changes', async () => {
  const options = await roadFile(ROADS);
  const before = await prepareTiles(options);
  await writeFile(options.roadData, toOsmXml([twoWay(at(0, 0), at(0, 500))]));

  expect(await prepareTiles(options)).not.toBe(before);
});

test('leaves one set of tiles when two builds run at once', async () => {
  const options = await roadFile(ROADS);
  const [tileDir] = await Promise.all([
    prepareTiles(options),
    prepareTiles(options),
  ]);

  expect(await readdir(options.cacheDir)).toEqual([path.basename(tileDir)]);
});

test('does not mistake what a killed build left for tiles', async () => {
  const options = await roadFile(ROADS);
  await mkdir(path.join(options.cacheDir, 'building-killed/tiles'), {
    recursive: true,
  });

  const built = await readdir(await prepareTiles(options), { recursive: true });
  expect(built).toContainEqual(expect.stringMatching(/\.gph$/));
});

test('reads a file with spaces in its name and an upper-case extension', async () => {
  const options = await roadFile(ROADS, 'My City.OSM');
  await prepareTiles(options);
  expect(options.logged).toContain('Road tiles are ready');
});

test('names a file that does not exist', async () => {
  const options = { ...(await roadFile(ROADS)), roadData: 'nowhere.osm.pbf' };
  await expect(prepareTiles(options)).rejects.toThrow(
    'ROAD_DATA "nowhere.osm.pbf" does not exist',
  );
});

test('says that a folder is not a file', async () => {
  const options = { ...(await roadFile(ROADS)), roadData: '.' };
  await expect(prepareTiles(options)).rejects.toThrow('is a folder');
});

test.each([
  ['an empty file', 'is empty', ''],
  ['a web page', 'is not an OpenStreetMap', '<html>Not found</html>'],
  ['half an XML file', 'is damaged or cut short', ROADS.slice(0, -40)],
  ['half a PBF file', 'is damaged or cut short', PBF_OPENING],
  ['a map without streets', 'holds no roads', toOsmXml([])],
])('says that %s %s', async (_file, problem, content) => {
  await expect(prepareTiles(await roadFile(content))).rejects.toThrow(problem);
});

test('caches nothing from a build that failed', async () => {
  const options = await roadFile(PBF_OPENING);
  await expect(prepareTiles(options)).rejects.toThrow();
  expect(await readdir(options.cacheDir)).toEqual([]);
});
