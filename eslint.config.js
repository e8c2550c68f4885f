const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** A feature may import only the rows below its own. Screens reach each other by navigating. */
const FEATURE_ROWS = [
  'home viewer collection detail drift review search cards widgets settings onboarding',
  'recommendations pro',
  'indexing',
  'photos',
  'preferences',
].map((row) => row.split(' '));

const featureZones = FEATURE_ROWS.flatMap((row, index) =>
  row.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature, ...FEATURE_ROWS.slice(index + 1).flat()],
  })),
);

const zones = [
  ...featureZones,
  { target: ['src/components', 'src/db', 'src/lib', 'src/services'], from: 'src/features' },
  { target: 'src/features', from: 'src/navigation' },
  { target: ['src/!(platform)/**', 'src/*.*'], from: 'src/platform' },
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'bench'] },
];

const TESTS = ['**/*.test.*', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@test/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  // `tsc` leaves tests out, so nothing else would catch a missing import.
  { files: TESTS, rules: { 'no-undef': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    rules: {
      // Services are plain objects whose functions never use `this`.
      '@typescript-eslint/unbound-method': 'off',
      // A service's method is async because its interface is.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    // The simulator and the benchmark run these in Node.
    files: ['src/**/*.api.ts', 'src/**/*.sql.ts', 'src/**/engine/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
]);
