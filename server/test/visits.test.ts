import {expect, test} from 'vitest';
import {getOutcome} from './support/client.ts';
import {putGym, putVisit, RECORD_ID, toTimestamp} from './support/fixtures.ts';
import {startWithStrangers, startWithUser} from './support/testServer.ts';

test('closing a visit derives its minutes and state', async () => {
  const {ada} = await startWithUser();
  await putVisit(ada, '18:00', null, {id: RECORD_ID});

  await putVisit(ada, '18:00', '19:12', {id: RECORD_ID});

  expect(await ada.getItems('/visits')).toMatchObject([
    {state: 'closed', minutes: 72},
  ]);
});

test('returns timestamps with milliseconds', async () => {
  const {ada} = await startWithUser();

  const {body} = await putVisit(ada, '18:00', '19:00', {
    start: '2027-03-08T17:00:00Z',
    end: '2027-03-08T18:00:00.5Z',
  });

  expect(body).toMatchObject({
    start: '2027-03-08T17:00:00.000Z',
    end: '2027-03-08T18:00:00.500Z',
  });
});

test.each([
  ['18:00', '18:00', {}, '400 visit_end_not_after_start'],
  ['10:00', '16:01', {}, '400 visit_too_long'],
  ['19:00', '20:00', {localDate: '2027-03-09'}, '200'],
  ['19:00', '20:01', {localDate: '2027-03-09'}, '400 visit_in_future'],
  ['18:00', null, {timeZone: 'Mars/Olympus'}, '400 invalid_request'],
  [
    '18:00',
    null,
    {start: toTimestamp('18:00', '2027-03-06')},
    '400 invalid_request',
  ],
])(
  'a visit from %s to %s with %j answers %s',
  async (startTime, endTime, fields, expected) => {
    const {ada} = await startWithUser();

    expect(getOutcome(await putVisit(ada, startTime, endTime, fields))).toBe(
      expected,
    );
  },
);

test('acceptance check 7: the server refuses an overlapping visit and stores nothing', async () => {
  const {ada} = await startWithUser();
  await putVisit(ada, '18:00', '19:00');

  const response = await putVisit(ada, '18:30', '19:30', {source: 'manual'});

  expect(getOutcome(response)).toBe('409 visit_overlap');
  expect(await ada.getItems('/visits')).toHaveLength(1);
});

test.each([
  [['18:00', '19:00'], ['19:00', '20:00'], '200'],
  [['18:10', '18:15'], ['18:00', '19:00'], '200'],
  [['18:00', '19:00'], ['18:10', '18:15'], '200'],
  [['15:00', null], ['19:50', null], '409 visit_overlap'],
])(
  'after the visit %j, the visit %j answers %s',
  async (first, second, expected) => {
    const {ada} = await startWithUser();
    await putVisit(ada, ...first);

    expect(getOutcome(await putVisit(ada, ...second))).toBe(expected);
  },
);

test('the overlap check includes the previous date', async () => {
  const {ada} = await startWithUser();
  await putVisit(ada, '23:20', null, {
    localDate: '2027-03-07',
    end: toTimestamp('00:35'),
  });

  expect(getOutcome(await putVisit(ada, '00:30', '01:00'))).toBe(
    '409 visit_overlap',
  );
});

test('an older write changes nothing and answers with the stored visit', async () => {
  const {ada} = await startWithUser();
  await putVisit(ada, '18:00', '19:00', {id: RECORD_ID});

  const {body} = await putVisit(ada, '18:00', null, {id: RECORD_ID});

  expect(body).toMatchObject({state: 'closed', minutes: 60});
});

test('the cap closes an open visit without changing updatedAt', async () => {
  const {server, ada} = await startWithUser();
  await putVisit(ada, '19:30', null);

  server.setTime(toTimestamp('08:00', '2027-03-09'));

  expect(await ada.getItems('/visits')).toMatchObject([
    {
      end: toTimestamp('01:30', '2027-03-09'),
      minutes: 360,
      state: 'closed',
      localDate: '2027-03-08',
      updatedAt: toTimestamp('19:30'),
    },
  ]);
});

test('an exit that is uploaded after the cap replaces it', async () => {
  const {server, ada} = await startWithUser();
  await putVisit(ada, '19:30', null, {id: RECORD_ID});
  server.setTime(toTimestamp('08:00', '2027-03-09'));

  await putVisit(ada, '19:30', '20:45', {id: RECORD_ID});

  expect(await ada.getItems('/visits')).toMatchObject([{minutes: 75}]);
});

test("a gymId is kept for the gym's owner and stored as null for anyone else", async () => {
  const {ada, ben} = await startWithStrangers();
  await putGym(ada, {id: RECORD_ID});

  const ownerResponse = await putVisit(ada, '18:00', null, {gymId: RECORD_ID});
  const otherResponse = await putVisit(ben, '18:00', null, {gymId: RECORD_ID});

  expect([ownerResponse.body.gymId, otherResponse.body.gymId]).toEqual([
    RECORD_ID,
    null,
  ]);
});
