import * as v from 'valibot';
import {profileFormSchema} from '../profileForm';

function parseProfile(fields) {
  return v.parse(profileFormSchema, {
    displayName: 'Sam',
    handle: 'sam',
    ...fields,
  });
}

test('normalizes the name and the handle', () => {
  expect(
    parseProfile({displayName: ' Sam   Rivera ', handle: ' @Sam_R '}),
  ).toEqual({displayName: 'Sam Rivera', handle: 'sam_r'});
});

test('counts the name in code points', () => {
  expect(parseProfile({displayName: '🦊'.repeat(30)}).displayName).toHaveLength(
    60,
  );
});

test.each([
  [{displayName: '  '}, 'Enter the name that friends know you by.'],
  [{displayName: 'a'.repeat(31)}, 'A name has at most 30 characters.'],
  [{handle: '@ab'}, 'A handle has 3 to 20 characters.'],
  [{handle: 'a'.repeat(21)}, 'A handle has 3 to 20 characters.'],
  [{handle: 'sam r'}, 'Use only a–z, 0–9 and _, with no spaces.'],
  [{handle: 'émile'}, 'Use only a–z, 0–9 and _, with no spaces.'],
])('refuses %j', (fields, message) => {
  expect(() => parseProfile(fields)).toThrow(message);
});
