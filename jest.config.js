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

const defineProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{frontend,test/screens}/**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(backend|dev|frontend)/dist/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/jest/nativeMocks.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

export default {
  projects: ['ios', 'android'].map(defineProject),
  testTimeout: 120_000,
};
