import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';
import * as v from 'valibot';
import {ApiError} from '../ApiError.ts';
import {addMilliseconds} from '../clock.ts';
import type {Context} from '../context.ts';
import {runTransaction} from '../database/transaction.ts';
import {
  consumeCodeAttempt,
  countSignInEvents,
  deleteSignInCode,
  deleteSignInEvent,
  insertSignInEvent,
  upsertSignInCode,
  type SignInEventKind,
} from '../repositories/signInCodes.ts';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../rules/durations.ts';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '../rules/limits.ts';
import {normalizeEmail, normalizeSignInCode} from '../rules/normalization.ts';
import type {CodeVerification, Session} from '../schema.generated.ts';
import {createSession} from './sessions.ts';
import {sendSignInMail} from './signInMail.ts';
import {findOrCreateUser} from './users.ts';

const CODE_TTL_MS = SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail(),
  // rfcEmail accepts a domain with no dot, which is a typing error here.
  v.regex(/@.+\./),
);

export function generateRandomCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

export function computeHmac({config}: Context, ...values: string[]): string {
  return createHmac('sha256', config.authSecret)
    .update(JSON.stringify(values))
    .digest('base64url');
}

function assertBelowRateLimit(
  {db, clock, limits}: Context,
  emailHmac: string,
  kind: SignInEventKind,
): void {
  const limit =
    kind === 'sent'
      ? limits.codesPerEmailPerHour
      : limits.failuresPerEmailPerDay;
  if (countSignInEvents(db, emailHmac, kind, clock.now()) >= limit) {
    throw new ApiError(
      'rate_limited',
      `email has reached the limit of ${limit} ${kind} codes`,
    );
  }
}

export async function sendSignInCode(
  context: Context,
  emailInput: string,
): Promise<void> {
  const {db, clock} = context;
  const email = normalizeEmail(emailInput);
  if (!v.is(emailSchema, email)) {
    throw new ApiError('invalid_email', 'email is not a valid address');
  }
  const emailHmac = computeHmac(context, email);
  assertBelowRateLimit(context, emailHmac, 'sent');
  assertBelowRateLimit(context, emailHmac, 'failed');

  // The event precedes the delivery, so concurrent requests cannot exceed the limit.
  const eventId = insertSignInEvent(
    db,
    emailHmac,
    'sent',
    addMilliseconds(clock.now(), HOUR_MS),
  );
  const code = context.generateSignInCode();
  try {
    await sendSignInMail(context, email, code);
  } catch (error) {
    deleteSignInEvent(db, eventId);
    throw error;
  }
  const expiresAt = addMilliseconds(clock.now(), CODE_TTL_MS);
  upsertSignInCode(db, emailHmac, computeHmac(context, email, code), expiresAt);
}

function consumeSignInCode(
  context: Context,
  email: string,
  code: string,
): boolean {
  const {db, clock, limits} = context;
  const now = clock.now();
  const emailHmac = computeHmac(context, email);
  assertBelowRateLimit(context, emailHmac, 'failed');

  const expectedHmac = consumeCodeAttempt(
    db,
    emailHmac,
    limits.attemptsPerCode,
    now,
  );
  if (!expectedHmac) {
    return false;
  }
  const actualHmac = computeHmac(context, email, code);
  if (!timingSafeEqual(Buffer.from(expectedHmac), Buffer.from(actualHmac))) {
    insertSignInEvent(db, emailHmac, 'failed', addMilliseconds(now, DAY_MS));
    return false;
  }
  deleteSignInCode(db, emailHmac);
  return true;
}

export async function verifySignInCode(
  context: Context,
  input: CodeVerification,
): Promise<Session> {
  const email = normalizeEmail(input.email);
  const code = normalizeSignInCode(input.code);
  const session = await runTransaction(context.db, () =>
    consumeSignInCode(context, email, code)
      ? createSession(context, findOrCreateUser(context, email))
      : null,
  );
  // Throwing inside the transaction would roll back the failed attempt's count.
  if (!session) {
    throw new ApiError('invalid_code', 'code is wrong, used or expired');
  }
  return session;
}
