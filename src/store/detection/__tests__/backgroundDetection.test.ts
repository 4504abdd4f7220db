import {DISTANT_POSITION, GYM_POSITION} from '../../../../dev/fakes/positions';
import {parseTimeOfDay} from '../../../../test/support/recordFields';
import {
  startServer,
  startSignedInPhone,
  waitUntil,
} from '../../../../test/support/testPhone';
import {deleteGym, saveGym} from '../../gyms/gymThunks';
import {selectNextNotice} from '../../noticesSlice';
import {discardToken} from '../../session/tokenThunks';
import {refreshApp} from '../../sync/refreshThunks';
import {selectAllVisits, selectVisits} from '../../visits/visitsSlice';

const LOCKED_PHONE = {isForeground: false, supportsInstantAlerts: false};
const CAR_PARK_POSITION = {...GYM_POSITION, lat: GYM_POSITION.lat + 0.0015};

let server;
let sam;
let gym;
let phone;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
  gym = await sam.addGym();
  phone = await startSignedInPhone(server, sam, LOCKED_PHONE);
});

async function stayAtGym(minutes) {
  await phone.location.enterGym();
  await phone.advanceClock(minutes);
}

/** Ends the process, and starts a new one at `time` with these native events stored. */
async function relaunchAt(time, ...actions) {
  actions.forEach(action =>
    phone.location.storeEvent(action, gym.id, parseTimeOfDay(time)),
  );
  await server.setTime(parseTimeOfDay(time));
  phone = await phone.restartProcess();
  await phone.dispatch(refreshApp());
}

describe('a terminated process', () => {
  test('finishes its dwell and visit when the exit relaunches it', async () => {
    await stayAtGym(1);
    phone.location.setCoordinate(DISTANT_POSITION);

    await relaunchAt('19:00', 'exit');

    expect(await sam.listItems('/visits')).toMatchObject([{minutes: 60}]);
  });

  test('processes stored events oldest first and deletes them', async () => {
    phone.location.storeEvent('exit', gym.id, parseTimeOfDay('18:45'));
    phone.location.storeEvent('enter', gym.id, parseTimeOfDay('18:00'));

    await relaunchAt('20:00');

    expect(await sam.listItems('/visits')).toMatchObject([{minutes: 45}]);
    expect(await phone.geofencing.listEvents()).toEqual([]);
  });

  test('keeps a visit open when a re-entry at the edge of the region relaunches it', async () => {
    await stayAtGym(20);
    await phone.location.moveTo(CAR_PARK_POSITION);

    await relaunchAt('18:25', 'enter');

    expect(await sam.listItems('/visits')).toMatchObject([{state: 'open'}]);
  });

  test('does not replay an event that it processed but did not delete', async () => {
    jest.spyOn(phone.geofencing, 'deleteEvents').mockResolvedValue();
    await stayAtGym(40);
    phone.location.setCoordinate(DISTANT_POSITION);
    await phone.backgroundFetch.runTask();

    await relaunchAt('20:00');

    expect(await sam.listItems('/visits')).toMatchObject([{minutes: 40}]);
  });
});

describe('with a full disk', () => {
  beforeEach(async () => {
    jest
      .spyOn(phone.storage, 'setMany')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    await stayAtGym(4);
  });

  test('the arrival is uploaded and the user is told', async () => {
    expect(await sam.listItems('/visits')).toMatchObject([{state: 'open'}]);
    expect(phone.select(selectNextNotice)).toContain('Is its storage full?');
  });

  test('the next process replays the entry into the same visit', async () => {
    await relaunchAt('19:00', 'exit');

    expect(await sam.listItems('/visits')).toMatchObject([{minutes: 60}]);
    expect(phone.select(selectAllVisits)).toHaveLength(1);
  });
});

describe('a visit that has ended is never uploaded as open', () => {
  test('when it began and ended offline', async () => {
    await phone.network.setOnline(false);
    await stayAtGym(45);
    await phone.location.leaveGym();
    const putVisit = jest.spyOn(phone.api, 'putVisit');

    await phone.network.setOnline(true);

    expect(putVisit.mock.calls).toMatchObject([[{minutes: 45}]]);
  });

  test('when the connection returns before its stored exit is delivered', async () => {
    await phone.network.setOnline(false);
    await stayAtGym(45);
    phone.location.storeEvent('exit', gym.id);
    const putVisit = jest.spyOn(phone.api, 'putVisit');

    await phone.network.setOnline(true);

    expect(putVisit.mock.calls).toMatchObject([[{minutes: 45}]]);
  });

  test('when the dwell timer fires after a missed exit', async () => {
    await phone.location.enterGym();
    phone.location.setCoordinate(DISTANT_POSITION);
    const putVisit = jest.spyOn(phone.api, 'putVisit');

    await phone.advanceClock(45);

    expect(putVisit.mock.calls).toMatchObject([[{minutes: 45}]]);
  });
});

