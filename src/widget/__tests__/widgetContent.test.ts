import {getWidgetContent} from '../widgetContent';
import {createSnapshot, createStatus, NOW} from './fixtures';

const BERLIN = {timeZone: 'Europe/Berlin', uses24HourClock: true};
const TWO_AT_GYM = [
  createStatus('Leo Martins', 'atGym', 48),
  createStatus('Maya Chen', 'atGym', 12),
];

function getSmallContent(snapshot, now = NOW) {
  return getWidgetContent(snapshot, 'small', new Date(now), BERLIN);
}

test('acceptance check 9: shows 2 and both names', () => {
  expect(getSmallContent(createSnapshot(TWO_AT_GYM))).toMatchObject({
    atGymCount: 2,
    rows: [
      {label: 'Maya Chen', state: 'atGym', statusText: '12 min'},
      {label: 'Leo Martins', state: 'atGym', statusText: '48 min'},
    ],
  });
});

test('acceptance check 9: stores no full name with initials only', () => {
  const snapshot = createSnapshot(TWO_AT_GYM, {initialsOnly: true});

  expect(JSON.stringify(snapshot)).not.toMatch(/Maya|Chen|Leo|Martins/);
});

test('acceptance check 9: announces initials with initials only', () => {
  const snapshot = createSnapshot(TWO_AT_GYM, {initialsOnly: true});

  expect(getSmallContent(snapshot).accessibilityLabel).toBe(
    '2 friends at the gym now. MC, at the gym, 12 minutes. LM, at the gym, 48 minutes. Updated 18:42',
  );
});

test('orders friends by status, then by name', () => {
  const snapshot = createSnapshot([
    createStatus('Aiko', 'none'),
    createStatus('Tom', 'visited', 40),
    createStatus('Émile', 'visited', 20),
    createStatus('Zoe', 'atGym', 5),
  ]);

  const {rows} = getWidgetContent(snapshot, 'medium', NOW, BERLIN);

  expect(rows.map(row => row.label)).toEqual(['Zoe', 'Émile', 'Tom', 'Aiko']);
});

test.each([
  ['small', 3],
  ['medium', 6],
])('the %s widget lists %i friends and counts all', (size, rowCount) => {
  const statuses = [...'ABCDEFGH'].map(name => createStatus(name, 'atGym'));

  const content = getWidgetContent(createSnapshot(statuses), size, NOW, BERLIN);

  expect(content.rows).toHaveLength(rowCount);
  expect(content.atGymCount).toBe(8);
});

test.each([
  ['visited', '2027-03-08T23:59+01:00', 'visited', '65 min'],
  ['visited', '2027-03-09T00:01+01:00', 'none', 'Not yet'],
  ['atGym', '2027-03-08T19:02+01:00', 'atGym', '85 min'],
  ['atGym', '2027-03-08T23:37+01:00', 'visited', '360 min'],
])('a stored %s status at %s is %s', (storedState, now, state, statusText) => {
  const snapshot = createSnapshot([createStatus('Maya', storedState, 65)]);

  expect(getSmallContent(snapshot, now).rows).toMatchObject([
    {state, statusText},
  ]);
});

test('dates the last update when offline since an earlier day', () => {
  const snapshot = createSnapshot(TWO_AT_GYM, {isOffline: true});

  expect(getSmallContent(snapshot, '2027-03-09T00:01+01:00').footer).toBe(
    'Offline · 8 Mar, 18:42',
  );
});

test.each([
  ['Sign in to see friends', null],
  ['No friends yet. Add some', createSnapshot([])],
  ['Looking for friends…', createSnapshot([], {updatedAt: null})],
  [
    'Go online to see friends',
    createSnapshot([], {updatedAt: null, isOffline: true}),
  ],
])('shows "%s" for the snapshot %j', (message, snapshot) => {
  expect(getSmallContent(snapshot).message).toBe(message);
});
