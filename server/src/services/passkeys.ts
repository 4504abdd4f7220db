import {randomUUID} from 'node:crypto';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
} from '@simplewebauthn/server';
import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import {isoUint8Array} from '@simplewebauthn/server/helpers';
import {ApiError} from '../ApiError.ts';
import {addMilliseconds} from '../clock.ts';
import type {Context} from '../context.ts';
import {runTransaction} from '../database/transaction.ts';
import {deleteRow} from '../repositories/ownedRecords.ts';
import {
  insertChallenge,
  insertPasskey,
  selectCredential,
  selectCredentials,
  selectPasskeys,
  updateCredentialUsage,
} from '../repositories/passkeys.ts';
import {PRODUCT_NAME} from '../product.ts';
import {MINUTE_MS} from '../rules/durations.ts';
import type {
  Passkey,
  PasskeyAssertion,
  PasskeyAttestation,
  Session,
} from '../schema.generated.ts';
import {
  assertRecordAccess,
  getCurrentUser,
  runUserTransaction,
} from './authorization.ts';
import {createSession} from './sessions.ts';
import {verifyAssertion, verifyAttestation} from './webAuthn.ts';

const CHALLENGE_TTL_MS = 5 * MINUTE_MS;

function storeChallenge(
  {db, clock}: Context,
  challenge: string,
  userId: string | null,
): void {
  insertChallenge(
    db,
    challenge,
    userId,
    addMilliseconds(clock.now(), CHALLENGE_TTL_MS),
  );
}

function assertBelowPasskeyLimit({db, limits}: Context, userId: string): void {
  if (selectPasskeys(db, userId).length >= limits.passkeysPerUser) {
    throw new ApiError(
      'passkey_limit_reached',
      `A user can have at most ${limits.passkeysPerUser} passkeys`,
    );
  }
}

export async function createRegistrationOptions(
  context: Context,
  userId: string,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const {db, config} = context;
  assertBelowPasskeyLimit(context, userId);
  const user = getCurrentUser(db, userId);
  const options = await generateRegistrationOptions({
    rpName: PRODUCT_NAME,
    rpID: config.passkeyRpId,
    userID: isoUint8Array.fromUTF8String(userId),
    userName: user.email,
    userDisplayName: user.displayName ?? user.email,
    timeout: CHALLENGE_TTL_MS,
    attestationType: 'none',
    excludeCredentials: selectCredentials(db, userId).map(
      ({id, transports}) => ({id, transports}),
    ),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  await runUserTransaction(db, userId, () =>
    storeChallenge(context, options.challenge, userId),
  );
  return options;
}

export async function registerPasskey(
  context: Context,
  userId: string,
  attestation: PasskeyAttestation,
): Promise<Passkey> {
  const {db, clock} = context;
  const credential = await verifyAttestation(context, userId, attestation);
  return runUserTransaction(db, userId, () => {
    if (!credential || selectCredential(db, credential.id)) {
      // The app would take a 401 for an expired session.
      throw new ApiError(
        'invalid_passkey',
        'The attestation is invalid or already registered',
        400,
      );
    }
    assertBelowPasskeyLimit(context, userId);
    const passkey = {
      id: randomUUID(),
      createdAt: clock.now().toISOString(),
      lastUsedAt: null,
    };
    insertPasskey(db, passkey, {...credential, userId});
    return passkey;
  });
}

export async function createAuthenticationOptions(
  context: Context,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: context.config.passkeyRpId,
    timeout: CHALLENGE_TTL_MS,
    userVerification: 'required',
  });
  storeChallenge(context, options.challenge, null);
  return options;
}

export async function authenticateWithPasskey(
  context: Context,
  assertion: PasskeyAssertion,
): Promise<Session> {
  const {db, clock} = context;
  const credential = selectCredential(db, assertion.id);
  const result =
    credential && (await verifyAssertion(context, credential, assertion));
  return runTransaction(db, () => {
    const userId =
      result &&
      updateCredentialUsage(db, assertion.id, result.newCounter, clock.now());
    if (!userId) {
      throw new ApiError(
        'invalid_passkey',
        'The assertion is invalid or its passkey is unknown',
      );
    }
    return createSession(context, userId);
  });
}

export function deletePasskey({db}: Context, userId: string, id: string): void {
  assertRecordAccess(db, 'passkeys', userId, id);
  deleteRow(db, 'passkeys', id);
}
