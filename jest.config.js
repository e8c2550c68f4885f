const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '\\.?expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'p-timeout',
  'react-error-boundary',
  'sql-template-tag',
];

const shared = {
  roots: ['src', 'test', 'dev', 'bench'].map((folder) => `<rootDir>/${folder}`),
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
};

/** Rules and SQL need no phone, so they run once, in plain Node. */
const logic = {
  ...shared,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/src/platform/'],
};

/** Screens and the phone's services run under each platform's preset. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.tsx', '**/src/platform/**/*.test.ts'],
});

module.exports = { testTimeout: 60_000, projects: [logic, phone('ios'), phone('android')] };
