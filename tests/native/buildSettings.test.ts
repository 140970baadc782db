import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const READS_API_URL = `import { API_URL } from '@env'; use(API_URL);`;

/** Prints an expression in a folder that holds only these .env files, so that a developer's own play no part. */
function evaluate(
  expression: string,
  envFiles: Record<string, string>,
  mode: string,
) {
  const folder = mkdtempSync(join(tmpdir(), 'liftlane-env-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, text] of Object.entries(envFiles)) {
    writeFileSync(join(folder, name), text);
  }
  const root = process.cwd();
  return spawnSync(process.execPath, ['--print', expression], {
    cwd: folder,
    env: { NODE_ENV: mode, NODE_PATH: `${root}:${root}/node_modules` },
    encoding: 'utf8',
  });
}

function compile({
  source = READS_API_URL,
  filename = 'index.js',
  mode = 'development',
  envFiles = {},
}) {
  const args = JSON.stringify([source, { filename, cwd: process.cwd() }]);
  return evaluate(
    `require('@babel/core').transformSync(...${args}).code`,
    envFiles,
    mode,
  );
}

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'stops a release build whose API_URL is "%s"',
  url => {
    const { stderr } = compile({
      mode: 'production',
      envFiles: { '.env': `API_URL=${url}` },
    });

    expect(stderr).toContain('A release build needs an https:// address');
  },
);

test('builds a release with the address in .env.production', () => {
  const { stdout } = compile({
    mode: 'production',
    envFiles: {
      '.env': 'API_URL=http://localhost:4000',
      '.env.production': 'API_URL=https://api.example.com',
    },
  });

  expect(stdout).toContain('use("https://api.example.com")');
});

test('treats a blank setting as unset', () => {
  const { stdout } = compile({ envFiles: { '.env': 'API_URL=' } });

  expect(stdout).toContain('use(undefined)');
});

test("refuses to import one of the server's settings", () => {
  const { stderr } = compile({
    source: `import { DATABASE_URL } from '@env'; use(DATABASE_URL);`,
    envFiles: { '.env': 'DATABASE_URL=secret' },
  });

  expect(stderr).toContain('"DATABASE_URL" was not present in allowlist');
});

test("keeps the server's settings from code that reads process.env", () => {
  const { stdout } = compile({
    source: 'use(process.env.DATABASE_URL);',
    filename: 'node_modules/library/index.js',
    envFiles: { '.env': 'DATABASE_URL=secret' },
  });

  expect(stdout).toContain('use(process.env.DATABASE_URL)');
});

test('gives Gradle the same maps key as the JavaScript', () => {
  const envFiles = {
    '.env': 'GOOGLE_MAPS_API_KEY=shared',
    '.env.development': 'GOOGLE_MAPS_API_KEY=team',
    '.env.local': 'GOOGLE_MAPS_API_KEY="mine" # personal',
    '.env.development.local': 'GOOGLE_MAPS_API_KEY=',
  };

  const forGradle = evaluate(
    `require('env.config').readAppSettings('development').GOOGLE_MAPS_API_KEY`,
    envFiles,
    'development',
  );
  const forJavaScript = compile({
    source: `import { GOOGLE_MAPS_API_KEY as key } from '@env'; use(key);`,
    envFiles,
  });

  expect(forGradle.stdout).toBe('mine\n');
  expect(forJavaScript.stdout).toContain('use("mine")');
});
