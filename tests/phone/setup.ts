jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Waiting for something must not skip time ahead, and clean-up has to precede switching off.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

jest.mock('../../src/platform/spotify/service', () =>
  jest.requireActual('../../tools/spotify-stand-in/service'),
);
