const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**', 'e2e/**'];

// Each layer of src/ may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'hooks',
  'stores',
  'services',
  'components',
  'platform',
  'theme',
  'i18n',
  'utils',
  'config',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `src/${higherLayer}`),
  message: `Imports go one way: ${LAYERS.join(' → ')}.`,
}));

const screenAreaZones = readdirSync('src/screens').map((area) => ({
  target: `src/screens/${area}`,
  from: 'src/screens',
  except: [area],
  message: 'A screen area does not import another. Move shared UI to features/ or components/.',
}));

const entryZones = [
  {
    target: ['src/*.tsx', 'src/!(platform)/**', 'src/platform/*'],
    from: 'src/platform/native',
    message: 'Only an entry point imports platform/native.',
  },
  {
    target: ['index.ts', 'src', 'server/src'],
    from: ['dev', 'test', 'e2e', 'server/dev', 'server/test', 'server/benchmarks'],
    message: 'Production code imports no development code.',
  },
  { target: 'src', from: 'server', message: 'The app and the server share no source file.' },
  { target: 'server', from: 'src', message: 'The app and the server share no source file.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'screenshots/', 'test-results/', '**/*.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|jpg|wav)$', '^./phonePlatform$'] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenAreaZones, ...entryZones] },
      ],
    },
  },
  {
    // The browser resolves these imports against the server's URL.
    files: ['server/public/*.js'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^/assets/'] }] },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@brazilian-utils/brazilian-utils',
          message: "Import the function's own subpath: the whole package bundles its data tables.",
        },
      ],
    },
  },
  {
    // Playwright's fixtures receive a function named `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
