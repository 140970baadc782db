import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { type Font, openSync } from 'fontkit';
import { describe, expect, test } from 'vitest';
import app from '../../package.json';

const read = (path: string) => readFileSync(path, 'utf8');
const infoPlist = read('ios/Liftlane/Info.plist');
const xcodeProject = read('ios/Liftlane.xcodeproj/project.pbxproj');
const fonts = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

function permissionsIn(manifest: string) {
  const tags = read(manifest).matchAll(
    /<uses-permission\s+android:name="(.+?)"/g,
  );
  return [...tags].map(([, name]) => name);
}

describe.each(fonts)('%s', file => {
  test('has the same name on iOS, which reads the font, as on Android, which reads the file name', () => {
    const font = openSync(`src/assets/fonts/${file}`) as Font;

    expect(`${font.postscriptName}.ttf`).toBe(file);
  });

  test('is copied into the iOS app', () => {
    expect(xcodeProject).toContain(`/* ${file} in Resources */,`);
  });

  test('is registered with iOS', () => {
    expect(infoPlist).toContain(`<string>${file}</string>`);
  });
});

test('the iOS project has the version in package.json', () => {
  const versions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);

  expect(versions).toEqual([app.version, app.version]);
});

test('the Android manifest keeps or removes each permission that a library asks for', () => {
  const asked = Object.keys(app.dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifest => existsSync(manifest))
    .flatMap(permissionsIn);

  expect(asked).not.toHaveLength(0);
  expect(permissionsIn('android/app/src/main/AndroidManifest.xml')).toEqual(
    expect.arrayContaining(asked),
  );
});
