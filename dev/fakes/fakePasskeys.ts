import {
  PasskeyError,
  type PasskeyAuthenticator,
} from '../../src/services/passkeys';

/** A phone without passkeys. The preview hands in the browser's WebAuthn instead. */
export function createUnsupportedPasskeys(): PasskeyAuthenticator {
  const rejectCeremony = () => Promise.reject(new PasskeyError('unsupported'));
  return {
    isSupported: () => false,
    createCredential: rejectCeremony,
    getAssertion: rejectCeremony,
  };
}
