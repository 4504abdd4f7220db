import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support/renderApp';
import {
  startServer,
  startSignedInPhone,
  waitUntil,
} from '../../../test/support/testPhone';
import {pickTime} from '../../../test/support/visitForm';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
});

async function openDay(label = /^Monday 8 March,/) {
  const phone = await startSignedInPhone(server, sam);
  renderApp(phone);
  await pressTab('Stats');
  await pressButton(label);
  return phone;
}

function expectStoredVisits(expected) {
  return waitUntil(async () =>
    expect(await sam.listItems('/visits')).toMatchObject(expected),
  );
}

test('adds a visit at the chosen gym', async () => {
  await sam.addGym({name: 'Harbor Fitness'});
  await server.setTime(new Date('2027-03-08T18:01+01:00'));
  const gym = await sam.addGym({name: 'Boulder Barn'});
  await openDay();

  await pressButton('Add visit');
  await pressButton('Gym: Harbor Fitness');
  fireEvent.press(await screen.findByLabelText('Boulder Barn'));
  await pressButton('Save');

  await expectStoredVisits([{gymId: gym.id, source: 'manual', minutes: 60}]);
});

test('labels an end before the start as the next day', async () => {
  await openDay(/^Sunday 7 March,/);
  await pressButton('Add visit');

  await pickTime('Start', '23:20');
  await pickTime('End', '00:35');

  expect(
    await screen.findByLabelText('End, next day: 00:35'),
  ).toBeOnTheScreen();
});

test('clears the end’s error when a new start resolves it', async () => {
  await openDay();
  await pressButton('Add visit');
  await pickTime('End', '09:00');
  await pressButton('Save');
  await screen.findByText('The end must be after the start.');

  await pickTime('Start', '08:15');

  expect(await screen.findByText('Monday 8 March · 45 min')).toBeOnTheScreen();
});

test('keeps the zone, date, source and unchanged seconds of an edited visit', async () => {
  const fields = {
    timeZone: 'Asia/Kolkata',
    localDate: '2027-03-08',
    source: 'auto',
  };
  await sam.addVisit(
    '2027-03-08T00:20:25+05:30',
    '2027-03-08T01:10:00+05:30',
    fields,
  );
  await openDay();

  await pressButton(/^00:20 – 01:10/);
  await pickTime('End', '01:30');
  await pressButton('Save');

  await expectStoredVisits([
    {
      ...fields,
      start: '2027-03-07T18:50:25.000Z',
      end: '2027-03-07T20:00:00.000Z',
    },
  ]);
});

test('moves the start of an open visit without closing it', async () => {
  await sam.addVisit('2027-03-08T17:45+01:00', null);
  await openDay();

  await pressButton('17:45 – now, 15 min, Manual');
  await pickTime('Start', '17:00');
  await pressButton('Save');

  await expectStoredVisits([
    {start: '2027-03-08T16:00:00.000Z', state: 'open'},
  ]);
});

test('explains a discarded visit', async () => {
  await sam.addVisit('2027-03-08T07:00+01:00', '2027-03-08T07:08+01:00');

  await openDay();

  expect(
    await screen.findByText('Under 10 minutes, not counted'),
  ).toBeOnTheScreen();
});

test('deletes a visit after a confirmation', async () => {
  await sam.addVisit('2027-03-08T07:00+01:00', '2027-03-08T08:00+01:00');
  await openDay();

  await pressButton('Options for 07:00 – 08:00');
  await pressButton('Delete visit');
  await pressButton('Delete');

  await expectStoredVisits([]);
});

describe('a visit added offline', () => {
  let phone;

  beforeEach(async () => {
    phone = await openDay();
    await phone.network.setOnline(false);
    await pressButton('Add visit');
    await pressButton('Save');
    await screen.findByText('Not uploaded yet');
  });

  test('loses its mark once it is uploaded', async () => {
    await phone.network.setOnline(true);

    await waitFor(() =>
      expect(screen.queryByText('Not uploaded yet')).not.toBeOnTheScreen(),
    );
  });

  test('stays uncounted, with the reason, when the server refuses it', async () => {
    await sam.addVisit('2027-03-08T17:10+01:00', '2027-03-08T17:35+01:00');

    await phone.network.setOnline(true);

    expect(
      await screen.findByText('Not counted. It overlaps another visit.'),
    ).toBeOnTheScreen();
    expect(
      await screen.findByLabelText('At the gym: 25 min'),
    ).toBeOnTheScreen();
  });
});
