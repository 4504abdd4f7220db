import {AxiosError} from 'axios';
import {inspect} from 'node:util';
import {redactError} from '../errorRedaction';

test.each([
  ['No user Nora.Vik+gym@example.org', 'No user [email]'],
  ["No user o'neil@example.org", 'No user [email]'],
  ['GET /users?email=nora%40example.org', 'GET /users?email=[email]'],
  ['Authorization: Bearer abc.def', 'Authorization: Bearer [token]'],
  ['Unknown Zk3-vQ8_xLm0PaB7cD2eF9gH4iJ6kL1mN5oP3qR8sT', 'Unknown [token]'],
  ['No fix at 52.520008, -13.404954', 'No fix at [coordinate], [coordinate]'],
  ['{"lat":52.5,"lng":-13}', '{"lat":[coordinate],"lng":[coordinate]}'],
  ['Status 503 after 1.5 s', 'Status 503 after 1.5 s'],
])('reports the message %s as %s', (message, expected) => {
  expect(redactError(new Error(message)).message).toBe(expected);
});

test('drops the request of an axios error', () => {
  const error = new AxiosError('Network Error', 'ERR_NETWORK', {
    headers: {Authorization: 'Bearer secret-token'},
    data: '{"lat":52.520008,"email":"nora@example.org"}',
  });

  const report = inspect(redactError(error), {depth: null, showHidden: true});

  expect(report).not.toMatch(/secret-token|52\.52|nora/);
});

test('keeps the name and stack frames, and redacts the message in the stack', () => {
  const error = new TypeError('Bad fix\n  at 52.520008');
  error.stack = `TypeError: ${error.message}\n    at saveGym (index.bundle:1:52)`;

  expect(redactError(error).stack).toBe(
    'TypeError: Bad fix\n  at [coordinate]\n    at saveGym (index.bundle:1:52)',
  );
});

test('redacts a thrown string', () => {
  expect(redactError('nora@example.org').message).toBe('[email]');
});

test('reports only the type of a thrown object', () => {
  expect(redactError({lat: 52.52}).message).toBe(
    'Thrown value of type object is not an Error',
  );
});

test('truncates a long message without leaving part of an address', () => {
  const message = `${'x '.repeat(496)}nora.vik@example.org`;

  expect(redactError(new Error(message)).message.slice(-5)).toBe('x x …');
});
