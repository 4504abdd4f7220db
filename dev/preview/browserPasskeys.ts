import {
  PasskeyError,
  type PasskeyAuthenticator,
  type PasskeyErrorCode,
} from '../../src/services/passkeys';

// For privacy, a browser reports a missing passkey as a cancellation.
const ERROR_CODES: Record<string, PasskeyErrorCode> = {
  NotAllowedError: 'cancelled',
  NotSupportedError: 'unsupported',
  InvalidStateError: 'already_registered',
};

/** Resolves to the credential's JSON form, which has base64url values and omits absent ones. */
async function serializeCredential(ceremony: Promise<Credential | null>) {
  const credential = await ceremony.catch((error: DOMException) => {
    throw new PasskeyError(ERROR_CODES[error.name] ?? 'failed');
  });
  if (!(credential instanceof PublicKeyCredential)) {
    throw new PasskeyError('failed');
  }
  return credential.toJSON();
}

export const browserPasskeys: PasskeyAuthenticator = {
  isSupported: () => 'PublicKeyCredential' in window,

  async createCredential(options) {
    const {id, rawId, type, response} = await serializeCredential(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    );
    const {clientDataJSON, attestationObject, transports} = response;
    return {
      id,
      rawId,
      type,
      response: {clientDataJSON, attestationObject, transports},
    };
  },

  async getAssertion(options) {
    const {id, rawId, type, response} = await serializeCredential(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    );
    const {clientDataJSON, authenticatorData, signature, userHandle} = response;
    return {
      id,
      rawId,
      type,
      response: {clientDataJSON, authenticatorData, signature, userHandle},
    };
  },
};
