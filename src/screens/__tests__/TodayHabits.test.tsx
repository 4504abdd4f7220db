import {screen, waitFor} from '@testing-library/react-native';
import {
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support/renderApp';
import {startServer, startSignedInPhone} from '../../../test/support/testPhone';
import {enterTime} from '../../../test/support/visitForm';

const CELEBRATION = 'Weekly goal reached!';
const QUESTION = 'When did you leave?';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam', {weeklyGoalDays: 1});
});

async function openToday() {
  const phone = await startSignedInPhone(server, sam);
  renderApp(phone);
  await screen.findByText('Hi, Sam');
  return phone;
}

async function checkIn() {
  await pressButton('Check in');
  await screen.findByText('At the gym now');
}

function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

test('shows the week streak of someone with no daily streak', async () => {
  await sam.addVisit('2027-02-24T07:00+01:00', '2027-02-24T08:00+01:00');
  await sam.addVisit('2027-03-03T07:00+01:00', '2027-03-03T08:00+01:00');

  await openToday();

  expect(await screen.findByText('2-week streak')).toBeOnTheScreen();
});

describe('goal celebration', () => {
  async function reachGoal(phone) {
    await checkIn();
    await phone.advanceClock(10);
    return screen.findByText(CELEBRATION);
  }

  test('ends by itself', async () => {
    const phone = await openToday();
    await reachGoal(phone);

    await phone.advanceClock(0.1);

    await waitForRemoval(CELEBRATION);
  });

  test('is not repeated after a restart', async () => {
    const phone = await openToday();
    await reachGoal(phone);
    screen.unmount();

    renderApp(await phone.restartProcess());

    await screen.findByText('1-week streak');
    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });

  test('is left out for a goal that the restored history meets', async () => {
    await sam.addVisit('2027-03-08T07:00+01:00', '2027-03-08T08:00+01:00');

    await openToday();

    await screen.findByText('1-week streak');
    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });

  test('appears again in the next week', async () => {
    await sam.addVisit('2027-03-08T07:00+01:00', '2027-03-08T08:00+01:00');
    const phone = await openToday();

    await phone.advanceClock(7 * 24 * 60);

    expect(await reachGoal(phone)).toBeOnTheScreen();
  });

  test('waits for the app to return to the foreground', async () => {
    const phone = await openToday();
    await checkIn();
    await phone.lifecycle.setForeground(false);
    await phone.advanceClock(10);
    await phone.backgroundFetch.runTask();
    await screen.findByText('1-week streak');
    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();

    await phone.lifecycle.setForeground(true);

    expect(await screen.findByText(CELEBRATION)).toBeOnTheScreen();
  });

  test('waits for Today to be the visible tab', async () => {
    const phone = await openToday();
    await checkIn();
    await pressTab('Stats');
    await phone.advanceClock(10);
    await screen.findByText('Weekly minutes');
    await phone.advanceClock(1);

    await pressTab('Today');

    expect(await screen.findByText(CELEBRATION)).toBeOnTheScreen();
  });
});

describe('a visit closed by the 6-hour cap', () => {
  beforeEach(async () => {
    await sam.addVisit('2027-03-08T12:30+01:00', null);
    const phone = await openToday();
    await phone.advanceClock(60);
    await screen.findByText(QUESTION);
  });

  test('takes a corrected end', async () => {
    await pressButton('Set the time');
    await enterTime('End', '13:45');
    await pressButton('Save');

    expect(await screen.findByText('Gym · 12:30 – 13:45')).toBeOnTheScreen();
    await waitForRemoval(QUESTION);
  });

  test('keeps its end when confirmed', async () => {
    await pressButton('That’s right');

    await waitForRemoval(QUESTION);
    expect(screen.getByText('Gym · 12:30 – 18:30')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await pressButton('Delete visit');
    await pressButton('Delete');

    expect(await screen.findByText('Not yet today')).toBeOnTheScreen();
    await waitForRemoval(QUESTION);
  });
});
