const moduleNameMapper = {
  '^@(api|app|domain|i18n|lib|store)(/.*)?$': '<rootDir>/src/$1$2',
};

// Packages that publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'd3-',
  'internmap',
];

const commonOptions = {
  // Tests run in virtual time unless they call jest.useRealTimers().
  fakeTimers: {enableGlobally: true},
  testPathIgnorePatterns: ['/node_modules/', '/dist/'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/**/*.test.tsx',
      '<rootDir>/src/api/adapters/**/*.test.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/helpers/setup.ts',
      '<rootDir>/test/helpers/setupNative.ts',
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      // The prebuilt CommonJS file is not compatible with the worklets plugin.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core free, which halves a two-core machine.
  maxWorkers: '100%',
  // A worker's heap grows with each suite, which slows it down and delays its exit.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
      testMatch: ['<rootDir>/**/*.test.ts', '!**/src/api/adapters/**'],
      setupFilesAfterEnv: ['<rootDir>/test/helpers/setup.ts'],
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
