import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';

if (existsSync('.env')) process.loadEnvFile();

// Node projects. The app's screen tests have their own configuration in apps/mobile.
const nodeProject = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { configFile: false, babelrc: false, presets: ['@babel/preset-typescript'] }],
  },
};

export default {
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'packages', roots: ['<rootDir>/packages'] },
    { ...nodeProject, displayName: 'server', roots: ['<rootDir>/apps/server', '<rootDir>/simulation'] },
  ],
};
