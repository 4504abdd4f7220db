import {createHash, generateKeyPairSync, randomBytes, sign} from 'node:crypto';
import {isoCBOR} from '@simplewebauthn/server/helpers';

interface CeremonyOptions {
  challenge: string;
}

const ORIGIN = 'http://localhost:5173';

// The flags of WebAuthn authenticator data.
const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

function computeSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

function encodeAuthenticatorData(flags: number): Buffer {
  const signatureCounter = Buffer.alloc(4);
  return Buffer.concat([
    computeSha256('localhost'),
    Buffer.of(flags),
    signatureCounter,
  ]);
}

/** A software authenticator with one ES256 credential. Like a synced passkey, its counter stays 0. */
export function createAuthenticator() {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const credentialId = randomBytes(16);

  function encodeCredential(): Buffer {
    const {x = '', y = ''} = publicKey.export({format: 'jwk'});
    // COSE labels: 1 key type, 3 algorithm, -1 curve, -2 and -3 coordinates.
    const coseKey = new Map<number, number | Uint8Array>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const aaguid = Buffer.alloc(16);
    return Buffer.concat([
      aaguid,
      Buffer.of(0, credentialId.length),
      credentialId,
      isoCBOR.encode(coseKey),
    ]);
  }

  function toCredentialJson(fields: Record<string, Uint8Array>) {
    const id = credentialId.toString('base64url');
    const entries = Object.entries(fields).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString('base64url'),
    ]);
    return {
      id,
      rawId: id,
      type: 'public-key',
      response: Object.fromEntries(entries),
    };
  }

  return {
    createAttestation({challenge}: CeremonyOptions, {origin = ORIGIN} = {}) {
      const authData = Buffer.concat([
        encodeAuthenticatorData(USER_PRESENT | USER_VERIFIED | HAS_CREDENTIAL),
        encodeCredential(),
      ]);
      return toCredentialJson({
        clientDataJSON: Buffer.from(
          JSON.stringify({type: 'webauthn.create', challenge, origin}),
        ),
        attestationObject: isoCBOR.encode(
          new Map(Object.entries({fmt: 'none', attStmt: new Map(), authData})),
        ),
      });
    },

    createAssertion(
      {challenge}: CeremonyOptions,
      {origin = ORIGIN, isUserVerified = true} = {},
    ) {
      const clientDataJSON = Buffer.from(
        JSON.stringify({type: 'webauthn.get', challenge, origin}),
      );
      const authenticatorData = encodeAuthenticatorData(
        USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0),
      );
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, computeSha256(clientDataJSON)]),
        privateKey,
      );
      return toCredentialJson({clientDataJSON, authenticatorData, signature});
    },
  };
}
