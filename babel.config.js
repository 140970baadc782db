const { APP_SETTING_NAMES, readAppSettings } = require('./env.config');

function requireHttpsApi() {
  const { API_URL } = readAppSettings('production');
  if (!API_URL.startsWith('https://') || !URL.canParse(API_URL)) {
    throw new Error(
      `A release build needs an https:// address in API_URL, but it is "${API_URL}". Set it in .env.production or in the environment.`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    requireHttpsApi();
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod ships `export * as`, which React Native's preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
    ],
    overrides: [
      {
        // The plugin also inlines any `process.env.X` that .env defines, allowed or not, so it sees one file only.
        test: './index.js',
        plugins: [
          [
            'module:react-native-dotenv',
            { allowlist: APP_SETTING_NAMES, quiet: true },
          ],
        ],
      },
    ],
  };
};
