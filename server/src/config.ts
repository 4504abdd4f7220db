import {isIP} from 'node:net';
import * as v from 'valibot';

export interface AppConfig {
  authSecret: string;
  trustedProxies: string[];
  passkeyRpId: string;
  passkeyOrigins: string[];
  androidCertFingerprints: string[];
  appleTeamId?: string;
  supportEmail?: string;
}

export interface Config extends AppConfig {
  port: number;
  host: string;
  databasePath: string;
  smtpUrl: string;
  mailFrom: string;
}

const textSchema = v.pipe(v.string(), v.nonEmpty('must not be empty'));
const urlSchema = v.pipe(v.string(), v.url('must be a URL'));
const integerSchema = v.pipe(
  v.string(),
  v.digits('must be a non-negative integer'),
  v.transform(Number),
);
const listSchema = v.pipe(
  v.string(),
  v.transform(list => list.split(/[\s,]+/).filter(Boolean)),
);
const proxySchema = v.pipe(
  v.string(),
  v.check(
    proxy => proxy === 'loopback' || isIP(proxy.replace(/\/\d+$/, '')) !== 0,
    'must be an IP address, a subnet or "loopback"',
  ),
);
const fingerprintSchema = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.regex(
    /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
    'must be 32 colon-separated hexadecimal bytes',
  ),
);

// Each message is explicit, because the default ones quote the value, which may be a secret.
const environmentSchema = v.object(
  {
    PORT: v.optional(
      v.pipe(integerSchema, v.maxValue(65535, 'must be at most 65535')),
      '3000',
    ),
    HOST: v.optional(textSchema, '127.0.0.1'),
    DATABASE_PATH: textSchema,
    PUBLIC_URL: v.pipe(
      urlSchema,
      v.regex(
        /^https?:\/\/[^/]+\/?$/,
        'must be an http(s) origin with no path',
      ),
    ),
    SMTP_URL: v.pipe(
      urlSchema,
      v.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
    ),
    MAIL_FROM: v.pipe(
      v.string(),
      v.includes('@', 'must contain an e-mail address'),
    ),
    AUTH_SECRET: v.pipe(
      v.string(),
      v.minLength(32, 'must have at least 32 characters'),
    ),
    TRUST_PROXY: v.optional(
      v.pipe(listSchema, v.array(proxySchema)),
      'loopback',
    ),
    SUPPORT_EMAIL: v.optional(
      v.pipe(v.string(), v.rfcEmail('must be an e-mail address')),
    ),
    APPLE_TEAM_ID: v.optional(
      v.pipe(
        v.string(),
        v.regex(/^[A-Z0-9]{10}$/, 'must be 10 uppercase letters or digits'),
      ),
    ),
    ANDROID_CERT_FINGERPRINTS: v.optional(
      v.pipe(listSchema, v.array(fingerprintSchema)),
      '',
    ),
  },
  'is required',
);

function toAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** Throws an error that names every missing or invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = v.safeParse(environmentSchema, environment, {
    abortPipeEarly: true,
  });
  if (!result.success) {
    const messages = result.issues.map(
      issue => `${issue.path?.[0].key} ${issue.message}`,
    );
    throw new Error(`Invalid configuration: ${messages.join('; ')}`);
  }
  const variables = result.output;
  const publicUrl = new URL(variables.PUBLIC_URL);
  return {
    port: variables.PORT,
    host: variables.HOST,
    databasePath: variables.DATABASE_PATH,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    trustedProxies: variables.TRUST_PROXY,
    passkeyRpId: publicUrl.hostname,
    passkeyOrigins: [
      publicUrl.origin,
      ...variables.ANDROID_CERT_FINGERPRINTS.map(toAndroidOrigin),
    ],
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
    appleTeamId: variables.APPLE_TEAM_ID,
    supportEmail: variables.SUPPORT_EMAIL,
  };
}
