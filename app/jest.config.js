const reactNativePreset = require('@react-native/jest-preset');

/** These packages publish only ES modules, JSX or TypeScript. */
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@gorhom',
  '@legendapp',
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
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockNativeLibraries.ts'],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

// Each worker compiles React Native itself on a cold cache, so more than two gain little.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000, maxWorkers: 2 };
