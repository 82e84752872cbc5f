const { join } = require('node:path');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'arktype',
  'arkregex',
  '@ark/',
  '@gorhom/',
  '@legendapp/',
  '@lobehub/',
  '@maplibre/',
  '@orpc/',
  'burnt',
  'lucide-react-native',
  'thumbhash',
];

function createProject(platform, { transform }) {
  const [transformer, babelOptions] = transform['\\.[jt]sx?$'];
  const babelTransform = [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: { '^@/(.*)$': join(__dirname, 'src/$1') },
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios', getIOSPreset()), createProject('android', getAndroidPreset())],
  globalSetup: '<rootDir>/test/support/backend/global-setup.js',
  globalTeardown: '<rootDir>/test/support/backend/global-teardown.js',
  testTimeout: 60_000,
};
