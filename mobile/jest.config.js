const path = require('node:path');

const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  '@notifee',
  '@hookform',
];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty.ts',
      '^@/(.*)$': '<rootDir>/$1',
      // Their React Native builds need the phone's WebSocket and XMLHttpRequest.
      '^ws$': require.resolve('ws', { paths: [require.resolve('engine.io-client')] }),
      '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
    },
  })),
};
