import {expect, test} from './support/fixtures';
import {addVirtualAuthenticator} from './support/virtualAuthenticator';

async function addPasskey(phone) {
  await addVirtualAuthenticator(phone);
  await phone.pressTab('Settings');
  await phone.pressButton('Passkeys');
  await phone.pressButton('Add a passkey');
}

async function addPasskeyAndSignOut(phone) {
  await addPasskey(phone);
  await expect(phone.getText('Added 8 Mar 2027')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton(/^Sign out/);
  await phone.pressButton('Sign out');
}

test('a registered passkey signs in with nothing typed', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createAccount('sam'));
  await addPasskeyAndSignOut(phone);

  await phone.pressButton('Sign in with a passkey');

  await expect(phone.getText('Hi, Sam')).toBeVisible();
});

test('a replayed assertion is refused', async ({
  server,
  openPhone,
  request,
}) => {
  const url = `${server.url}/auth/passkey/authentication`;
  const phone = await openPhone(await server.createAccount('sam'));
  await addPasskeyAndSignOut(phone);
  const signInRequest = phone.page.waitForRequest(url);
  await phone.pressButton('Sign in with a passkey');
  await expect(phone.getText('Hi, Sam')).toBeVisible();

  const response = await request.post(url, {
    data: (await signInRequest).postDataJSON(),
  });

  expect(response.status()).toBe(401);
  expect(await response.json()).toMatchObject({code: 'invalid_passkey'});
});

test.describe('on a server that expects another origin', () => {
  test.use({serverOptions: {passkeyOrigin: 'https://gym.example'}});

  test('a registration is refused', async ({server, openPhone}) => {
    const sam = await server.createAccount('sam');
    const phone = await openPhone(sam);

    await addPasskey(phone);

    await expect(phone.getText('That passkey wasn’t accepted.')).toBeVisible();
    expect(await sam.listItems('/passkeys')).toEqual([]);
  });
});
