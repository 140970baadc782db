const { existsSync, readFileSync } = require('node:fs');
const { parseEnv } = require('node:util');

/** All that a build may take from .env, which also holds the server's secrets. */
const APP_SETTING_NAMES = [
  'API_URL',
  'GOOGLE_MAPS_API_KEY',
  'PRIVACY_URL',
  'TERMS_URL',
  'SUPPORT_URL',
];

/**
 * What `@env` holds in `mode` ("development" or "production"), for Babel, Metro and Gradle.
 * The order is react-native-dotenv's: the last source with a value wins.
 */
function readAppSettings(mode) {
  const files = ['.env', `.env.${mode}`, '.env.local', `.env.${mode}.local`]
    .filter(file => existsSync(file))
    .map(file => parseEnv(readFileSync(file, 'utf8')));
  const sources = [...files, process.env];
  return Object.fromEntries(
    APP_SETTING_NAMES.map(name => [
      name,
      sources.findLast(source => source[name])?.[name] ?? '',
    ]),
  );
}

module.exports = { APP_SETTING_NAMES, readAppSettings };
