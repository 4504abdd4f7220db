import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type {
  RegistrationResponseJSON,
  WebAuthnCredential,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import type {Context} from '../context.ts';
import {consumeChallenge} from '../repositories/passkeys.ts';
import type {
  PasskeyAssertion,
  PasskeyAttestation,
} from '../schema.generated.ts';

// The library throws on most invalid responses; these functions return undefined.

function getExpectations({db, clock, config}: Context, userId: string | null) {
  return {
    expectedRPID: config.passkeyRpId,
    expectedOrigin: config.passkeyOrigins,
    expectedChallenge: (challenge: string) =>
      consumeChallenge(db, challenge, userId, clock.now()),
  };
}

// The options request no attestation. Verifying an unrequested certificate
// chain would fetch revocation lists from URLs that the client chose.
function isCertificateFree({response}: PasskeyAttestation): boolean {
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(response.attestationObject),
  );
  return (
    ['none', 'packed'].includes(attestation.get('fmt')) &&
    !attestation.get('attStmt').get('x5c')
  );
}

/** Returns the new credential of a valid registration. */
export async function verifyAttestation(
  context: Context,
  userId: string,
  attestation: PasskeyAttestation,
): Promise<WebAuthnCredential | undefined> {
  try {
    if (!isCertificateFree(attestation)) {
      return undefined;
    }
    const {registrationInfo} = await verifyRegistrationResponse({
      response: {
        ...attestation,
        clientExtensionResults: {},
      } as RegistrationResponseJSON,
      ...getExpectations(context, userId),
    });
    return registrationInfo?.credential;
  } catch {
    return undefined;
  }
}

/** Returns the new signature counter of a valid assertion. */
export async function verifyAssertion(
  context: Context,
  credential: WebAuthnCredential,
  assertion: PasskeyAssertion,
): Promise<{newCounter: number} | undefined> {
  try {
    const {verified, authenticationInfo} = await verifyAuthenticationResponse({
      response: {...assertion, clientExtensionResults: {}},
      credential,
      ...getExpectations(context, null),
    });
    return verified ? authenticationInfo : undefined;
  } catch {
    return undefined;
  }
}
