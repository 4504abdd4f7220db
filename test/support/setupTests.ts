import 'react-native-gesture-handler/jestSetup';
import WebSocket from 'ws';
import {runCleanups} from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

globalThis.WebSocket = WebSocket;

afterEach(runCleanups);
