import * as v from 'valibot';
import {diaryFormSchema} from '../diaryForm';

const SQUAT = {name: 'Squat', sets: '5', reps: '5', weightKg: '80'};
const BLANK_LINE = {name: ' ', sets: '', reps: '', weightKg: ''};

function parseLine(fields) {
  return v.parse(diaryFormSchema, {
    text: '',
    exercises: [{...SQUAT, ...fields}],
  }).exercises[0];
}

function getFirstError(values) {
  const [issue] = v.safeParse(diaryFormSchema, values).issues;
  return [v.getDotPath(issue), issue.message];
}

function getLineError(fields) {
  return getFirstError({text: '', exercises: [{...SQUAT, ...fields}]})[1];
}

describe('weight', () => {
  test.each([
    ['62,5', 62.5],
    ['62.5', 62.5],
    ['1,25', 1.25],
    ['', 0],
    [' ', 0],
    [' 60 ', 60],
    [',5', 0.5],
    ['62,', 62],
    ['1000', 1000],
  ])('parses "%s" as %d', (weightKg, expected) => {
    expect(parseLine({weightKg}).weightKg).toBe(expected);
  });

  test.each(['-5', '1e2', '0x10', '6,2,5', ',', '6 2', 'Infinity'])(
    'refuses "%s"',
    weightKg => {
      expect(getLineError({weightKg})).toBe(
        'Enter a weight like 62.5, or leave it blank for body weight.',
      );
    },
  );

  test('does not read "1,000" as 1 kg', () => {
    expect(getLineError({weightKg: '1,000'})).toBe(
      'A weight has at most two decimals.',
    );
  });

  test('refuses more than 1000 kg', () => {
    expect(getLineError({weightKg: '1000,01'})).toBe(
      'A weight can be at most 1000 kg.',
    );
  });
});

describe('sets and reps', () => {
  test('accepts the upper limits, with spaces', () => {
    expect(parseLine({sets: ' 50', reps: '500 '})).toMatchObject({
      sets: 50,
      reps: 500,
    });
  });

  test.each(['', '0', '51', '2.5', '1e1', 'five'])(
    'refuses "%s" sets',
    sets => {
      expect(getLineError({sets})).toBe(
        'Sets must be a whole number from 1 to 50.',
      );
    },
  );

  test.each(['0', '501', '8-10'])('refuses "%s" reps', reps => {
    expect(getLineError({reps})).toBe(
      'Reps must be a whole number from 1 to 500.',
    );
  });
});

describe('name', () => {
  test('loses surplus spaces', () => {
    expect(parseLine({name: '  Back   squat '}).name).toBe('Back squat');
  });

  test.each(['', '  ', '\u200b', '\u0007'])(
    'refuses the invisible name %j',
    name => {
      expect(getLineError({name})).toBe('Name this exercise.');
    },
  );

  test('refuses 61 characters', () => {
    expect(getLineError({name: 'a'.repeat(61)})).toBe(
      'That’s 1 character too long. Shorten it to save.',
    );
  });
});

describe('text', () => {
  test('counts an emoji as one character', () => {
    expect(
      v.is(diaryFormSchema, {text: '💪'.repeat(2000), exercises: []}),
    ).toBe(true);
  });

  test('names the excess over 2,000 characters', () => {
    expect(getFirstError({text: 'a'.repeat(2012), exercises: []})).toEqual([
      'text',
      'That’s 12 characters too long. Shorten it to save.',
    ]);
  });

  test('says when a draft cannot hold all of it', () => {
    expect(getFirstError({text: 'a'.repeat(20001), exercises: []})).toEqual([
      'text',
      'That’s 18,001 characters too long. Shorten it to save. A draft keeps only the first 20,000.',
    ]);
  });
});

describe('entry', () => {
  test('leaves out a blank line', () => {
    expect(
      v.parse(diaryFormSchema, {text: 'Easy day\n', exercises: [BLANK_LINE]}),
    ).toEqual({text: 'Easy day', exercises: []});
  });

  test('keeps the index of an invalid line after a blank one', () => {
    expect(
      getFirstError({text: '', exercises: [BLANK_LINE, {...SQUAT, name: ''}]}),
    ).toEqual(['exercises.1.name', 'Name this exercise.']);
  });

  test('needs text or an exercise', () => {
    expect(getFirstError({text: ' ', exercises: [BLANK_LINE]})).toEqual([
      'text',
      'Write a few words or add an exercise.',
    ]);
  });
});
