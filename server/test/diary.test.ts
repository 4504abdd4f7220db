import {expect, test} from 'vitest';
import {getOutcome} from './support/client.ts';
import {
  DIARY_INPUT,
  EXERCISE,
  putDiaryEntry,
  RECORD_ID,
  toTimestamp,
} from './support/fixtures.ts';
import {startWithUser} from './support/testServer.ts';

test('one write sent twice at once, then once more, stores one entry', async () => {
  const {ada} = await startWithUser();
  const sendWrite = () => putDiaryEntry(ada, {id: RECORD_ID}).expect(200);

  await Promise.all([sendWrite(), sendWrite()]);
  await sendWrite();

  expect(await ada.getItems('/diary-entries')).toEqual([
    {id: RECORD_ID, userId: ada.id, ...DIARY_INPUT},
  ]);
});

test.each([
  ['18:59', 'Stored'],
  ['19:00', 'Stored'],
  ['19:01', 'Edited'],
])(
  'an edit from %s of an entry from 19:00 answers with "%s"',
  async (time, expected) => {
    const {ada} = await startWithUser();
    await putDiaryEntry(ada, {
      id: RECORD_ID,
      text: 'Stored',
      updatedAt: toTimestamp('19:00'),
    });

    const {body} = await putDiaryEntry(ada, {
      id: RECORD_ID,
      text: 'Edited',
      updatedAt: toTimestamp(time),
    });

    expect(body.text).toBe(expected);
  },
);

test('refuses a second id for the same date', async () => {
  const {ada} = await startWithUser();
  await putDiaryEntry(ada);

  expect(getOutcome(await putDiaryEntry(ada))).toBe('409 diary_date_taken');
});

test("a deleted entry's date is free again", async () => {
  const {ada} = await startWithUser();
  await putDiaryEntry(ada, {id: RECORD_ID});

  await ada.delete(`/diary-entries/${RECORD_ID}`);

  expect(getOutcome(await putDiaryEntry(ada))).toBe('200');
});

test('keeps line breaks and emoji, and removes control characters and lone surrogates', async () => {
  const {ada} = await startWithUser();

  await putDiaryEntry(ada, {text: 'Squats\u0000\n\t🏋🏽‍♀️\uD83E'});

  expect(await ada.getItems('/diary-entries')).toMatchObject([
    {text: 'Squats\n\t🏋🏽‍♀️'},
  ]);
});

test.each([
  ['localDate', {localDate: '2027-02-30'}],
  ['text', {text: 'x'.repeat(2001)}],
  ['sets', {exercises: [{...EXERCISE, sets: 0}]}],
  ['exercises', {exercises: Array(101).fill(EXERCISE)}],
  ['updatedAt', {updatedAt: '2027-03-08T23:59:60Z'}],
])('refuses an invalid %s and names the field', async (fieldName, fields) => {
  const {ada} = await startWithUser();

  const {body} = await putDiaryEntry(ada, fields).expect(400);

  expect(body.message).toContain(fieldName);
});
