import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { toOsmXml, writeDemoRoads } from '../roadData';
import { STREETS } from '../streets';

test('each of several writers at once reads back the whole file', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'liftlane-city-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  const contents = await Promise.all(
    Array.from({ length: 8 }, async () =>
      readFile(await writeDemoRoads(folder), 'utf8'),
    ),
  );
  expect(new Set(contents)).toEqual(new Set([toOsmXml(STREETS)]));
});
