import './mockNativeLibraries';
import Config from 'react-native-config';
import {readAppConfig} from '../config';

function readApiUrl(buildType, apiUrl) {
  global.__DEV__ = buildType === 'debug';
  Config.API_URL = apiUrl;
  return readAppConfig().apiUrl;
}

test('a debug build accepts HTTP', () => {
  expect(readApiUrl('debug', 'http://localhost:3000')).toBe(
    'http://localhost:3000',
  );
});

test('removes a trailing slash', () => {
  expect(readApiUrl('release', 'https://gym.test/')).toBe('https://gym.test');
});

test.each([
  [undefined, 'API_URL is missing'],
  ['', 'API_URL is missing'],
  ['http://gym.test', 'API_URL must use HTTPS'],
])('a release build refuses API_URL %j', (apiUrl, message) => {
  expect(() => readApiUrl('release', apiUrl)).toThrow(message);
});
