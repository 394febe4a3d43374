const reactNativePreset = require('@react-native/jest-preset');

/** These packages publish only ES modules, JSX or TypeScript. */
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@gorhom',
  '@maplibre',
  '@nanostores',
  '@react-native',
  '@react-navigation',
  '@sayem314',
  'cheap-ruler',
  'lucide-react-native',
  'nanostores',
  'react-native',
  'standard-navigation',
  'uuid',
];

/** Sucrase transforms all other files, many times faster than Babel. */
const BABEL_PATH_PATTERNS = [
  // Sucrase cannot parse React Native's Flow syntax.
  'node_modules/@?react-native/',
  // It declares a top-level `module`, which Babel renames.
  'node_modules/react-native-get-random-values/',
  // Babel inlines API_BASE_URL.
  'app/index\\.js$',
];

const IGNORED_TEST_PATHS_BY_PLATFORM = {
  ios: ['/android\\w+\\.test'],
  // These have no platform-specific code. The acceptance tests still render their screens as Android.
  android: [
    '/ios\\w+\\.test',
    '<rootDir>/src/(api|features|i18n|services|storage)/',
    '<rootDir>/test/(alerts|favourites|map|planner|ride|settings|upgrade)/(?!android|itinerary|pullToRefresh)',
    '<rootDir>/test/appRequests',
  ],
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/test/native/', ...IGNORED_TEST_PATHS_BY_PLATFORM[platform]],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      [BABEL_PATH_PATTERNS.join('|')]: 'babel-jest',
      '\\.(js|mjs|ts|tsx)$': ['@sucrase/jest-plugin', { jsxRuntime: 'automatic', production: true }],
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      // React Native publishes its large renderer compiled.
      '/ReactFabric-dev\\.js$',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockNativeLibraries.ts'],
    // Looking up a global is slow in Jest's sandbox, and React uses these for every element.
    sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String'],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testSequencer: '<rootDir>/test/support/entryPointSequencer.js',
  // One for each project's transform cache.
  maxWorkers: 2,
  testTimeout: 60_000,
};
