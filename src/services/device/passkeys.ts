import {
  Passkey,
  type PasskeyError as NativePasskeyError,
} from 'react-native-passkey';
import {
  PasskeyError,
  type PasskeyAuthenticator,
  type PasskeyErrorCode,
} from '../passkeys';

const ERROR_CODES: Record<string, PasskeyErrorCode> = {
  UserCancelled: 'cancelled',
  NotSupported: 'unsupported',
  NoCreateOption: 'unsupported',
  NoCredentials: 'no_passkey',
  CredentialAlreadyExists: 'already_registered',
};

function throwPasskeyError({error}: NativePasskeyError): never {
  throw new PasskeyError(ERROR_CODES[error] ?? 'failed');
}

// The platforms omit some required fields and send null for absent optional ones.
export const passkeys: PasskeyAuthenticator = {
  isSupported: () => Passkey.isSupported(),

  async createCredential(options) {
    const {id, rawId, response} =
      await Passkey.create(options).catch(throwPasskeyError);
    return {
      id,
      rawId,
      type: 'public-key',
      response: {
        clientDataJSON: response.clientDataJSON,
        attestationObject: response.attestationObject,
        transports: response.transports ?? undefined,
      },
    };
  },

  async getAssertion(options) {
    const {id, rawId, response} =
      await Passkey.get(options).catch(throwPasskeyError);
    return {
      id,
      rawId: rawId ?? id,
      type: 'public-key',
      response: {
        clientDataJSON: response.clientDataJSON,
        authenticatorData: response.authenticatorData,
        signature: response.signature,
        userHandle: response.userHandle ?? undefined,
      },
    };
  },
};
