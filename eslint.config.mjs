import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const extensions = ['.ts', '.tsx', '.js'];
const tests = ['**/__tests__/**', 'tests/**'];
const app = ['./src', './App.tsx', './index.js'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', '**/dist', '**/.cache']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': extensions,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions })],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // RTK Query marks an endpoint that takes no argument with `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    name: 'imports run one way: dev → app | server → core',
    ignores: tests,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: './core',
              from: [...app, './server', './dev', './tests'],
            },
            { target: './server', from: [...app, './dev', './tests'] },
            { target: app, from: ['./server', './dev', './tests'] },
          ],
        },
      ],
    },
  },
  {
    name: 'code that runs on Hermes',
    files: ['src/**', 'core/**', 'App.tsx'],
    ignores: tests,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'Atomics',
          'Buffer',
          'crypto',
          'document',
          'localStorage',
          'location',
          'process',
          'ReadableStream',
          'SharedArrayBuffer',
          'Temporal',
        ].map(name => ({ name, message: 'A phone does not provide it.' })),
        {
          name: 'URL',
          message:
            "React Native's accepts any text, resolves relative paths wrongly and has almost no setters.",
        },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: [
            'Collator',
            'DateTimeFormat',
            'NumberFormat',
            'getCanonicalLocales',
          ],
          message: 'Hermes does not have it.',
        },
        {
          object: 'Array',
          property: 'fromAsync',
          message: 'Hermes does not have it.',
        },
        { property: 'formatRange', message: 'Hermes does not have it.' },
        {
          property: 'formatToParts',
          message: 'Hermes lacks it for numbers on iOS.',
        },
        {
          object: 'z',
          property: 'url',
          message: "It relies on URL, and React Native's accepts any text.",
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['dayjs/plugin/timezone*'],
              message:
                'It gives Invalid Date on Hermes. Use the UTC offset that the server sends.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'dev/preview/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
