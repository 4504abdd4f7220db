import {
  applySuggestion,
  BLANK_EXERCISE,
  toDraftValues,
} from '../diaryFormValues';

describe('toDraftValues', () => {
  test('keeps invalid input as typed', () => {
    const values = {
      text: 'a'.repeat(5000),
      exercises: [{name: ' squ', sets: '99', reps: '', weightKg: '62,'}],
    };

    expect(toDraftValues(values)).toEqual(values);
  });

  test.each([
    ['control characters', '\u0001'],
    ['lone surrogates', '\ud83d'],
    ['emoji', '💪'],
  ])('stays under 200 KB with every field full of %s', (_kind, character) => {
    const text = character.repeat(100000);
    const line = {name: text, sets: text, reps: text, weightKg: text};

    const values = toDraftValues({text, exercises: Array(100).fill(line)});

    expect(Buffer.byteLength(JSON.stringify(values))).toBeLessThan(200000);
  });

  test('does not split a surrogate pair', () => {
    const {text} = toDraftValues({
      text: 'a' + '💪'.repeat(20000),
      exercises: [],
    });

    expect(text).toBe('a' + '💪'.repeat(19999));
  });
});

describe('applySuggestion', () => {
  const pullUp = {name: 'Pull-up', sets: 4, reps: 8, weightKg: 0};

  test('fills a line that has no numbers', () => {
    expect(applySuggestion({...BLANK_EXERCISE, name: 'pu'}, pullUp)).toEqual({
      name: 'Pull-up',
      sets: '4',
      reps: '8',
      weightKg: '',
    });
  });

  test('keeps typed numbers', () => {
    expect(applySuggestion({...BLANK_EXERCISE, sets: '2'}, pullUp)).toEqual({
      name: 'Pull-up',
      sets: '2',
      reps: '',
      weightKg: '',
    });
  });
});
