const { availableParallelism } = require('node:os');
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
  'node-diff3',
  'nth-check',
  'react-intl',
  'sonner-native',
];
const SOURCE_PATTERN = '\\.[jt]sx?$';
/** React Compiler compiles these files, as it does in the phone's bundle. */
const APP_SOURCE_PATTERN = '/apps/mobile/src/.*(?<!\\.test)\\.tsx?$';
const ROOTS = ['<rootDir>/src', '<rootDir>/test'];

function getTransformOptions(preset) {
  const [transformerPath, { caller }] = preset.transform[SOURCE_PATTERN];
  const buildTransformer = (callerOptions) => [
    transformerPath,
    {
      babelrc: false,
      configFile: false,
      presets: [require.resolve('./test/babel-preset.cjs')],
      // As in Metro. Without `engine`, the preset also compiles classes and async functions to ES5.
      caller: { ...caller, engine: 'hermes', ...callerOptions },
      inputSourceMap: false,
    },
  ];
  return {
    // The first matching pattern applies.
    transform: {
      [APP_SOURCE_PATTERN]: buildTransformer({ supportsReactCompiler: true }),
      ...preset.transform,
      [SOURCE_PATTERN]: buildTransformer(),
      '\\.mjs$': buildTransformer(),
    },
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
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    setupFilesAfterEnv: ['<rootDir>/test/set-up-jest.ts'],
  };
}

module.exports = {
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '2GB',
  // With an empty cache, the first render transforms every module that it uses.
  testTimeout: 600_000,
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
