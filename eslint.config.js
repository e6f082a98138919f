const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const {defineConfig, globalIgnores} = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// A layer may import only the layers after it.
const LAYERS = ['app', 'lib', 'store', 'api', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(outerLayer => `./src/${outerLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/android', '**/ios']),
  expoConfig,
  prettierConfig,
  {
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    settings: {'import/resolver': {typescript: true}},
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      // CommonJS libraries document a default import with member access.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: {__dirname: 'readonly'}},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {parserOptions: {project: './tsconfig.json'}},
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: './src',
              from: ['./bench', './dev', './server', './test'],
              message: 'The app must build with these directories deleted.',
            },
            {
              target: [
                './src/!(api)/**',
                './src/api/*.ts',
                './src/api/!(adapters)/**',
              ],
              from: './src/api/adapters/**',
              message: 'Only entry points import adapters. Use AppServices.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        {name: '__DEV__', message: 'Pass stand-ins in from dev/index.tsx.'},
        {name: 'Buffer', message: 'Hermes has no Buffer. Use Uint8Array.'},
      ],
      'no-restricted-properties': [
        'error',
        ...['throwIfAborted', 'toSorted', 'withResolvers'].map(property => ({
          property,
          message: 'Not available in React Native.',
        })),
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/api/**'],
    ignores: ['src/api/adapters/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'domain/ and api/ must run in plain Node.',
            },
          ],
        },
      ],
    },
  },
]);
