import {expect, test} from 'vitest';
import {getOutcome} from './support/client.ts';
import {putVisit, toTimestamp} from './support/fixtures.ts';
import {startWithFriends, startWithUser} from './support/testServer.ts';

test('the own status is derived from visits', async () => {
  const {ada} = await startWithUser();
  await putVisit(ada, '07:00', '07:40');
  await putVisit(ada, '19:45', null);

  expect(await ada.getBody('/status')).toEqual({
    userId: ada.id,
    localDate: '2027-03-08',
    state: 'atGym',
    since: toTimestamp('19:45'),
    minutesToday: 55,
    updatedAt: toTimestamp('20:00'),
    expiresAt: toTimestamp('00:00', '2027-03-09'),
  });
});

test.each([
  ['18:05', toTimestamp('23:59'), {state: 'visited', minutesToday: 65}],
  [
    '18:05',
    toTimestamp('00:01', '2027-03-09'),
    {state: 'none', minutesToday: 0, localDate: '2027-03-09'},
  ],
  [null, toTimestamp('20:30'), {state: 'atGym', minutesToday: 210}],
  [null, toTimestamp('23:00'), {state: 'visited', minutesToday: 360}],
])(
  "a friend's visit from 17:00 to %s reads at %s as %j",
  async (endTime, now, expected) => {
    const {server, ada, ben} = await startWithFriends();
    await putVisit(ben, '17:00', endTime);

    server.setTime(now);

    expect(await ada.getItems('/friends/status')).toMatchObject([expected]);
  },
);

test('a friend stays at the gym across midnight', async () => {
  const {server, ada, ben} = await startWithFriends();
  await putVisit(ben, '20:00', null);

  server.setTime(toTimestamp('00:30', '2027-03-09'));

  expect(await ada.getItems('/friends/status')).toMatchObject([
    {state: 'atGym', localDate: '2027-03-08', minutesToday: 270},
  ]);
});

test('a visit that a fast clock dated tomorrow counts once that date begins', async () => {
  const {server, ada, ben} = await startWithFriends();
  await putVisit(ben, '00:05', '00:50', {localDate: '2027-03-09'});

  server.setTime(toTimestamp('08:00', '2027-03-09'));

  expect(await ada.getItems('/friends/status')).toMatchObject([
    {state: 'visited', localDate: '2027-03-09', minutesToday: 45},
  ]);
});

test("an expired status moves to the date of its owner's time zone", async () => {
  const {server, ada, ben} = await startWithFriends();
  await ben.put('/status', {timeZone: 'America/New_York'});

  server.setTime('2027-03-11T03:00:00.000Z');

  expect(await ada.getItems('/friends/status')).toMatchObject([
    {localDate: '2027-03-10', expiresAt: '2027-03-11T05:00:00.000Z'},
  ]);
});

test('a status expires at midnight in the zone that its owner last reported', async () => {
  const {ada, ben} = await startWithFriends();
  await ben.put('/status', {timeZone: 'America/New_York'});

  await putVisit(ben, '07:00', '08:00', {timeZone: 'Europe/Berlin'});

  expect(await ada.getItems('/friends/status')).toMatchObject([
    {state: 'visited', expiresAt: '2027-03-09T05:00:00.000Z'},
  ]);
});

test('refuses an unknown time zone', async () => {
  const {ada} = await startWithUser();

  expect(getOutcome(await ada.put('/status', {timeZone: 'Mars/Olympus'}))).toBe(
    '400 invalid_request',
  );
});
