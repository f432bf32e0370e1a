/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories cannot use imports */
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
// It keeps the process.nextTick that it finds on loading, and renderRouter loads the routes under fake timers.
import 'socket.io-client';
import './fakes/datePicker';

// Native modules are faked at their edge. Everything above that is the app's own code.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./fakes/netInfo'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-secure-store', () => require('./fakes/secureStore'));
jest.mock('expo-crypto', () => require('./fakes/crypto'));
jest.mock('expo-contacts', () => require('./fakes/contacts'));
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));
jest.mock('expo-image-picker', () => require('./fakes/imagePicker'));
jest.mock('expo-image-manipulator', () => require('./fakes/imageManipulator'));
jest.mock('@notifee/react-native', () => require('./fakes/notifee'));
jest.mock('react-native-webview', () => require('./fakes/webView'));
jest.mock('@/constants/server', () => ({
  get SERVER_URL() {
    return process.env.STAND_IN_URL;
  },
  get API_URL() {
    return `${process.env.STAND_IN_URL}/api`;
  },
}));
jest.spyOn(require('expo-image').Image, 'clearDiskCache').mockResolvedValue(true);

configure({ asyncUtilTimeout: 20_000 });
process.env.COLORS = 'false';

// Answers come from a real server in their own time, so they cannot be wrapped in act().
const report = console.error;
console.error = (...parts) =>
  /not wrapped in act|not configured to support act/.test(String(parts[0])) || report(...parts);
