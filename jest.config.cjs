const PUBLISHED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'color',
  '@gorhom',
  '@mapbox',
  'pbf',
  'cheap-ruler',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/app'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/app/support/setup.js'],
  // As the preset's, with React Compiler, so that the tests run the code that ships.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  // Metro compiles this one from its source too, and its worklets break if it is not.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // The first test of a run also compiles the app.
  testTimeout: 600_000,
};
