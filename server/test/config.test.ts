import {expect, test} from 'vitest';
import {parseConfig} from '../src/config.ts';
import {REQUIRED_ENVIRONMENT} from './support/production.ts';

test('by default listens on loopback and trusts only a local proxy', () => {
  expect(parseConfig(REQUIRED_ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: ['loopback'],
  });
});

test('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    'DATABASE_PATH is required; PUBLIC_URL is required; SMTP_URL is required; MAIL_FROM is required; AUTH_SECRET is required',
  );
});

test.each([
  ['PORT', '70000', 'must be at most 65535'],
  ['AUTH_SECRET', 'short', 'must have at least 32 characters'],
  [
    'SMTP_URL',
    'https://user:password@example.com',
    'must start with smtp:// or smtps://',
  ],
  [
    'PUBLIC_URL',
    'https://example.com/api',
    'must be an http(s) origin with no path',
  ],
  ['TRUST_PROXY', 'true', 'must be an IP address, a subnet or "loopback"'],
])('refuses %s=%s without quoting the value', (name, value, expected) => {
  expect(() => parseConfig({...REQUIRED_ENVIRONMENT, [name]: value})).toThrow(
    new Error(`Invalid configuration: ${name} ${expected}`),
  );
});

test('derives the passkey origins from the public URL and the Android certificates', () => {
  const config = parseConfig({
    ...REQUIRED_ENVIRONMENT,
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('ab').join(':'),
  });

  expect(config).toMatchObject({
    passkeyRpId: 'gym.example.com',
    passkeyOrigins: [
      'https://gym.example.com',
      'android:apk-key-hash:q6urq6urq6urq6urq6urq6urq6urq6urq6urq6urq6s',
    ],
  });
});
