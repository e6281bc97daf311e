const { join } = require('node:path');

const root = join(__dirname, '../..');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: root,
  roots: ['<rootDir>/tests/phone', '<rootDir>/app/src'],
  testMatch: ['**/*.phone.{ts,tsx}'],
  testPathIgnorePatterns: platform === 'ios' ? ['/androidBack'] : [],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: join(root, 'app/babel.config.js'),
        // As Metro builds it for a phone, React Compiler included.
        caller: { name: 'metro', platform, supportsReactCompiler: true },
      },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/tests/phone/support/installFakes.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/support/startServer.cjs',
  globalTeardown: '<rootDir>/support/stopServer.cjs',
  testTimeout: 180_000,
  maxWorkers: 2,
};
