const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@rnmapbox',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
  'd3-',
  'kdbush',
  'suncalc',
];

const APP_SOURCE = '/src/(?!.*(\\.test\\.|/testing/)).*\\.tsx?$';

/** Metro reads `experiments.reactCompiler` from the app's config. jest-expo does not. */
function withReactCompiler(platform) {
  const [transformer, { caller }] = require(`jest-expo/${platform}/jest-preset`).transform[
    '\\.[jt]sx?$'
  ];
  return [transformer, { caller: { ...caller, supportsReactCompiler: true } }];
}

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,phone-tests}/**/*.test.tsx'],
  setupFiles: ['<rootDir>/phone-tests/support/setup.js'],
  transform: { [APP_SOURCE]: withReactCompiler(platform), '\\.mjs$': 'babel-jest' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.expo'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

// The first render of the router compiles the whole app.
module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  maxWorkers: '100%',
};