describe('positions', () => {
  test('a failed request counts as inside', async () => {
    jest
      .spyOn(phone.position, 'getBackgroundPosition')
      .mockRejectedValue(new Error('Location error'));

    await stayAtGym(3);

    expect(await sam.listItems('/visits')).toMatchObject([{state: 'open'}]);
  });

  test('a missing one does not overrule a slower one that is outside', async () => {
    await phone.location.enterGym();
    jest
      .spyOn(phone.position, 'getBackgroundPosition')
      .mockResolvedValue(null)
      .mockImplementationOnce(
        () =>
          new Promise(resolve =>
            setImmediate(resolve, {...CAR_PARK_POSITION, accuracyM: 5}),
          ),
      );

    await Promise.all([
      phone.clock.setTime(parseTimeOfDay('18:03')),
      phone.location.runTask(),
    ]);

    expect(phone.select(selectVisits)).toEqual([]);
  });

  test('one outside restarts the dwell and requests a wake-up for its end', async () => {
    await phone.location.enterGym();
    phone.location.setCoordinate(CAR_PARK_POSITION);

    await phone.advanceClock(3);

    expect(phone.backgroundFetch.wakeUps).toEqual([
      {reason: 'dwell', delayMs: 180000},
    ]);
  });

  test('none is written to the app’s storage', async () => {
    const setMany = jest.spyOn(phone.storage, 'setMany');
    await phone.location.moveTo({...GYM_POSITION, lat: 53.543712});

    await phone.advanceClock(4);

    expect(phone.select(selectVisits)).toHaveLength(1);
    expect(JSON.stringify(setMany.mock.calls)).not.toContain('53.543712');
  });
});

test('a visit while the session has expired is uploaded after the sign-in', async () => {
  await phone.dispatch(discardToken());
  await stayAtGym(45);
  await phone.location.leaveGym();

  await phone.signIn(sam);

  expect(await sam.listItems('/visits')).toMatchObject([{minutes: 45}]);
});

test('two phones in one bag record one visit', async () => {
  const secondPhone = await startSignedInPhone(server, sam, LOCKED_PHONE);
  await secondPhone.clock.setTime(parseTimeOfDay('18:00:05'));
  await secondPhone.location.enterGym();
  await stayAtGym(45);
  await secondPhone.advanceClock(45);

  await secondPhone.location.leaveGym();
  await phone.location.leaveGym();
  await secondPhone.dispatch(refreshApp());

  expect(await sam.listItems('/visits')).toMatchObject([{minutes: 45}]);
  expect(secondPhone.select(selectVisits)).toMatchObject([{minutes: 45}]);
});

describe('the keep-alive', () => {
  test('runs from the entry until an exit during the dwell', async () => {
    await stayAtGym(2);
    expect(phone.location.isKeepAliveEnabled()).toBe(true);

    await phone.location.leaveGym();

    expect(phone.location.isKeepAliveEnabled()).toBe(false);
  });

  test('lasts until the arrival is uploaded, also behind another write', async () => {
    await stayAtGym(200);
    phone.location.storeEvent('enter', gym.id);
    await phone.location.runTask();
    const {putVisit} = phone.api;
    const uploads = [];
    jest.spyOn(phone.api, 'putVisit').mockImplementation(visit => {
      uploads.push([visit.state, phone.location.isKeepAliveEnabled()]);
      return putVisit(visit);
    });

    await phone.advanceClock(3);

    expect(uploads).toEqual([
      ['closed', true],
      ['open', true],
    ]);
    expect(phone.location.isKeepAliveEnabled()).toBe(false);
  });

  test('ends after the first failed upload', async () => {
    await phone.network.setOnline(false);

    await stayAtGym(3);

    expect(phone.location.isKeepAliveEnabled()).toBe(false);
  });
});

describe('a geofence', () => {
  const waitForGeofences = expected =>
    waitUntil(async () =>
      expect(await phone.geofencing.listGeofences()).toMatchObject(expected),
    );

  test('is not registered again after a rename or a refresh', async () => {
    const addGeofence = jest.spyOn(phone.geofencing, 'addGeofence');

    await phone.dispatch(saveGym(gym.id, {...gym, name: 'Harbor Gym'}));
    await phone.dispatch(refreshApp());

    await waitForGeofences([{gymId: gym.id}]);
    expect(addGeofence).not.toHaveBeenCalled();
  });

  test('is registered at launch if the system lost it', async () => {
    await phone.geofencing.removeGeofence(gym.id);

    phone = await phone.restartProcess();

    await waitForGeofences([{gymId: gym.id}]);
  });

  test('follows a changed radius', async () => {
    await phone.dispatch(saveGym(gym.id, {...gym, radiusM: 250}));

    await waitForGeofences([{radiusM: 250}]);
  });

  test.each([
    ['deleted', () => deleteGym(gym.id)],
    ['switched off', () => saveGym(gym.id, {...gym, autoRecord: false})],
  ])('is removed when its gym is %s', async (_name, changeGym) => {
    await phone.dispatch(changeGym());

    await waitForGeofences([]);
  });

  test.each([
    {locationAlways: 'denied'},
    {isLocationPrecise: false},
    {isLocationServiceEnabled: false},
  ])('is removed within the task that reports %j', async change => {
    await phone.permissions.setState(change);

    expect(await phone.geofencing.listGeofences()).toEqual([]);
  });

  test('stays, and the state loads, when the permissions cannot be read', async () => {
    const checkPermissions = () => Promise.reject(new Error('Not ready'));

    phone = await phone.restartProcess({
      services: {permissions: {...phone.permissions, checkPermissions}},
    });
    await phone.dispatch(refreshApp());
    await stayAtGym(4);

    expect(await sam.listItems('/visits')).toMatchObject([{state: 'open'}]);
  });
});
