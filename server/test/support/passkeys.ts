import {createAuthenticator} from './authenticator.ts';
import type {Client} from './client.ts';

export async function requestPasskeyOptions(
  client: Client,
  ceremony: 'registration' | 'authentication',
) {
  const response = await client
    .post(`/auth/passkey/${ceremony}-options`)
    .expect(200);
  return response.body;
}

export async function registerAuthenticator(user: Client) {
  const authenticator = createAuthenticator();
  const options = await requestPasskeyOptions(user, 'registration');
  await user
    .post(
      '/auth/passkey/registration',
      authenticator.createAttestation(options),
    )
    .expect(200);
  return authenticator;
}
