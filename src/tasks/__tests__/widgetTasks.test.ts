import {
  startConnectedPhone,
  SUSPENDED_PHONE,
} from '../../../test/support/connectedPhone';
import {
  startServer,
  startSignedInPhone,
  waitUntil,
} from '../../../test/support/testPhone';
import {signOut} from '../../store/session/sessionThunks';
import {updateUser} from '../../store/session/userThunks';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
  await server.createFriend(sam, 'maya', {displayName: 'Maya Chen'});
});

test('a push refreshes the widget before its handler finishes', async () => {
  const phone = await startSignedInPhone(server, sam, SUSPENDED_PHONE);
  await server.simulateArrival('maya');

  await phone.pushGateway.pollMessages();

  expect(phone.widget.getSnapshot().friends).toMatchObject([
    {label: 'Maya Chen', state: 'atGym'},
  ]);
});

test('a live change with no push refreshes the widget', async () => {
  await server.simulateArrival('maya');
  const phone = await startConnectedPhone(server, sam);
  await phone.advanceClock(40);

  await server.simulateDeparture('maya');

  await waitUntil(() =>
    expect(phone.widget.getSnapshot().friends).toMatchObject([
      {state: 'visited', minutesToday: 40},
    ]),
  );
});

test('background fetch renews the widget’s update time', async () => {
  const phone = await startSignedInPhone(server, sam, SUSPENDED_PHONE);
  await phone.advanceClock(15);

  await phone.backgroundFetch.runTask();

  expect(phone.widget.getSnapshot().updatedAt).toBe('2027-03-08T17:15:00.000Z');
});

test('initials only removes the names from the widget’s storage', async () => {
  const phone = await startSignedInPhone(server, sam);

  await phone.dispatch(updateUser({widgetInitialsOnly: true}));

  await waitUntil(() =>
    expect(phone.widget.getSnapshot().friends).toMatchObject([{label: 'MC'}]),
  );
  expect(JSON.stringify(phone.widget.getSnapshot())).not.toMatch(/maya/i);
});

test('a redraw by the launcher loads the current statuses', async () => {
  const phone = await startSignedInPhone(server, sam, SUSPENDED_PHONE);
  await server.simulateArrival('maya');

  await phone.widget.requestRedraw();

  expect(phone.widget.getSnapshot().friends).toMatchObject([{state: 'atGym'}]);
});

test('a redraw with no connection keeps the cached friends', async () => {
  const phone = await startSignedInPhone(server, sam, SUSPENDED_PHONE);
  await phone.network.setOnline(false);

  await phone.widget.requestRedraw();

  expect(phone.widget.getSnapshot()).toMatchObject({
    isOffline: true,
    friends: [{label: 'Maya Chen'}],
  });
});

test('sign-out clears the widget', async () => {
  const phone = await startSignedInPhone(server, sam);

  await phone.dispatch(signOut());

  expect(phone.widget.getSnapshot()).toBeNull();
});
