// Node projects. The app's screen tests have their own configuration in apps/mobile.
const nodeProject = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { configFile: false, babelrc: false, presets: ['@babel/preset-typescript'] }],
  },
};

export default {
  testTimeout: 30_000,
  projects: [
    { ...nodeProject, displayName: 'packages', roots: ['<rootDir>/packages'] },
    { ...nodeProject, displayName: 'server', roots: ['<rootDir>/apps/server'] },
  ],
};
