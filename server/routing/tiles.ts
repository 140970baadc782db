import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { VALHALLA_VERSION } from '@valhallajs/valhallajs';
import type { Logger } from 'pino';
import { inspectRoadFile, RoadDataError, type RoadFile } from './roadFile';

export interface RoadDataOptions {
  /** The path of an .osm.pbf or .osm file. */
  roadData: string;
  cacheDir: string;
  log: Logger;
}

const FINISHED_STEP = /\[TIMING\] .*\/(\S+) took/;

/** Returns the folder of Valhalla's tiles for the road data, building them unless they are cached. */
export async function prepareTiles({
  roadData,
  cacheDir,
  log,
}: RoadDataOptions): Promise<string> {
  const file = await inspectRoadFile(roadData);
  const tileDir = path.resolve(
    cacheDir,
    `roads-${VALHALLA_VERSION}-${file.contentHash}`,
  );
  if (existsSync(tileDir)) {
    return tileDir;
  }

  log.info({ roadData }, 'Building road tiles, once for this road data');
  await mkdir(cacheDir, { recursive: true });
  // Tiles take their name only once they are whole, so no process finds half a build.
  const workDir = await mkdtemp(path.resolve(cacheDir, 'building-'));
  try {
    await rename(await buildTiles(file, workDir, log), tileDir);
  } catch (error) {
    const builtByAnotherProcess = existsSync(tileDir);
    if (!builtByAnotherProcess) {
      throw error;
    }
  } finally {
    await rm(workDir, { recursive: true });
  }
  log.info({ tileDir }, 'Road tiles are ready');
  return tileDir;
}

async function buildTiles(
  file: RoadFile,
  workDir: string,
  log: Logger,
): Promise<string> {
  // The builder tells the format from a lower-case extension.
  const input = path.join(workDir, `roads.${file.format}`);
  await symlink(path.resolve(file.path), input);
  const output = path.join(workDir, 'tiles');
  const config = {
    logging: { type: 'std_out', color: false },
    mjolnir: {
      tile_dir: output,
      // Route trees never take shortcuts, and leaving them out shortens the build.
      shortcuts: false,
      // With no database of countries to consult, it would drive on the left.
      data_processing: { use_admin_db: false },
    },
  };

  const builder = spawn(
    await findBuilder(),
    ['--inline-config', JSON.stringify(config), input],
    { cwd: workDir },
  );
  createInterface(builder.stdout).on('line', line => {
    const step = FINISHED_STEP.exec(line)?.[1];
    if (step) {
      log.info({ step }, 'Building road tiles');
    }
  });
  const [stderr, [exitCode, signal]] = await Promise.all([
    text(builder.stderr),
    once(builder, 'close'),
  ]);
  if (exitCode !== 0) {
    throw new RoadDataError(
      file.path,
      explain(stderr || `the builder ended with ${signal ?? exitCode}`),
    );
  }
  return output;
}

function explain(stderr: string): string {
  const reason = stderr.replace(/^.*what\(\):/s, '').trim();
  if (/PBF error|XML parsing error|failed to uncompress/.test(reason)) {
    return `is damaged or cut short (${reason})`;
  }
  // With no roads to write, the builder later misses its own work file.
  if (reason.includes('edge_shapes.bin: No such file')) {
    return 'holds no roads';
  }
  return `could not be built into tiles (${reason})`;
}

/** The package's `valhalla` command exits with 0 when the builder crashes, so it is only asked for the path. */
async function findBuilder(): Promise<string> {
  const entry = createRequire(import.meta.url).resolve(
    '@valhallajs/valhallajs',
  );
  const { stdout } = await promisify(execFile)(process.execPath, [
    path.join(path.dirname(entry), 'bin/valhalla-cli.js'),
    'print_bin_path',
  ]);
  return path.join(stdout.trim(), 'valhalla_build_tiles');
}
