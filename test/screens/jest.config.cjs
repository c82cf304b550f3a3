const preset = require('jest-expo/jest-preset');

const [unbuiltPackages, ...otherPatterns] = preset.transformIgnorePatterns;
const ES_MODULES = 'sonner-native|mobx|@shopify|lucide-react-native|temporal-|flatbush|flatqueue';

module.exports = {
  preset: 'jest-expo',
  rootDir: '..',
  roots: ['<rootDir>/screens'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['dynamic-import-node'],
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
    '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }],
  },
  transformIgnorePatterns: [unbuiltPackages.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherPatterns],
  setupFilesAfterEnv: ['<rootDir>/screens/support/setup.ts'],
  testTimeout: 120_000,
};
