import './mockNativeLibraries';
import {Platform} from 'react-native';
import library from 'react-native-background-geolocation';
import {createBackgroundLocation} from '../backgroundGeolocation';
import {createBackgroundGeolocationMock} from './backgroundGeolocationMock';

const COORDS = {latitude: 52.52, longitude: 13.4, accuracy: 12};
const ENTRY = {
  identifier: 'gym-1',
  action: 'ENTER',
  timestamp: '2027-03-08T17:00:00.000Z',
};
const ENTRY_RECORD = {uuid: 'record-1', coords: COORDS, geofence: ENTRY};
const ENTRY_ID = 'gym-1/enter/2027-03-08T17:00:00.000Z';
const GEOFENCE = {gymId: 'gym-1', lat: 52.52, lng: 13.4, radiusM: 100};

function createAdapter(platform = 'ios') {
  Platform.OS = platform;
  Object.assign(library, createBackgroundGeolocationMock());
  const task = jest.fn(async () => {});
  const adapter = createBackgroundLocation({recordError: jest.fn()});
  adapter.geofencing.registerTask(task);
  return {
    ...adapter,
    task,
    emitGeofence: library.onGeofence.mock.lastCall[0],
    runHeadlessTask: library.registerHeadlessTask.mock.lastCall[0],
  };
}

test('lists a stored event without its coordinates', async () => {
  const {geofencing} = createAdapter();
  library.state.records = [ENTRY_RECORD];

  expect(await geofencing.listEvents()).toEqual([
    {id: ENTRY_ID, gymId: 'gym-1', action: 'enter', timestamp: ENTRY.timestamp},
  ]);
});

test.each([
  ['before', []],
  ['after', [ENTRY_RECORD]],
])('lists once an event that fires %s it is stored', async (_, records) => {
  const {geofencing, emitGeofence} = createAdapter();
  library.state.records = records;

  emitGeofence(ENTRY);

  expect(await geofencing.listEvents()).toMatchObject([{id: ENTRY_ID}]);
});

test('destroys a record that is stored after its event was deleted', async () => {
  const {geofencing, emitGeofence} = createAdapter();
  emitGeofence(ENTRY);
  await geofencing.deleteEvents([ENTRY_ID]);
  library.state.records = [ENTRY_RECORD];

  expect(await geofencing.listEvents()).toEqual([]);
  expect(library.state.records).toEqual([]);
});

test('deletes only the records of the given events', async () => {
  const {geofencing} = createAdapter();
  const exitRecord = {uuid: 'record-2', geofence: {...ENTRY, action: 'EXIT'}};
  library.state.records = [ENTRY_RECORD, exitRecord];

  await geofencing.deleteEvents([ENTRY_ID]);

  expect(library.state.records).toEqual([exitRecord]);
});

test('destroys a stored position that belongs to no event', async () => {
  const {geofencing} = createAdapter();
  library.state.records = [{uuid: 'record-1', coords: COORDS}];

  await geofencing.listEvents();

  expect(library.state.records).toEqual([]);
});

test.each([
  ['geofence', 1],
  ['boot', 1],
  ['heartbeat', 0],
])('a headless %s event runs the task %i time(s)', async (name, callCount) => {
  const {task, runHeadlessTask} = createAdapter('android');

  await runHeadlessTask({name, params: ENTRY});

  expect(task).toHaveBeenCalledTimes(callCount);
});

test('reports a headless change of location access', async () => {
  const {locationAccess, runHeadlessTask} = createAdapter('android');
  const handler = jest.fn();
  locationAccess.onChange(handler);

  await runHeadlessTask({name: 'providerchange', params: {}});

  expect(handler).toHaveBeenCalledTimes(1);
});

test('ends the background task after the task fails', async () => {
  const {task, emitGeofence} = createAdapter();
  task.mockRejectedValue(new Error('Storage is unavailable'));
  const stoppedTaskId = new Promise(resolve =>
    library.stopBackgroundTask.mockImplementation(resolve),
  );

  emitGeofence(ENTRY);

  expect(await stoppedTaskId).toBe(7);
});

test('enlarges a small region and lists the radius that was requested', async () => {
  const {geofencing} = createAdapter();

  await geofencing.addGeofence(GEOFENCE);

  expect(library.state.geofences.get('gym-1').radius).toBe(200);
  expect(await geofencing.listGeofences()).toEqual([GEOFENCE]);
});

test.each([
  ['android', 180_000],
  ['ios', undefined],
])('on %s the native dwell delay is %s', async (platform, expected) => {
  await createAdapter(platform).geofencing.addGeofence(GEOFENCE);

  expect(library.state.geofences.get('gym-1').loiteringDelay).toBe(expected);
});

test('does not restart monitoring that is running', async () => {
  const {geofencing} = createAdapter();

  await geofencing.setMonitoringEnabled(true);
  await geofencing.setMonitoringEnabled(true);

  expect(library.startGeofences).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', [true, true], 1],
  ['ios', [true, false], 0],
  ['ios', [true, false, true], 1],
  ['android', [true], 0],
])(
  'on %s concurrent keep-alive calls %j leave %i position watch(es)',
  async (platform, calls, watchCount) => {
    const {geofencing} = createAdapter(platform);

    await Promise.all(calls.map(geofencing.setKeepAliveEnabled));

    expect(library.state.watchCount).toBe(watchCount);
  },
);

test('takes a background position without storing it', async () => {
  const {getBackgroundPosition} = createAdapter();
  library.getCurrentPosition.mockResolvedValue({coords: COORDS});

  const position = await getBackgroundPosition();

  expect(position).toEqual({lat: 52.52, lng: 13.4, accuracyM: 12});
  expect(library.getCurrentPosition.mock.lastCall[0].persist).toBe(false);
});

test('has no background position after a timeout', async () => {
  const {getBackgroundPosition} = createAdapter();
  library.getCurrentPosition.mockRejectedValue(408);

  expect(await getBackgroundPosition()).toBeNull();
});

test('requests no background position with only "while using"', async () => {
  const {getBackgroundPosition} = createAdapter();
  library.state.provider = {enabled: true, status: 4};

  await getBackgroundPosition();

  expect(library.getCurrentPosition).not.toHaveBeenCalled();
});
