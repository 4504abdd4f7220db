import {screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../test/support/renderApp';
import {startServer, startSignedInPhone} from '../../../test/support/testPhone';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
});

async function openToday() {
  const phone = await startSignedInPhone(server, sam);
  renderApp(phone);
  await screen.findByText('Hi, Sam');
  return phone;
}

describe('status card', () => {
  test('names the gym before the first visit', async () => {
    await sam.addGym({name: 'Harbor Fitness'});

    await openToday();

    expect(
      await screen.findByText('We’ll check you in at Harbor Fitness'),
    ).toBeOnTheScreen();
  });

  test('counts the dwell down after an entry', async () => {
    await sam.addGym();
    const phone = await openToday();

    await phone.location.enterGym();
    await phone.advanceClock(1);

    expect(await screen.findByText('2:00')).toBeOnTheScreen();
  });

  test('times a manual check-in offline and with no gym', async () => {
    const phone = await openToday();
    await phone.network.setOnline(false);

    await pressButton('Check in');
    await screen.findByText('At the gym now');
    await phone.advanceClock(65);

    expect(await screen.findByText('1:05:00')).toBeOnTheScreen();
  });

  test('explains a stay that is too short to count', async () => {
    await sam.addVisit('2027-03-08T17:54:00+01:00', null);
    await openToday();

    await pressButton('Check out');

    expect(
      await screen.findByText('Visits count from 10 minutes'),
    ).toBeOnTheScreen();
  });

  test('adds up the visits of the day', async () => {
    await sam.addVisit(
      '2027-03-08T07:00:00+01:00',
      '2027-03-08T07:30:00+01:00',
    );
    await sam.addVisit(
      '2027-03-08T12:00:00+01:00',
      '2027-03-08T12:45:00+01:00',
    );

    await openToday();

    expect(await screen.findByText('75')).toBeOnTheScreen();
  });
});

describe('friend list', () => {
  test('invites a new member to add friends', async () => {
    await openToday();

    expect(await screen.findByText('No friends yet.')).toBeOnTheScreen();
  });

  test('explains that a follow is not returned yet', async () => {
    await sam.followUser(await server.createAccount('maya'));

    await openToday();

    expect(
      await screen.findByText('Waiting for a follow back'),
    ).toBeOnTheScreen();
  });

  test('sorts by latest arrival, then visited, then not yet', async () => {
    await server.createFriend(sam, 'aiko');
    const [ben, cleo, dana] = await Promise.all(
      ['ben', 'cleo', 'dana'].map(handle => server.createFriend(sam, handle)),
    );
    await ben.addVisit(
      '2027-03-08T07:00:00+01:00',
      '2027-03-08T07:30:00+01:00',
    );
    await cleo.addVisit('2027-03-08T17:00:00+01:00', null);
    await dana.addVisit('2027-03-08T17:30:00+01:00', null);

    await openToday();

    const names = await screen.findAllByText(/^(Aiko|Ben|Cleo|Dana)$/);
    expect(names.map(name => name.props.children)).toEqual([
      'Dana',
      'Cleo',
      'Ben',
      'Aiko',
    ]);
  });

  test('advances a friend’s minutes with no connection', async () => {
    const maya = await server.createFriend(sam, 'maya');
    await maya.addVisit('2027-03-08T17:50:00+01:00', null);
    const phone = await openToday();

    await phone.network.setOnline(false);
    await phone.advanceClock(5);

    expect(
      await screen.findByLabelText('Maya, At the gym since 17:50, 15 min'),
    ).toBeOnTheScreen();
  });

  test.each([
    {offlineMinutes: 30, expected: 'Last updated 18:00'},
    {offlineMinutes: 48 * 60, expected: 'Last updated 8 Mar at 18:00'},
  ])(
    'shows "$expected" after $offlineMinutes minutes offline',
    async ({offlineMinutes, expected}) => {
      await server.createFriend(sam, 'maya');
      const phone = await openToday();

      await phone.network.setOnline(false);
      await phone.advanceClock(offlineMinutes);

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );
});

test('reminds a user whose sharing is paused', async () => {
  await sam.sendRequest('PUT', '/me', {sharingPaused: true});

  await openToday();

  expect(await screen.findByText('Sharing is paused')).toBeOnTheScreen();
});
