// These packages ship only ES modules or uncompiled React Native source.
const COMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  'expo',
  '@expo',
  'vision-camera-resize-plugin',
  'react-error-boundary',
  'clipper2-ts',
  'node-pg-migrate',
  'p-queue',
  'p-timeout',
];

const shared = {
  // Node, with the real Skia (CanvasKit) loaded.
  testEnvironment: '<rootDir>/test/support/skiaEnvironment.js',
  transformIgnorePatterns: [
    `/node_modules/(?!(${COMPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
};

const plainNode = {
  ...shared,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@shopify/react-native-skia$': '<rootDir>/dev/node/headlessSkia.ts',
  },
};

module.exports = {
  testTimeout: 90_000,
  // Many tests wait on sockets, so even a small machine gains from three.
  maxWorkers: 3,
  projects: [
    {
      ...plainNode,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.browser\\.test\\.ts$'],
    },
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        '@shopify/react-native-skia/jestSetup.js',
        'react-native-gesture-handler/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
    },
    {
      ...plainNode,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/**/*.browser.test.ts'],
      globalSetup: '<rootDir>/dev/preview/exportPreview.js',
    },
  ],
};
