import 'react-native-gesture-handler/jestSetup';
import { TextDecoder as NodeTextDecoder } from 'node:util';
import { configure } from '@testing-library/react-native';
import { createFakeEngine } from './fakeEngine';

configure({ asyncUtilTimeout: 20_000 });

// Each of these is the mock that its library ships.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-quick-base64', () => require('base64-js'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() } }));

// CanvasKit creates a UTF-16 decoder when it loads, and Expo's TextDecoder has only UTF-8.
beforeAll(async () => {
  const { TextDecoder } = globalThis;
  Object.assign(globalThis, { TextDecoder: NodeTextDecoder });
  await createFakeEngine();
  Object.assign(globalThis, { TextDecoder });
});
