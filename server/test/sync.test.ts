import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {upsertVisit} from '../src/repositories/visits.ts';
import {addLocalDays} from '../src/rules/localTime.ts';
import {getOutcome} from './support/client.ts';
import {
  createVisitInput,
  OTHER_RECORD_ID,
  putDiaryEntry,
  putVisit,
  RECORD_ID,
} from './support/fixtures.ts';
import {startWithStrangers, startWithUser} from './support/testServer.ts';

describe.each([
  {
    path: '/visits',
    putRecord: (user, fields) => putVisit(user, '18:00', '19:00', fields),
  },
  {path: '/diary-entries', putRecord: putDiaryEntry},
])('$path', ({path, putRecord}) => {
  test('a cursor lists only later changes and deletions', async () => {
    const {ada} = await startWithUser();
    await putRecord(ada, {localDate: '2027-03-01'});
    await putRecord(ada, {localDate: '2027-03-02', id: RECORD_ID});
    const {cursor} = await ada.getBody(path);

    await ada.delete(`${path}/${RECORD_ID}`);
    await putRecord(ada, {localDate: '2027-03-03', id: OTHER_RECORD_ID});

    expect(await ada.getBody(`${path}?cursor=${cursor}`)).toMatchObject({
      items: [{id: OTHER_RECORD_ID}],
      deletedIds: [RECORD_ID],
      hasMore: false,
    });
  });

  test('pages list each change once', async () => {
    const {ada} = await startWithUser({
      limits: {visitsPerPage: 2, diaryEntriesPerPage: 2},
    });
    await putRecord(ada, {localDate: '2027-03-01'});
    await ada.delete(`${path}/${RECORD_ID}`);
    await putRecord(ada, {localDate: '2027-03-02'});

    const firstPage = await ada.getBody(path);
    const secondPage = await ada.getBody(`${path}?cursor=${firstPage.cursor}`);

    expect([firstPage, secondPage]).toMatchObject([
      {
        items: [{localDate: '2027-03-01'}],
        deletedIds: [RECORD_ID],
        hasMore: true,
      },
      {items: [{localDate: '2027-03-02'}], deletedIds: [], hasMore: false},
    ]);
  });

  test("other users' writes do not move the cursor", async () => {
    const {ada, ben} = await startWithStrangers();

    await putRecord(ben, {});
    await putRecord(ada, {});

    expect(await ada.getBody(`${path}?cursor=1`)).toEqual({
      items: [],
      deletedIds: [],
      cursor: 1,
      hasMore: false,
    });
  });

  test('a cursor ahead of a restored database lists everything again', async () => {
    const {ada} = await startWithUser();
    await putRecord(ada, {id: RECORD_ID});

    expect(await ada.getBody(`${path}?cursor=40`)).toMatchObject({
      items: [{id: RECORD_ID}],
      cursor: 1,
    });
  });

  test('a write to a deleted record answers 410', async () => {
    const {ada} = await startWithUser();
    await putRecord(ada, {id: RECORD_ID});

    await ada.delete(`${path}/${RECORD_ID}`);

    expect(getOutcome(await putRecord(ada, {id: RECORD_ID}))).toBe(
      '410 record_deleted',
    );
  });

  test('deleting an unknown id twice answers 204', async () => {
    const {ada} = await startWithUser();
    await ada.delete(`${path}/${RECORD_ID}`).expect(204);

    expect(getOutcome(await ada.delete(`${path}/${RECORD_ID}`))).toBe('204');
  });
});

test('ten years of daily visits restore in two requests', async () => {
  const {server, ada} = await startWithUser();
  for (let daysAgo = 1; daysAgo <= 3650; daysAgo++) {
    const input = createVisitInput(
      '18:00',
      '19:00',
      addLocalDays('2027-03-08', -daysAgo),
    );
    upsertVisit(server.context.db, {
      ...input,
      id: randomUUID(),
      userId: ada.id,
    });
  }

  const firstPage = await ada.getBody('/visits');
  const secondPage = await ada.getBody(`/visits?cursor=${firstPage.cursor}`);

  expect(firstPage.items.length + secondPage.items.length).toBe(3650);
});
