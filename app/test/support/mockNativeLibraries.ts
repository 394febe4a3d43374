// These two libraries publish mocks for their native modules.
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Icons are a third of all elements, and no test reads their shapes. The entry point's test renders the real library.
jest.mock('react-native-svg', () => {
  const names = [
    'Circle',
    'Ellipse',
    'G',
    'Line',
    'LinearGradient',
    'Path',
    'Polygon',
    'Polyline',
    'Rect',
    'Stop',
    'Svg',
  ];
  return { __esModule: true, default: 'Svg', ...Object.fromEntries(names.map((name) => [name, name])) };
});
