/** @jest-environment node */
import '../../src/services/device/__tests__/mockNativeLibraries';
import {createStateStorage} from '../../src/store/persistence/stateStorage';
import {rootReducer} from '../../src/store/rootReducer';
import {signedIn} from '../../src/store/session/sessionSlice';
import {parseTimeOfDay} from '../support/recordFields';
import {startServer} from '../support/testPhone';

// index.js compiles every screen when it is first loaded.
jest.setTimeout(240_000);

let sam;
let gym;
let session;
let server;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
  gym = await sam.addGym();
  session = await server.createSession(sam.email);
  // No timer fires, as in a suspended process. Real ones would outlive the test, like the app.
  jest.useFakeTimers({
    now: parseTimeOfDay('18:00'),
    doNotFake: ['nextTick', 'setImmediate'],
  });
});

function createTrigger(action, time) {
  return {
    identifier: gym.id,
    action,
    timestamp: parseTimeOfDay(time).toISOString(),
  };
}

/** Runs index.js on a signed-in phone, in the background and with no screen mounted. */
async function launchApp(platform, nativeRecords = []) {
  jest.resetModules();
  const {AppState, NativeModules, Platform} = require('react-native');
  const {
    createAsyncStorage,
  } = require('@react-native-async-storage/async-storage');
  const geolocation = require('react-native-background-geolocation').default;
  const storage = createAsyncStorage('gym-check-friend');
  await createStateStorage(storage).writeState({
    ...rootReducer(undefined, signedIn(session.user)),
    gyms: [gym],
  });
  require('react-native-config').API_URL = server.url;
  require('react-native-keychain').getGenericPassword.mockResolvedValue({
    password: session.token,
  });
  geolocation.state.records = nativeRecords;
  Platform.OS = platform;
  AppState.currentState = 'background';
  NativeModules.AndroidWidget = {getWidgetInfo: async () => []};
  NativeModules.WidgetBridge = {publishSnapshot: jest.fn()};

  require('../../index');
  return {
    geolocation,
    readStoredVisits: async () =>
      (await createStateStorage(storage).readState()).visits,
  };
}

test('Android’s headless task stores and uploads a visit from arrival to exit', async () => {
  const {geolocation, readStoredVisits} = await launchApp('android');
  const [runHeadlessTask] = geolocation.registerHeadlessTask.mock.lastCall;
  async function deliverEvent(action, time) {
    jest.setSystemTime(parseTimeOfDay(time));
    await runHeadlessTask({
      name: 'geofence',
      params: createTrigger(action, time),
    });
  }

  await deliverEvent('ENTER', '18:00');
  await deliverEvent('DWELL', '18:03');
  expect(await sam.listItems('/visits')).toMatchObject([{state: 'open'}]);
  await deliverEvent('EXIT', '19:05');

  const expected = [{gymId: gym.id, source: 'auto', minutes: 65}];
  expect(await readStoredVisits()).toMatchObject(expected);
  expect(await sam.listItems('/visits')).toMatchObject(expected);
});

test('an iOS relaunch replays a stored entry and uploads the visit within its background task', async () => {
  jest.setSystemTime(parseTimeOfDay('19:05'));
  const {geolocation, readStoredVisits} = await launchApp('ios', [
    {uuid: 'record-1', geofence: createTrigger('ENTER', '18:00')},
  ]);
  const [handleGeofence] = geolocation.onGeofence.mock.lastCall;

  handleGeofence(createTrigger('EXIT', '19:05'));
  await new Promise(resolve =>
    geolocation.stopBackgroundTask.mockImplementation(resolve),
  );

  expect(await readStoredVisits()).toMatchObject([{minutes: 65}]);
  expect(await sam.listItems('/visits')).toMatchObject([{minutes: 65}]);
  expect(geolocation.state.records).toEqual([]);
});
