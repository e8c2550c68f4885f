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

/** The acceptance checks and the phone's services run under each platform's preset. */
const phone = (platform, screens) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: [
    '**/src/platform/**/*.test.ts?(x)',
    '**/test/acceptance/*.test.tsx',
    `**/test/screens/${screens}.test.tsx`,
  ],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  // Only Onboarding, Review and the sheets differ on Android.
  projects: [logic, phone('ios', '*'), phone('android', '{start,drift}')],
};
