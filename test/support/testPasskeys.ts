import {createAuthenticator} from '../../server/test/support/authenticator';
import {PasskeyError} from '../../src/services/passkeys';

/** A `PasskeyAuthenticator` with one software credential, which the real server verifies. */
export function createSoftwarePasskeys() {
  const authenticator = createAuthenticator();
  return {
    isSupported: () => true,
    createCredential: async options => authenticator.createAttestation(options),
    getAssertion: async options => authenticator.createAssertion(options),
  };
}

/** A `PasskeyAuthenticator` whose ceremonies end with `errorCode`. */
export function createFailingPasskeys(errorCode) {
  const rejectCeremony = () => Promise.reject(new PasskeyError(errorCode));
  return {
    isSupported: () => true,
    createCredential: rejectCeremony,
    getAssertion: rejectCeremony,
  };
}
