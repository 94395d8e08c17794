// Dependencies that publish JSX, Flow or worklets, which need the app's Babel preset.
const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];
const ES_MODULE_PACKAGES = [
  '@?firebase',
  '@noble',
  'd3-',
  'internmap',
  'magvar',
  'p-map',
  'polylabel',
  'robust-predicates',
  'tinyqueue',
];
const ES_MODULE_PATTERN = `(/core/src/|/node_modules/(${ES_MODULE_PACKAGES.join('|')})).*\\.m?js$`;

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
  transform: {
    [ES_MODULE_PATTERN]: '<rootDir>/test/jest/convertToCommonJs.cjs',
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

export default {
  projects: Object.keys(TEST_FILES).map(defineProject),
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: 2,
  testTimeout: 120_000,
};
