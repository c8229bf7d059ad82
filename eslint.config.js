const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Highest layer first. A layer imports from the layers after it only. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/contexts', 'src/stores'],
  ['src/services'],
  ['src/data', 'src/report'],
  ['src/i18n'],
  ['src/domain'],
  ['src/types', 'src/constants'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from higher to lower layers; see docs/architecture.md.',
}));

const boundaryZones = [
  { target: LAYERS.flat(), from: 'src/adapters', message: 'Only entry points import adapters.' },
  { target: 'src/report', from: 'src/data', message: 'The report takes its data as an argument.' },
  {
    target: ['index.ts', 'app', 'src', 'modules'],
    from: ['dev', 'test'],
    message: 'Production code does not import dev/ or test/.',
  },
];

const PROPERTIES_ABSENT_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios']),
  expoConfig,
  {
    rules: {
      // The type checker reports the same faults without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', '{app,src,dev,modules,plugins}/**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Absent on Hermes.' }],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_ABSENT_ON_HERMES.map((entry) => ({
          ...entry,
          message: 'Absent or unreliable on Hermes.',
        })),
      ],
    },
  },
  {
    files: ['src/{domain,report,data,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'This layer runs in Node too. Reach the device through Dependencies.',
            },
          ],
        },
      ],
    },
  },
]);
