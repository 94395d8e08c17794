// Dependencies that publish ES modules or JSX, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@gorhom',
  '@noble',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'magvar',
  'p-map',
  'polylabel',
  'robust-predicates',
  'standard-navigation',
  'tinyqueue',
];

// Android repeats only the tests that render components or use the phone's modules.
const TEST_FILES = {
  ios: ['**/*.test.{js,jsx}'],
  android: ['**/*.test.jsx', '**/{device,location}/*.test.js'],
};

const defineProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: TEST_FILES[platform].map((glob) => `<rootDir>/{frontend,test/screens}/${glob}`),
  modulePathIgnorePatterns: ['<rootDir>/(backend|dev|frontend)/dist/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/jest/nativeMocks.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

export default {
  projects: Object.keys(TEST_FILES).map(defineProject),
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: 2,
  testTimeout: 120_000,
};
