const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  '@react-navigation',
  'standard-navigation',
  'react-error-boundary',
  'd3-',
];

const transformIgnorePatterns = [`/node_modules/(?!(${transformedPackages.join('|')}))`];

/** Tools that run in Node and never on a phone. */
const toolDirectories = ['<rootDir>/dev/feed', '<rootDir>/dev/stack', '<rootDir>/bench'];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  // The preset's transform leaves out the .mjs files of d3.
  transform: { '\\.mjs$': 'babel-jest' },
  testPathIgnorePatterns: ['/node_modules/', ...toolDirectories],
  transformIgnorePatterns,
});

const toolsProject = {
  displayName: 'tools',
  roots: toolDirectories,
  // The match generator runs several times slower when it reaches Math through the sandbox's global object.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.(ts|m?js)$': 'babel-jest' },
  testMatch: ['**/*.test.ts'],
  transformIgnorePatterns,
};

module.exports = {
  projects: [createProject('ios'), createProject('android'), toolsProject],
  testTimeout: 30_000,
  maxWorkers: '100%',
};
