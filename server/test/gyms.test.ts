import {expect, test} from 'vitest';
import {getOutcome} from './support/client.ts';
import {
  putGym,
  putVisit,
  RECORD_ID,
  repeatRequest,
  toTimestamp,
} from './support/fixtures.ts';
import {startWithUser} from './support/testServer.ts';

test('an edit keeps the creation time and the order of gyms', async () => {
  const {server, ada} = await startWithUser();
  await putGym(ada, {id: RECORD_ID});
  await putGym(ada, {name: 'Second'});

  server.setTime(toTimestamp('21:00'));
  await putGym(ada, {id: RECORD_ID, name: ' Iron  Works ', autoRecord: false});

  expect(await ada.getItems('/gyms')).toMatchObject([
    {name: 'Iron Works', autoRecord: false, createdAt: toTimestamp('20:00')},
    {name: 'Second'},
  ]);
});

test('the limit of 3 refuses a new gym but not an edit', async () => {
  const {ada} = await startWithUser();
  await putGym(ada, {id: RECORD_ID});
  await repeatRequest(2, () => putGym(ada));

  expect(getOutcome(await putGym(ada))).toBe('409 gym_limit_reached');
  expect(getOutcome(await putGym(ada, {id: RECORD_ID}))).toBe('200');
});

test('deleting a gym keeps its visits and reports them as changed', async () => {
  const {ada} = await startWithUser();
  await putGym(ada, {id: RECORD_ID});
  await putVisit(ada, '18:00', '19:00', {gymId: RECORD_ID});
  const {cursor} = await ada.getBody('/visits');

  await ada.delete(`/gyms/${RECORD_ID}`).expect(204);

  expect(await ada.getItems(`/visits?cursor=${cursor}`)).toMatchObject([
    {gymId: null, minutes: 60},
  ]);
});
