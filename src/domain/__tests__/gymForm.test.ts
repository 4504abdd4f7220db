import {parse} from 'valibot';
import {
  gymFormSchema,
  isAccurateFix,
  roundRadius,
  toGymFormValues,
} from '../gymForm';

function parseName(name) {
  return parse(gymFormSchema, {...toGymFormValues(undefined), name}).name;
}

describe('gym name', () => {
  test('is trimmed, with single spaces', () => {
    expect(parseName('  Harbor   Fitness ')).toBe('Harbor Fitness');
  });

  test('is refused when blank', () => {
    expect(() => parseName('   ')).toThrow('Give your gym a name.');
  });

  test('counts an emoji as one of its 40 characters', () => {
    expect(parseName('💪'.repeat(40))).toBe('💪'.repeat(40));
  });

  test('is refused at 41 characters', () => {
    expect(() => parseName('a'.repeat(41))).toThrow(
      'Use 40 characters or fewer.',
    );
  });
});

test('a new gym has a 100 m radius and no position', () => {
  expect(toGymFormValues(undefined)).toEqual({
    name: '',
    pin: null,
    radiusM: 100,
    autoRecord: true,
  });
});

test.each([
  [-20, 50],
  [104, 100],
  [105, 110],
  [340, 300],
])('roundRadius(%d) is %d', (radiusM, expected) => {
  expect(roundRadius(radiusM)).toBe(expected);
});

test.each([
  [100, true],
  [101, false],
])('isAccurateFix with an accuracy of %d m is %s', (accuracyM, expected) => {
  expect(isAccurateFix({lat: 53.55, lng: 9.99, accuracyM})).toBe(expected);
});
