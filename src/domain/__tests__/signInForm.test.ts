import * as v from 'valibot';
import {RequestError} from '../requestError';
import {
  emailFormSchema,
  getSignInErrorMessage,
  parseCodeInput,
} from '../signInForm';

test.each(['Nora.Vik@Example.org', 'nora.vik@example.org '])(
  'normalizes the address "%s"',
  email => {
    expect(v.parse(emailFormSchema, {email})).toEqual({
      email: 'nora.vik@example.org',
    });
  },
);

test('accepts an address with an apostrophe and a plus sign', () => {
  expect(v.is(emailFormSchema, {email: "o'neil+gym@example.org"})).toBe(true);
});

test.each([
  ['  ', 'Enter your e-mail address.'],
  ['nora', 'That doesn’t look like an e-mail address.'],
  ['nora vik@example.org', 'That doesn’t look like an e-mail address.'],
])('refuses the address "%s"', (email, message) => {
  expect(() => v.parse(emailFormSchema, {email})).toThrow(message);
});

test.each([
  {previousCode: '', input: ' 048213 ', expected: '048213'},
  {previousCode: '', input: '048 213', expected: '048213'},
  {previousCode: '', input: '48213', expected: '48213'},
  {
    previousCode: '',
    input: 'Code 048213 works for 10 minutes',
    expected: '048213',
  },
  {previousCode: '04', input: '04x', expected: '04'},
  {previousCode: '04', input: '04048213', expected: '048213'},
  {previousCode: '999999', input: '999999048213', expected: '048213'},
  {previousCode: '999999', input: '048213', expected: '048213'},
  {previousCode: '999999', input: '9999990', expected: '0'},
  {previousCode: '048213', input: '04821', expected: '04821'},
])(
  'parses "$input" after "$previousCode" as code "$expected"',
  ({previousCode, input, expected}) => {
    expect(parseCodeInput(input, previousCode)).toBe(expected);
  },
);

test.each(['network_unavailable', 'mail_unavailable', 'internal_error'])(
  'describes %s as unreachable',
  code => {
    expect(getSignInErrorMessage(new RequestError(code))).toBe(
      "Can't reach sign-in, try again",
    );
  },
);
