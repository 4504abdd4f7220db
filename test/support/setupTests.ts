import 'react-native-gesture-handler/jestSetup';
import WebSocket from 'ws';
import {runCleanups} from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Unlike the phone's WebSocket, ws throws an `error` event that has no listener.
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};

afterEach(runCleanups);
