// Every step of a release build that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import app from '../package.json' with { type: 'json' };

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

interface Autolinking {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

interface SourceMap {
  sections: { map: { sources: string[] } }[];
}

const OUTPUT = '.cache/native';
const MAX_BYTECODE_MB = 5;
const NEVER_LINKED: Record<Platform, string[]> = {
  ios: ['react-native-vision-camera-barcode-scanner'],
  android: [],
};
const MAY_SHIP =
  /^((src|core|node_modules)\/.+|index\.js|App\.tsx|app\.json|package\.json|__prelude__)$/;
const HERMES = 'node_modules/hermes-compiler/hermesc';

function reactNative(...args: string[]): string {
  return execFileSync('node_modules/.bin/react-native', args, {
    encoding: 'utf8',
    // A release build refuses to go without an address. These bundles are never run.
    env: { ...process.env, API_URL: 'https://api.example.com' },
  });
}

function hermesc(...args: string[]): void {
  if (process.platform === 'darwin') {
    execFileSync(`${HERMES}/osx-bin/hermesc`, args);
  } else if (process.arch === 'x64') {
    execFileSync(`${HERMES}/linux64-bin/hermesc`, args);
  } else {
    // The compiler has no build for Linux on Arm.
    execFileSync('qemu-x86_64', [`${HERMES}/linux64-bin/hermesc`, ...args]);
  }
}

function checkAutolinking(platform: Platform): void {
  const config: Autolinking = JSON.parse(
    reactNative('config', `--platform=${platform}`),
  );
  const nativeLibraries = Object.keys(app.dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  const unlinked = nativeLibraries.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  assert.deepEqual(unlinked, NEVER_LINKED[platform]);
  const linkedCount = nativeLibraries.length - unlinked.length;
  console.log(`${platform}: autolinked ${linkedCount} libraries`);
}

function runCodegen(platform: Platform): void {
  reactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${OUTPUT}/codegen`,
  );
  console.log(`${platform}: generated the native interfaces`);
}

function buildBundle(platform: Platform, bundle: string): void {
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As Xcode and Gradle do, leaving it to Hermes.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${bundle}.assets`,
  );
}

function checkSources(platform: Platform, bundle: string): void {
  const { sections }: SourceMap = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  const sources = sections
    .flatMap(section => section.map.sources)
    .map(source => relative('.', source));
  const strays = sources.filter(source => !MAY_SHIP.test(source));
  assert(sources.includes('App.tsx'), 'The source map does not list the app');
  assert(strays.length === 0, `These must not ship: ${strays.join(', ')}`);
  console.log(
    `${platform}: bundled ${sources.length} modules, none from dev/ or server/`,
  );
}

function checkBytecode(platform: Platform, bundle: string): void {
  const bytecode = `${bundle}.hbc`;
  hermesc(
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecode,
    bundle,
  );
  const megabytes = statSync(bytecode).size / 1e6;
  console.log(`${platform}: compiled ${megabytes.toFixed(2)} MB of bytecode`);
  assert(megabytes < MAX_BYTECODE_MB, `The limit is ${MAX_BYTECODE_MB} MB`);
}

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

for (const platform of PLATFORMS) {
  const bundle = `${OUTPUT}/${platform}.bundle`;
  checkAutolinking(platform);
  runCodegen(platform);
  buildBundle(platform, bundle);
  checkSources(platform, bundle);
  checkBytecode(platform, bundle);
}
