const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import its own row and the rows below it. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/store', 'src/api'],
  ['src/audio', 'src/services'],
  ['src/dsp', 'src/data'],
];
const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'testing/**'];
const PRODUCT_PATHS = ['app', 'src', 'modules', 'index.tsx'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer must not import the layers above it.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'server', 'src/api/generated']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(Identifier[name="enableFileOutput"], Literal[value="enableFileOutput"])',
          message: 'Microphone audio must never be written to a file.',
        },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use navigate: a double tap would push twice.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: PRODUCT_PATHS,
              from: ['dev', 'testing', 'benchmarks', 'e2e'],
              message: 'Product code must not import development or test code.',
            },
            {
              target: ['app/**', 'dev/**', 'src/*', 'src/!(services)/**', 'src/services/*'],
              from: 'src/services/native',
              message: 'Only index.tsx imports the native services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/dsp/**', 'src/data/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
]);
