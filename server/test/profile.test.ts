import {expect, test} from 'vitest';
import {getOutcome} from './support/client.ts';
import {startWithStrangers, startWithUser} from './support/testServer.ts';

test('omitted fields keep their value', async () => {
  const {ada} = await startWithUser();

  await ada.put('/me', {weeklyGoalDays: 5});
  await ada.put('/me', {widgetInitialsOnly: true});

  expect(await ada.getBody('/me')).toMatchObject({
    handle: 'ada',
    displayName: 'Ada Berg',
    weeklyGoalDays: 5,
    widgetInitialsOnly: true,
  });
});

test.each([
  [{handle: 'ada'}, '200'],
  [{handle: 'ben'}, '409 handle_taken'],
  [{handle: 'a b'}, '400 invalid_request'],
  [{displayName: '🦊'.repeat(30)}, '200'],
  [{displayName: 'x'.repeat(31)}, '400 invalid_request'],
  [{displayName: '\u200B\u0007'}, '400 invalid_request'],
  [{email: 'other@example.com'}, '400 invalid_request'],
])('the update %j answers %s', async (update, expected) => {
  const {ada} = await startWithStrangers();

  expect(getOutcome(await ada.put('/me', update))).toBe(expected);
});

test.each([
  ['🦊 Imke', '🦊I'],
  ['🏋🏽‍♀️ Tova', '🏋🏽‍♀️T'],
  ['Émile Roux', 'ÉR'],
  ['ada', 'A'],
  ['Anna van der Berg', 'AB'],
])('the initials of %s are %s', async (displayName, expected) => {
  const {ada} = await startWithUser();

  const {body} = await ada.put('/me', {displayName});

  expect(body.initials).toBe(expected);
});

test.each([
  ['  Ada \n Berg ', 'Ada Berg'],
  ['Ada\u0000 Berg\uD83E', 'Ada Berg'],
  ['\u202EAda', 'Ada'],
  ["<b>O'Neil</b>; --", "<b>O'Neil</b>; --"],
])('the name %j is stored as %j', async (displayName, expected) => {
  const {ada} = await startWithUser();

  await ada.put('/me', {displayName});

  expect(await ada.getBody('/me')).toMatchObject({displayName: expected});
});
