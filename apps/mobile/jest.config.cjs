const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Packages that publish only ES modules, in addition to those that jest-expo transforms.
const ES_MODULE_PACKAGES = [
  '@formatjs',
  '@noble',
  '@sentry',
  '@shopify/flash-list',
  'boolbase',
  'css-select',
  'css-what',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'fast-check',
  'htmlparser2',
  'intl-messageformat',
  'lucide-react-native',
  'nth-check',
  'react-intl',
  'sonner-native',
];
const SOURCE_PATTERN = '\\.[jt]sx?$';
const ROOTS = ['<rootDir>/src', '<rootDir>/test'];

function getTransformOptions(preset) {
  return {
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SOURCE_PATTERN] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

function createPlatformProject(displayName, preset) {
  // Jest accepts these three options of the preset only at the top level.
  const { maxWorkers, passWithNoTests, watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    ...getTransformOptions(preset),
    displayName,
    roots: ROOTS,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/set-up-jest.ts'],
  };
}

module.exports = {
  // With an empty cache, the first render transforms every module that the routes import.
  testTimeout: 400_000,
  projects: [
    createPlatformProject('ios', getIOSPreset()),
    createPlatformProject('android', getAndroidPreset()),
    // Tests that render nothing run once, without loading React Native.
    {
      ...getTransformOptions(getIOSPreset()),
      displayName: 'node',
      roots: ROOTS,
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
    },
  ],
};
