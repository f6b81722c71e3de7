const fs = require('node:fs');
const path = require('node:path');

// The presets' `fetch` is a mock. This leaves Node's in place, for real HTTP to the stand-in.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const esmPackages = [
  'music-metadata',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'win-guid',
  'media-typer',
  'content-type',
  '@borewit',
  'ensure-string',
];
const nativePackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
];
const transformOnly = (packages) => [`/node_modules/(?!.*(${packages.join('|')}))`];

// The bundler makes the same replacement; see metro.config.js.
const fileType = { '^file-type$': '<rootDir>/src/core/library/tags/fileType.ts' };

/** `tests/phone/models/NAME.ts` stands in for the native package NAME (`+` spells a slash). */
const nativeModels = Object.fromEntries(
  fs
    .readdirSync(path.join(__dirname, 'tests/phone/models'))
    .filter((file) => file.endsWith('.ts'))
    .map((file) => [
      `^${path.parse(file).name.replaceAll('+', '/')}$`,
      `<rootDir>/tests/phone/models/${file}`,
    ]),
);

const babel = (platform) => [
  'babel-jest',
  {
    presets: ['babel-preset-expo'],
    plugins: ['dynamic-import-node'],
    caller: { name: 'metro', bundler: 'metro', platform },
  },
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
  resolver: '<rootDir>/tests/phone/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/phone/setup.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/eachTest.ts'],
  transform: {
    '\\.m?[jt]sx?$': babel(platform),
    '\\.wav$': '<rootDir>/tests/phone/soundTransform.js',
  },
  transformIgnorePatterns: transformOnly([...esmPackages, ...nativePackages]),
  moduleNameMapper: {
    ...fileType,
    ...nativeModels,
    '/modules/hands-free$': '<rootDir>/tests/phone/support/handsFreeModel.ts',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which on two doubles the time.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testEnvironmentOptions: { customExportConditions: ['node', 'require', 'module-sync'] },
      testMatch: ['<rootDir>/{src,tools,tests/node}/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': '<rootDir>/tests/esbuildTransform.js' },
      transformIgnorePatterns: transformOnly(esmPackages),
      moduleNameMapper: fileType,
    },
    phone('ios'),
    phone('android'),
  ],
};
