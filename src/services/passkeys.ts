import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyAuthenticationOptions,
  PasskeyRegistrationOptions,
} from '../api/schema.generated';

export type PasskeyErrorCode =
  'cancelled' | 'unsupported' | 'no_passkey' | 'already_registered' | 'failed';

export class PasskeyError extends Error {
  readonly code: PasskeyErrorCode;

  constructor(code: PasskeyErrorCode) {
    super(`Passkey ceremony ended with code ${code}`);
    this.name = 'PasskeyError';
    this.code = code;
  }
}

/** Both ceremonies reject with a PasskeyError. */
export interface PasskeyAuthenticator {
  isSupported(): boolean;
  createCredential(
    options: PasskeyRegistrationOptions,
  ): Promise<PasskeyAttestation>;
  getAssertion(
    options: PasskeyAuthenticationOptions,
  ): Promise<PasskeyAssertion>;
}
