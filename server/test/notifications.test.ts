import {pino} from 'pino';
import {expect, test} from 'vitest';
import {FakePushGateway} from '../dev/FakePushGateway.ts';
import {getOutcome} from './support/client.ts';
import {
  putPushToken,
  putVisit,
  RECORD_ID,
  toTimestamp,
} from './support/fixtures.ts';
import {connectLive} from './support/liveClient.ts';
import {startWithFriends} from './support/testServer.ts';

async function startWithFakeGateway() {
  const pushGateway = new FakePushGateway();
  return {
    ...(await startWithFriends({overrides: {pushGateway}})),
    sends: pushGateway.sends,
  };
}

/** Ben has been at the gym since 18:00, and Ada has had one push. */
async function startAfterArrival() {
  const state = await startWithFakeGateway();
  await putVisit(state.ben, '18:00', null, {id: RECORD_ID});
  return state;
}

test('acceptance check 5: two arrivals on one day send one push', async () => {
  const {ada, ben, sends} = await startAfterArrival();

  await putVisit(ben, '18:00', '19:00', {id: RECORD_ID});
  await putVisit(ben, '19:57', null).expect(200);

  expect(sends).toMatchObject([
    {
      userId: ada.id,
      payload: {
        senderId: ben.id,
        title: 'Ben Cole is at the gym',
        since: toTimestamp('18:00'),
      },
    },
  ]);
});

test('the daily limit survives a deleted visit and a renewed follow', async () => {
  const {ada, ben, sends} = await startAfterArrival();
  await ben.delete(`/visits/${RECORD_ID}`);
  await ben.delete(`/follows/${ada.id}`);
  await ben.put(`/follows/${ada.id}`, {});

  await putVisit(ben, '19:57', null).expect(200);

  expect(sends).toHaveLength(1);
});

test("one friend's arrival does not use up the other's", async () => {
  const {ada, ben, sends} = await startAfterArrival();

  await putVisit(ada, '19:57', null);

  expect(sends.map(send => send.userId)).toEqual([ada.id, ben.id]);
});

test("an arrival on the sender's next date sends a push with a new id", async () => {
  const {server, ben, sends} = await startAfterArrival();
  server.setTime(toTimestamp('00:15', '2027-03-09'));

  await putVisit(ben, '00:10', null, {localDate: '2027-03-09'});

  expect(new Set(sends.map(send => send.payload.id)).size).toBe(2);
});

test('an arrival dated before the last notified date sends no push', async () => {
  const {server, ben, sends} = await startAfterArrival();
  server.setTime(toTimestamp('00:15', '2027-03-09'));
  await putVisit(ben, '00:10', null, {id: RECORD_ID, localDate: '2027-03-09'});
  await ben.delete(`/visits/${RECORD_ID}`);

  await putVisit(ben, '23:50', null).expect(200);

  expect(sends).toHaveLength(2);
});

test("only the latest date's notification is listed", async () => {
  const {server, ada, ben, sends} = await startAfterArrival();
  server.setTime(toTimestamp('00:15', '2027-03-09'));

  await putVisit(ben, '00:10', null, {localDate: '2027-03-09'});

  expect(await ada.getItems('/notifications')).toEqual([sends[1].payload]);
});

test.each([
  ['18:00', '19:00'],
  ['13:00', null],
])(
  'a visit from %s to %s that is uploaded at 20:00 sends no push',
  async (startTime, endTime) => {
    const {ben, sends} = await startWithFakeGateway();

    await putVisit(ben, startTime, endTime).expect(200);

    expect(sends).toEqual([]);
  },
);

test('a failing send does not fail the visit', async () => {
  const pushGateway = {
    send: () => Promise.reject(new Error('Gateway unavailable')),
  };
  const {ada, ben} = await startWithFriends({
    overrides: {pushGateway, logger: pino({enabled: false})},
  });

  expect(getOutcome(await putVisit(ben, '19:57', null))).toBe('200');
  expect(await ada.getItems('/notifications')).toHaveLength(1);
});

test('the listed notification equals the pushed one', async () => {
  const {ada, sends} = await startAfterArrival();

  expect(await ada.getItems('/notifications')).toEqual([sends[0].payload]);
});

test.each([
  [
    'the sender leaves',
    ({ben}) => putVisit(ben, '18:00', '19:00', {id: RECORD_ID}),
  ],
  ['the visit is deleted', ({ben}) => ben.delete(`/visits/${RECORD_ID}`)],
  [
    'the visit reaches the cap',
    ({server}) => server.setTime(toTimestamp('00:00', '2027-03-09')),
  ],
  [
    'the sender pauses sharing',
    ({ben}) => ben.put('/me', {sharingPaused: true}),
  ],
  [
    'the sender blocks the recipient',
    ({ada, ben}) => ben.put(`/blocks/${ada.id}`),
  ],
  [
    'notify is turned off',
    ({ada, ben}) => ada.put(`/follows/${ben.id}`, {notify: false}),
  ],
  [
    'notifyMaster is turned off',
    ({ada}) => ada.put('/me', {notifyMaster: false}),
  ],
])('a notification is no longer listed once %s', async (_name, applyChange) => {
  const state = await startAfterArrival();

  await applyChange(state);

  expect(await state.ada.getItems('/notifications')).toEqual([]);
});

test("a second visit does not list the first visit's notification again", async () => {
  const {ada, ben} = await startAfterArrival();
  await putVisit(ben, '18:00', '18:30', {id: RECORD_ID});

  await putVisit(ben, '19:57', null);

  expect(await ada.getItems('/notifications')).toEqual([]);
});

test('the production gateway reaches each open session that has a push token', async () => {
  const {server, ada, ben} = await startWithFriends();
  const phones = [ada, await server.signIn('ada'), await server.signIn('ada')];
  const connections = await Promise.all(
    phones.map(phone => connectLive(phone)),
  );
  await putPushToken(phones[0]);
  await putPushToken(phones[1]);

  await putVisit(ben, '19:57', null);

  expect(
    await Promise.all(connections.map(live => live.takeMessageTypes())),
  ).toEqual([
    ['status', 'notification'],
    ['status', 'notification'],
    ['status'],
  ]);
});

test('the production gateway skips a session whose push token was deleted', async () => {
  const {ada, ben} = await startWithFriends();
  await putPushToken(ada);
  const live = await connectLive(ada);
  await ada.delete('/push-token');

  await putVisit(ben, '19:57', null);

  expect(await live.takeMessageTypes()).toEqual(['status']);
});

test('the production gateway reaches a session that subscribed before it connected', async () => {
  const {ada, ben} = await startWithFriends();
  await putPushToken(ada);
  const live = await connectLive(ada);

  await putVisit(ben, '19:57', null);

  expect(await live.takeMessageTypes()).toEqual(['status', 'notification']);
});
