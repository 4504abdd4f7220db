import {screen} from '@testing-library/react-native';
import {openEditor} from '../../../test/support/diaryEditor';
import {renderApp} from '../../../test/support/renderApp';
import {startServer, startSignedInPhone} from '../../../test/support/testPhone';

let server;
let sam;

beforeEach(async () => {
  server = await startServer({now: '2027-03-09T00:40:00+01:00'});
  sam = await server.createAccount('sam');
});

test.each([
  ['during', null],
  ['after', '2027-03-09T00:35:00+01:00'],
])(
  'offers the diary of the start date %s a visit across midnight',
  async (_phase, end) => {
    await sam.addVisit('2027-03-08T23:20:00+01:00', end);

    await openEditor(await startSignedInPhone(server, sam));

    expect(screen.getByText('Diary · 8 March')).toBeOnTheScreen();
  },
);

test('offers no diary without a counted visit today', async () => {
  await sam.addVisit('2027-03-08T18:00:00+01:00', '2027-03-08T19:00:00+01:00');
  await sam.addVisit('2027-03-09T00:10:00+01:00', '2027-03-09T00:15:00+01:00');

  renderApp(await startSignedInPhone(server, sam));

  await screen.findByText('Hi, Sam');
  expect(screen.queryByText(/your diary/)).not.toBeOnTheScreen();
});

test('summarizes today’s entry with each exercise named once', async () => {
  const exercises = ['Squat', 'Squat', 'Row'].map(name => ({
    name,
    sets: 3,
    reps: 5,
    weightKg: 60,
  }));
  await sam.addDiaryEntry('2027-03-09', {exercises});

  renderApp(await startSignedInPhone(server, sam));

  expect(await screen.findByText('Squat, Row')).toBeOnTheScreen();
});
