import './mockNativeLibraries';
import {Passkey} from 'react-native-passkey';
import {passkeys} from '../passkeys';

test.each([
  ['UserCancelled', 'cancelled'],
  ['NotSupported', 'unsupported'],
  ['NoCredentials', 'no_passkey'],
  ['BadConfiguration', 'failed'],
])('maps the sign-in error %s to %s', async (error, code) => {
  Passkey.get.mockRejectedValue({error});

  await expect(passkeys.getAssertion({})).rejects.toMatchObject({code});
});

test('reports a passkey that is already registered', async () => {
  Passkey.create.mockRejectedValue({error: 'CredentialAlreadyExists'});

  await expect(passkeys.createCredential({})).rejects.toMatchObject({
    code: 'already_registered',
  });
});

test('keeps only the attestation fields of the API', async () => {
  const response = {clientDataJSON: 'client', attestationObject: 'object'};
  Passkey.create.mockResolvedValue({
    id: 'id',
    rawId: 'id',
    response: {...response, publicKey: 'key', transports: null},
  });

  expect(await passkeys.createCredential({})).toEqual({
    id: 'id',
    rawId: 'id',
    type: 'public-key',
    response,
  });
});

test('completes an assertion that has no rawId or type', async () => {
  const response = {
    clientDataJSON: 'a',
    authenticatorData: 'b',
    signature: 'c',
  };
  Passkey.get.mockResolvedValue({
    id: 'id',
    response: {...response, userHandle: null},
  });

  expect(await passkeys.getAssertion({})).toEqual({
    id: 'id',
    rawId: 'id',
    type: 'public-key',
    response,
  });
});
