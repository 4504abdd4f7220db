import {expect, test} from 'vitest';
import {putVisit, RECORD_ID, toTimestamp} from './support/fixtures.ts';
import {connectLive} from './support/liveClient.ts';
import {startWithFriends, startWithStrangers} from './support/testServer.ts';

const FOLLOWS_CHANGED = {type: 'followsChanged'};
const STATUS_REMOVED = {type: 'statusRemoved'};

test("the snapshot holds each friend's status", async () => {
  const {ada, ben} = await startWithFriends();
  await putVisit(ben, '19:48', null);

  const {snapshot} = await connectLive(ada);

  expect(snapshot).toEqual({
    type: 'snapshot',
    items: [
      {
        userId: ben.id,
        displayName: 'Ben Cole',
        initials: 'BC',
        localDate: '2027-03-08',
        state: 'atGym',
        since: toTimestamp('19:48'),
        minutesToday: 12,
        updatedAt: toTimestamp('20:00'),
        expiresAt: toTimestamp('00:00', '2027-03-09'),
      },
    ],
  });
});

test('acceptance check 4: a status reaches /live only once the follow is mutual', async () => {
  const {ada, ben} = await startWithStrangers();
  await ada.put(`/follows/${ben.id}`, {});
  const live = await connectLive(ada);

  await putVisit(ben, '19:57', null);
  expect(await live.takeMessages()).toEqual([]);

  await ben.put(`/follows/${ada.id}`, {});
  expect(await live.takeMessages()).toMatchObject([
    {status: {userId: ben.id, state: 'atGym'}},
    FOLLOWS_CHANGED,
  ]);
});

test('acceptance check 11: a block removes the status on both sides', async () => {
  const {ada, ben} = await startWithFriends();
  const adaLive = await connectLive(ada);
  const benLive = await connectLive(ben);

  await ada.put(`/blocks/${ben.id}`);

  expect(await adaLive.takeMessages()).toEqual([
    {type: 'statusRemoved', userId: ben.id},
    FOLLOWS_CHANGED,
  ]);
  expect(await benLive.takeMessages()).toEqual([
    {type: 'statusRemoved', userId: ada.id},
    FOLLOWS_CHANGED,
  ]);
});

test.each([
  [
    'arrival',
    ({ben}) => putVisit(ben, '19:57', null),
    [{status: {state: 'atGym', minutesToday: 63}}],
  ],
  [
    'visit edit',
    ({ben}) => putVisit(ben, '18:00', '19:30', {id: RECORD_ID}),
    [{status: {state: 'visited', minutesToday: 90}}],
  ],
  [
    'visit deletion',
    ({ben}) => ben.delete(`/visits/${RECORD_ID}`),
    [{status: {state: 'none', minutesToday: 0}}],
  ],
  [
    'repeated write',
    ({ben}) => putVisit(ben, '18:00', '19:00', {id: RECORD_ID}),
    [],
  ],
  [
    'time zone change',
    ({ben}) => ben.put('/status', {timeZone: 'Asia/Tokyo'}),
    [{status: {state: 'none', localDate: '2027-03-09'}}],
  ],
  [
    'rename',
    ({ben}) => ben.put('/me', {displayName: 'Benny'}),
    [{status: {displayName: 'Benny', initials: 'B'}}, FOLLOWS_CHANGED],
  ],
  [
    'handle change',
    ({ben}) => ben.put('/me', {handle: 'benny'}),
    [FOLLOWS_CHANGED],
  ],
  ['weekly goal change', ({ben}) => ben.put('/me', {weeklyGoalDays: 5}), []],
  ['pause', ({ben}) => ben.put('/me', {sharingPaused: true}), [STATUS_REMOVED]],
  [
    'notify change',
    ({ada, ben}) => ben.put(`/follows/${ada.id}`, {notify: false}),
    [],
  ],
  [
    'unfollow',
    ({ada, ben}) => ben.delete(`/follows/${ada.id}`),
    [STATUS_REMOVED, FOLLOWS_CHANGED],
  ],
  [
    'account deletion',
    ({ben}) => ben.delete('/account'),
    [STATUS_REMOVED, FOLLOWS_CHANGED],
  ],
])(
  "an open app gets the expected messages for a friend's %s",
  async (_name, applyChange, expected) => {
    const state = await startWithFriends();
    await putVisit(state.ben, '18:00', '19:00', {id: RECORD_ID});
    const live = await connectLive(state.ada);

    await applyChange(state);

    expect(await live.takeMessages()).toMatchObject(expected);
  },
);

test('ending a pause sends the current status', async () => {
  const {ada, ben} = await startWithFriends();
  await ben.put('/me', {sharingPaused: true});
  const live = await connectLive(ada);
  await putVisit(ben, '19:57', null);

  await ben.put('/me', {sharingPaused: false});

  expect(await live.takeMessages()).toMatchObject([{status: {state: 'atGym'}}]);
});

test("a change of notify reaches the user's other phone", async () => {
  const {server, ada, ben} = await startWithFriends();
  const live = await connectLive(await server.signIn('ada'));

  await ada.put(`/follows/${ben.id}`, {notify: false});

  expect(await live.takeMessages()).toEqual([FOLLOWS_CHANGED]);
});
