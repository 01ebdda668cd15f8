/** Packages that ship only ES modules, JSX or Flow to React Native, by the start of their name. */
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@sentry',
  'firebase',
  '@firebase',
  '@reduxjs',
  'immer',
  'react-redux',
];

function projectFor(platform) {
  const babel = [
    'babel-jest',
    {
      // Loads a package on first use, as Metro's `inlineRequires` does, so unused packages are never transformed.
      presets: [['babel-preset-expo', { lazyImports: true }]],
      // Without `engine`, Babel would also compile classes and other syntax that the app ships to Hermes unchanged.
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,native}/**/*.test.{ts,tsx}'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000, maxWorkers: '100%' };
