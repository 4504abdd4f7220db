import {screen} from '@testing-library/react-native';
import {
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support/renderApp';
import {
  startPhone,
  startServer,
  startSignedInPhone,
} from '../../../test/support/testPhone';
import {RequestError} from '../../domain/requestError';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
});

async function openStats(phone?) {
  renderApp(phone ?? (await startSignedInPhone(server, sam)));
  await pressTab('Stats');
}

test('replaces the first-run invitation once a visit is added', async () => {
  await openStats();

  await pressButton('Add today’s visit');
  await pressButton('Save');

  expect(
    await screen.findByLabelText('Total this month: 60 min'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('It starts with one visit')).toBeNull();
});

test('marks a day with a diary entry', async () => {
  await sam.addDiaryEntry('2027-03-03', {text: 'Stretching'});

  await openStats();

  expect(
    await screen.findByLabelText('Wednesday 3 March, no visit, diary entry'),
  ).toBeOnTheScreen();
});

test('disables a future day', async () => {
  await openStats();

  expect(await screen.findByLabelText('Tuesday 9 March')).toBeDisabled();
});

describe('with 45 minutes on 2 February and 75 minutes on 8 March', () => {
  beforeEach(async () => {
    await sam.addVisit('2027-02-02T07:00+01:00', '2027-02-02T07:45+01:00');
    await sam.addVisit('2027-03-08T07:00+01:00', '2027-03-08T08:15+01:00');
  });

  test('shows the totals of the month shown', async () => {
    await openStats();

    await pressButton('Previous month');

    expect(
      await screen.findByLabelText('Total in February: 45 min'),
    ).toBeOnTheScreen();
  });

  test('returns to this month', async () => {
    await openStats();
    await pressButton('Previous month');

    await pressButton('Back to this month');

    expect(await screen.findByText('March 2027')).toBeOnTheScreen();
  });

  test('shows the dates of a tapped week', async () => {
    await openStats();

    await pressButton('1 – 7 Feb: 45 minutes');

    expect(await screen.findByText('1 – 7 Feb · 1 visit')).toBeOnTheScreen();
  });

  test('shows the time statistics after a restart without a connection', async () => {
    const phone = await startSignedInPhone(server, sam);
    await phone.network.setOnline(false);

    await openStats(await phone.restartProcess());

    expect(
      await screen.findByLabelText('Average visit: 60 min'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('All time: 2 h')).toBeOnTheScreen();
    expect(
      screen.getByText('30 min more than the same days last month'),
    ).toBeOnTheScreen();
  });

  test('restores the history on a retry after a server error', async () => {
    const phone = await startPhone(server);
    const listVisits = jest
      .spyOn(phone.api, 'listVisits')
      .mockRejectedValue(new RequestError('internal_error', 500));
    await phone.signIn(sam);
    await openStats(phone);
    await screen.findByText(
      'Something went wrong on our side. Try again in a moment.',
    );

    listVisits.mockRestore();
    await pressButton('Try again');

    expect(await screen.findByLabelText('Total visits: 2')).toBeOnTheScreen();
  });
});
