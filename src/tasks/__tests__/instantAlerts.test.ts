import {setImmediate as flushPromises} from 'node:timers/promises';
import {startConnectedPhone} from '../../../test/support/connectedPhone';
import {deferNextResult} from '../../../test/support/deferResult';
import {
  startServer,
  startSignedInPhone,
  waitUntil,
} from '../../../test/support/testPhone';
import {requestPermission} from '../../store/device/deviceThunks';
import {preferencesChanged} from '../../store/preferencesSlice';
import {signOut} from '../../store/session/sessionThunks';
import {updateUser} from '../../store/session/userThunks';
import {selectIsLiveConnected} from '../../store/sync/connectionSlice';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
});

function setInstantAlerts(phone, isInstantAlertsEnabled) {
  phone.dispatch(preferencesChanged({isInstantAlertsEnabled}));
}

test('starts once notifications are allowed', async () => {
  const phone = await startSignedInPhone(server, sam, {
    permissions: {notifications: 'denied'},
  });
  expect(phone.instantAlerts.isRunning()).toBe(false);

  await phone.dispatch(requestPermission('notifications'));

  await waitUntil(() => expect(phone.instantAlerts.isRunning()).toBe(true));
});

test('waits for the foreground before it starts', async () => {
  const phone = await startSignedInPhone(server, sam, {isForeground: false});
  expect(phone.instantAlerts.isRunning()).toBe(false);

  await phone.lifecycle.setForeground(true);

  expect(phone.instantAlerts.isRunning()).toBe(true);
});

test('keeps running in the background', async () => {
  const phone = await startSignedInPhone(server, sam);

  await phone.lifecycle.setForeground(false);

  expect(phone.instantAlerts.isRunning()).toBe(true);
});

test.each([
  ['its switch is turned off', phone => setInstantAlerts(phone, false)],
  [
    'the master switch is turned off',
    phone => phone.dispatch(updateUser({notifyMaster: false})),
  ],
  [
    'the permission is revoked',
    phone => phone.permissions.setState({notifications: 'blocked'}),
  ],
  ['the user signs out', phone => phone.dispatch(signOut())],
])('stops, with its socket, when %s', async (_description, causeChange) => {
  const phone = await startConnectedPhone(server, sam);
  await phone.lifecycle.setForeground(false);

  await causeChange(phone);

  await waitUntil(() => expect(phone.instantAlerts.isRunning()).toBe(false));
  expect(phone.select(selectIsLiveConnected)).toBe(false);
});

test('defers a stop until an unfinished start has completed', async () => {
  const phone = await startSignedInPhone(server, sam);
  setInstantAlerts(phone, false);
  const start = deferNextResult(phone.instantAlerts, 'start');
  setInstantAlerts(phone, true);
  await start.completion;

  setInstantAlerts(phone, false);
  await flushPromises();
  expect(phone.instantAlerts.isRunning()).toBe(true);
  start.releaseResult();

  await waitUntil(() => expect(phone.instantAlerts.isRunning()).toBe(false));
});
