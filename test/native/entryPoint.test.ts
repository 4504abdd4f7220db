/** @jest-environment node */
import '../../src/services/device/__tests__/mockNativeLibraries';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {AppState, NativeModules, Platform} from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import Config from 'react-native-config';
import {getGenericPassword} from 'react-native-keychain';
// Compiling the screens here keeps that time out of the test's timeout.
import '../../src/App';
import {createStateStorage} from '../../src/store/persistence/stateStorage';
import {rootReducer} from '../../src/store/rootReducer';
import {signedIn} from '../../src/store/session/sessionSlice';

const GYM = {
  id: 'gym-1',
  lat: 52.52,
  lng: 13.4,
  radiusM: 100,
  autoRecord: true,
};

const stateStorage = createStateStorage(createAsyncStorage('gym-check-friend'));
const uploadedVisits = [];

/** Accepts visits and answers 503 to every other request. */
const server = createServer(async (request, response) => {
  if (request.method !== 'PUT' || !request.url.startsWith('/visits/')) {
    response.writeHead(503).end();
    return;
  }
  const visit = {id: request.url.split('/').pop(), ...(await json(request))};
  uploadedVisits.push(visit);
  response.end(JSON.stringify({...visit, state: 'open', minutes: null}));
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

/** Starts the process of a signed-in Android phone with one gym and no activity. */
async function launchHeadless() {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  Config.API_URL = `http://127.0.0.1:${server.address().port}`;
  getGenericPassword.mockResolvedValue({password: 'token-1'});
  await stateStorage.writeState({
    ...rootReducer(undefined, signedIn({id: 'user-1', handle: 'sam'})),
    gyms: [GYM],
  });
  Platform.OS = 'android';
  AppState.currentState = 'background';
  NativeModules.AndroidWidget = {getWidgetInfo: async () => []};

  require('../../index');
  return BackgroundGeolocation.registerHeadlessTask.mock.lastCall[0];
}

test('index.js stores and uploads a visit from a headless geofence event', async () => {
  jest.useFakeTimers({
    now: new Date('2027-03-08T17:04:00Z'),
    doNotFake: ['nextTick', 'setImmediate'],
  });
  const runHeadlessTask = await launchHeadless();
  const start = '2027-03-08T17:00:00.000Z';

  await runHeadlessTask({
    name: 'geofence',
    params: {identifier: 'gym-1', action: 'ENTER', timestamp: start},
  });

  const expected = [{gymId: 'gym-1', start, end: null, source: 'auto'}];
  expect((await stateStorage.readState()).visits).toMatchObject(expected);
  expect(uploadedVisits).toMatchObject(expected);
});
