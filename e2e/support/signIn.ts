import {DEV_SIGN_IN_CODE} from '../../dev/devServerClient';

export async function signInWithCode({page, pressButton}, email) {
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await pressButton('Send me a code');
  await page.getByLabel('6-digit code').fill(DEV_SIGN_IN_CODE);
}

/** Signs up as Nora Vik, @nora, and stops at gym setup. */
export async function signUp(phone, email) {
  await signInWithCode(phone, email);
  await phone.page.getByLabel('Display name').fill('Nora Vik');
  await phone.page.getByLabel('Handle').fill('nora');
  await phone.pressButton('Continue');
}
